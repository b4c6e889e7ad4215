import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocScreen } from '@/components/stock/DocScreen';

export default function StockDocRoute(): ReactNode {
  return <DocScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
