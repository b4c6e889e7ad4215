import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryForm } from '@/components/logbook/EntryForm';
import { Screen } from '@/components/layout/Screen';
import { useCanWrite } from '@/hooks/core/useStore';

export default function NewEntryRoute(): ReactNode {
  const { item } = useLocalSearchParams<{ item?: string }>();
  return useCanWrite('log-entries') ? <EntryForm itemId={item} /> : <Screen title="" state="missing" />;
}
