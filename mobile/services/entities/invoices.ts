import type { Invoice } from '@cbq/domain/models/invoice';

import type { Api } from '../core/api';

export const reverseInvoice = (api: Api, id: string, key: string): Promise<Invoice> =>
  api.call(`/invoices/${id}/reverse`, {}, key);
