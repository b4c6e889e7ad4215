import { keepsStock } from '@cbq/domain/stock/drafts';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { DocForm } from '@/components/stock/DocForm';
import { useActor } from '@/hooks/core/useStore';

export default function NewStockDocRoute(): ReactNode {
  return keepsStock(useActor()) ? <DocForm /> : <Screen title="" state="missing" />;
}
