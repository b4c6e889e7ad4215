import { canSee } from '@cbq/domain/access';
import { type AnyRow, linksFrom, type Resource, type Row } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import { savedRow } from '@cbq/domain/row-rules';
import { type Conflict, conflictOf } from '@cbq/domain/sync';

import type { CompanyWriter } from '../db/writer';
import type { Saved } from '../feature';
import { guardsOf } from './installed';
import { parseValues, replacingValues, type SaveWrite } from './sent-values';

/** The rows that these values point at, and the projects of those rows, by id. */
async function linkTargets(
  writer: CompanyWriter,
  resource: Resource,
  all: Partial<AnyRow>[],
): Promise<Map<string, AnyRow>> {
  const targets = new Map<string, AnyRow>();
  for (const { field, to } of linksFrom(resource)) {
    const sources = field === 'project_id' ? [...all, ...targets.values()] : all;
    const ids = sources.map((values) => values[field]).filter((id) => typeof id === 'string');
    for (const row of await writer.listBy(to, 'id', ids)) targets.set(`${to}/${row.id}`, row);
  }
  return targets;
}

/** Saves rows of one resource as the actor, under every rule. Guards that read the database see one row at a time. */
export async function saveRows(
  writer: CompanyWriter,
  resource: Resource,
  writes: SaveWrite[],
): Promise<Saved> {
  const guards = guardsOf(resource);
  const oneByOne = guards.some((guard) => guard.beforeSave ?? guard.afterSave);
  const parsed = writes.map(parseValues);
  const targets = await linkTargets(writer, resource, parsed);
  const stored: Map<string, AnyRow> = await writer.byId(
    resource,
    writes.map(({ id }) => id),
  );
  const saved = new Map<string, AnyRow>();
  const conflicts: Conflict[] = [];
  const store = async (rows: AnyRow[]): Promise<void> => {
    for (const { beforeSaveAll } of guards) await beforeSaveAll?.(writer, rows, stored);
    await writer.save(resource, rows as Row<Resource>[]);
  };

  for (const [index, write] of writes.entries()) {
    const { id } = write;
    let values = parsed[index] ?? {};
    const before = saved.get(id) ?? stored.get(id);
    if (before && !canSee(writer.actor, resource, before)) throw new Refusal('not_found');
    if (write.method === 'patch') {
      if (!before) throw new Refusal((await writer.findDeleted(resource, id)) ? 'deleted' : 'not_found');
      conflicts.push(...conflictOf(writer.actor, resource, before, values, write.base_rev));
    } else if (before) values = replacingValues(write, values);
    const row = savedRow(
      writer.actor,
      { resource, id, values, before },
      (to, targetId) =>
        (to === resource ? saved.get(targetId) : undefined) ?? targets.get(`${to}/${targetId}`),
    );
    saved.set(id, row);
    if (!oneByOne) continue;
    for (const { beforeSave } of guards) await beforeSave?.(writer, row, before, write.values);
    await store([row]);
    for (const { afterSave } of guards) await afterSave?.(writer, row, before);
  }

  const rows = [...saved.values()];
  if (!oneByOne) await store(rows);
  for (const { afterSaveAll } of guards)
    conflicts.push(...((await afterSaveAll?.(writer, rows, stored)) ?? []));
  return { rows, conflicts };
}
