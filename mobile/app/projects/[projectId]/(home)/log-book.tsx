import type { ReactNode } from 'react';

import { EntryList } from '@/components/logbook/EntryList';

export default function LogBookTab(): ReactNode {
  return <EntryList />;
}
