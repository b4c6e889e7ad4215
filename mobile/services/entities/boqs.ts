import type { Boq } from '@cbq/domain/models';

import type { Api } from '../core/api';

export const createVersion = (api: Api, boqId: string, key: string): Promise<Boq> =>
  api.call(`/boqs/${boqId}/versions`, {}, key);
