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
  const users: { link: Link; row: AnyRow; target: AnyRow | undefined }[] = [];

  async function doom(kind: Resource, found: AnyRow[]): Promise<void> {
    const ids = doomed.get(kind) ?? new Set();
    doomed.set(kind, ids);
    const fresh = new Map(found.filter(({ id }) => !ids.has(id)).map((row) => [row.id, row]));
    if (fresh.size === 0) return;
    for (const id of fresh.keys()) ids.add(id);
    for (const link of linksTo(kind)) {
      const linked: AnyRow[] = await writer.listBy(link.from, link.field, fresh.keys());
      if (link.onDelete === 'cascade') await doom(link.from, linked);
      else for (const row of linked) users.push({ link, row, target: fresh.get(String(row[link.field])) });
    }
  }
  await doom(resource, rows);

  for (const { link, row, target } of users) {
    if (!target || doomed.get(link.from)?.has(row.id)) continue;
    if (link.onDelete !== 'clear') throw inUse(entityOf(link.to).label(target), link.from);
    await writer.update(link.from, await writer.get(link.from, row.id), { [link.field]: null });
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
