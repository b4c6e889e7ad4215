import { canSee } from '@cbq/domain/access';
import { type AnyRow, entityOf, type Link, linksTo, type Resource } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import { checkDeletable, inUse } from '@cbq/domain/row-rules';

import type { CompanyWriter } from '../db/writer';
import { guardsOf } from './installed';

/** Deletes rows with all that belongs to them, unless something that stays still uses one. */
export async function removeWithDependants(
  writer: CompanyWriter,
  resource: Resource,
  rows: AnyRow[],
): Promise<void> {
  for (const { beforeDelete } of guardsOf(resource)) await beforeDelete?.(writer, rows);

  const doomed = new Map<Resource, Set<string>>();
  const users: { link: Link; id: string; target: string }[] = [];

  async function doom(kind: Resource, found: { id: string }[]): Promise<void> {
    const ids = doomed.get(kind) ?? new Set();
    doomed.set(kind, ids);
    const fresh = found.map(({ id }) => id).filter((id) => !ids.has(id));
    if (fresh.length === 0) return;
    for (const id of fresh) ids.add(id);
    for (const link of linksTo(kind)) {
      const linked = await writer.linksInto(link, fresh);
      if (link.onDelete === 'cascade') await doom(link.from, linked);
      else for (const user of linked) users.push({ link, ...user });
    }
  }
  await doom(resource, rows);

  for (const { link, id, target } of users) {
    if (doomed.get(link.from)?.has(id)) continue;
    if (link.onDelete !== 'clear')
      throw inUse(entityOf(link.to).label(await writer.get(link.to, target)), link.from);
    await writer.update(link.from, await writer.get(link.from, id), { [link.field]: null });
  }
  for (const [kind, ids] of doomed) {
    await writer.markDeleted(kind, [...ids]);
    for (const { afterDelete } of guardsOf(kind)) afterDelete?.(writer, [...ids]);
  }
}

/** Deleting what is already deleted succeeds, as two devices may both do it. */
export async function deleteRows(writer: CompanyWriter, resource: Resource, ids: string[]): Promise<void> {
  const live: Map<string, AnyRow> = await writer.byId(resource, ids);
  for (const id of ids) {
    const row = live.get(id) ?? (await writer.findDeleted(resource, id));
    if (!row || !canSee(writer.actor, resource, row)) throw new Refusal('not_found');
    if (live.has(id)) checkDeletable(writer.actor, resource, row);
  }
  await removeWithDependants(writer, resource, [...live.values()]);
}
