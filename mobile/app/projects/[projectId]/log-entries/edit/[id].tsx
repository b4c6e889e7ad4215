import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { EntryForm } from '@/components/logbook/EntryForm';
import { EntryScreen } from '@/components/logbook/EntryScreen';
import { useCanEditEntry } from '@/hooks/logbook/useLogBook';

export default function EditEntryRoute(): ReactNode {
  const canEdit = useCanEditEntry();
  return (
    <WithRow resource="log-entries">
      {(entry) => (canEdit(entry) ? <EntryForm entry={entry} /> : <EntryScreen entry={entry} />)}
    </WithRow>
  );
}
