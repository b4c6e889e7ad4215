import { BUILT_IN_KPD, type KpdCode } from '@cbq/domain/invoices/kpd';
import { useMemo } from 'react';

import { useFormat } from '../core/useFormat';
import { useServerData } from '../core/useServerData';
import type { Choices } from '../projects/useChoices';

/** The codes that the server accepts, once this device has had them. */
export const useKpdCodes = (): KpdCode[] | undefined =>
  useServerData<{ items: KpdCode[] }>('/kpd-codes').data?.items;

/** A code that is `chosen` already stays a choice, known or not. */
export function useKpdChoices(chosen?: string | null): Choices['choices'] {
  const codes = useKpdCodes() ?? BUILT_IN_KPD;
  const { language } = useFormat();
  return useMemo(() => {
    const known = codes.map((entry) => ({
      id: entry.code,
      label: `${entry.code} ${entry[`name_${language}`]}`,
    }));
    return chosen && !known.some(({ id }) => id === chosen)
      ? [{ id: chosen, label: chosen }, ...known]
      : known;
  }, [codes, language, chosen]);
}
