import type { Resource, Row } from '@cbq/domain/models';

import type { Api } from '../core/api';

export const inviteAgain = (api: Api, memberId: string, key: string): Promise<Row<'members'>> =>
  api.call(`/members/${memberId}/invite`, {}, key);

/** For a delete whose outcome the user must learn at once. */
export async function deleteNow(
  api: Api,
  resource: Resource,
  row: Row<Resource>,
  key: string,
): Promise<true> {
  await api.save(row.company_id, key, { type: 'rows', writes: [{ method: 'delete', resource, id: row.id }] });
  return true;
}
