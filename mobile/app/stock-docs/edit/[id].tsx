import { handles } from '@cbq/domain/stock/drafts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocForm } from '@/components/stock/DocForm';
import { DocScreen } from '@/components/stock/DocScreen';
import { useActor, useRow } from '@/hooks/core/useStore';

export default function EditStockDocRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const actor = useActor();
  const draft = useRow('stock-docs', id);
  return draft && handles(actor, draft) ? <DocForm key={id} draft={draft} /> : <DocScreen id={id} />;
}
