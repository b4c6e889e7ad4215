import type { LogEntry } from '@cbq/domain/models/certificate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useItemTitles } from '@/hooks/boq/useItemTitles';
import { useRow } from '@/hooks/core/useStore';
import { useLogBook } from '@/hooks/logbook/useLogBook';

import { Group } from '../layout/Group';
import { Screen } from '../layout/Screen';
import { Banner } from '../ui/Banner';
import { EntryCard } from './EntryCard';
import { ProofTable } from './ProofTable';

/** An entry for reading. */
export function EntryScreen({ entry }: { entry: LogEntry }): ReactNode {
  const { t } = useTranslation();
  const title = useItemTitles().get(entry.node_id) ?? '';
  const certified = useLogBook().isCertified(entry);
  const sheet = useRow('proof-sheets', entry.proof_sheet_id);
  return (
    <Screen title={t('certificates.entry')} scroll>
      <EntryCard entry={entry} title={title} certified={certified} />
      {certified && <Banner icon="lock-outline" message={t('certificates.certifiedHint')} />}
      {sheet && (
        <Group title={t('certificates.proofSheet')}>
          <ProofTable sheet={sheet} />
        </Group>
      )}
    </Screen>
  );
}
