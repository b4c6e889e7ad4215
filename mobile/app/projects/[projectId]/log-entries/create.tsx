import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryForm } from '@/components/logbook/EntryForm';

export default function NewEntryRoute(): ReactNode {
  return <EntryForm itemId={useLocalSearchParams<{ item?: string }>().item} />;
}
