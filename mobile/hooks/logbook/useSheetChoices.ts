import { groupBy } from '@cbq/domain/collections';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemChoice } from '../boq/useItemChoices';
import { useItemTitles } from '../boq/useItemTitles';
import { useFormat } from '../core/useFormat';
import { useRows } from '../core/useStore';

/** The project's proof sheets, newest first. One without a title goes by the entry that it was made for. */
export function useSheetChoices(): ItemChoice[] {
  const { t } = useTranslation();
  const format = useFormat();
  const sheets = useRows('proof-sheets');
  const entries = useRows('log-entries');
  const titles = useItemTitles();
  return useMemo(() => {
    const users = groupBy(entries, ({ proof_sheet_id }) => proof_sheet_id);
    return [...sheets].reverse().map(({ id, title, total }) => {
      const entry = users.get(id)?.[0];
      return {
        id,
        label: title || titles.get(entry?.node_id ?? '') || t('certificates.proofSheet'),
        detail: [format.quantity(total), entry && format.day(entry.date), entry?.location]
          .filter(Boolean)
          .join(' · '),
      };
    });
  }, [sheets, entries, titles, format, t]);
}
