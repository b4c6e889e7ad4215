import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { EntryForm } from '@/components/logbook/EntryForm';

export default function EditEntryRoute(): ReactNode {
  return <WithRow resource="log-entries">{(entry) => <EntryForm entry={entry} />}</WithRow>;
}
