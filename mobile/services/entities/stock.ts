import type { StockDoc } from '@cbq/domain/models/stock';

import type { Api } from '../core/api';

export type StockExport = 'stock' | 'materials';

export const stockPath = (companyId: string): string => `/companies/${companyId}/stock`;
export const stockDocPath = (companyId: string, id: string): string =>
  `/companies/${companyId}/stock-docs/${id}`;
export const postedDocsPath = (companyId: string, month: string): string =>
  `/companies/${companyId}/stock-docs/posted?month=${month}`;
export const stockExportPath = (companyId: string, what: StockExport): string =>
  `/companies/${companyId}/${what}/export.xlsx`;

export const reverseStockDoc = (api: Api, id: string, key: string): Promise<StockDoc> =>
  api.call(`/stock-docs/${id}/reverse`, {}, key);
