import type { Decimal } from '@cbq/domain/decimal';
import type { Certificate } from '@cbq/domain/models/certificate';

import type { Api } from '../core/api';

/** `total` is the amount that the user agreed to. */
export const approveCertificate = (api: Api, id: string, total: Decimal, key: string): Promise<Certificate> =>
  api.call(`/certificates/${id}/approve`, { total }, key);

export const reopenCertificate = (api: Api, id: string, key: string): Promise<Certificate> =>
  api.call(`/certificates/${id}/reopen`, {}, key);
