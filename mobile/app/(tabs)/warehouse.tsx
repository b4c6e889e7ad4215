import type { ReactNode } from 'react';

import { StockTab } from '@/components/stock/StockTab';
import { WarehouseViews } from '@/components/stock/WarehouseViews';

export default function WarehouseRoute(): ReactNode {
  return (
    <StockTab shows="stock">
      <WarehouseViews />
    </StockTab>
  );
}
