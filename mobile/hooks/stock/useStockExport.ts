import { today } from '@cbq/domain/days';
import { STOCK_TEXTS } from '@cbq/domain/locales/stock';

import { useWorkspace } from '@/context/WorkspaceContext';
import { type StockExport, stockExportPath } from '@/services/entities/stock';

import { useFormat } from '../core/useFormat';
import { useShareDownload } from '../core/useShareDownload';

export function useStockExport(what: StockExport): { busy: boolean; share: () => Promise<boolean> } {
  const { companyId } = useWorkspace();
  const name = STOCK_TEXTS[useFormat().language][what];
  const { busy, share } = useShareDownload();
  return { busy, share: () => share(stockExportPath(companyId, what), `${name} ${today()}`, 'xlsx') };
}
