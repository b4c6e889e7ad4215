import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { EntryScreen } from '@/components/logbook/EntryScreen';

export default function EntryRoute(): ReactNode {
  return <WithRow resource="log-entries">{(entry) => <EntryScreen entry={entry} />}</WithRow>;
}
