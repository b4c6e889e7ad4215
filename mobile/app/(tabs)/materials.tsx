import type { ReactNode } from 'react';

import { MaterialList } from '@/components/stock/MaterialList';
import { StockTab } from '@/components/stock/StockTab';

export default function MaterialsRoute(): ReactNode {
  return (
    <StockTab shows="materials">
      <MaterialList />
    </StockTab>
  );
}
