import type { Account } from '@cbq/domain/account';
import type { Row, RowInput } from '@cbq/domain/models';

import type { Api } from '../core/api';

export const requestCode = (api: Api, email: string): Promise<void> => api.call('/auth/email', { email });

export const verifyCode = (api: Api, email: string, code: string): Promise<Account & { token: string }> =>
  api.call('/auth/verify', { email, code });

export const fetchAccount = (api: Api): Promise<Account> => api.get('/auth/me');

export const revokeToken = (api: Api): Promise<void> => api.call('/auth/sign-out');

export const createCompany = (
  api: Api,
  company: RowInput<'companies'>,
  key: string,
): Promise<Row<'companies'>> => api.call('/companies', company, key);
