import { canSee, requireWrite } from './access';
import { sameValue } from './collections';
import { RESOURCE_NAMES } from './locales/resources';
import { type AnyRow, entityOf, linksFrom, type Resource } from './models';
import { Refusal } from './refusal';
import type { Actor } from './roles';

interface RowSave {
  resource: Resource;
  id: string;
  /** Parsed by the entity's `input` schema, or by `patch` when the row exists. */
  values: Partial<AnyRow>;
  before: AnyRow | undefined;
}

type FindRow = (resource: Resource, id: string) => AnyRow | undefined;

export const fixedFields = (resource: Resource): string[] => [
  'project_id',
  ...(entityOf(resource).fixed ?? []),
];

function checkFixedFields(resource: Resource, row: AnyRow, before: AnyRow): void {
  for (const field of fixedFields(resource)) {
    if (!sameValue(row[field], before[field])) throw new Refusal('fixed_field', { field }).at(field);
  }
}

/** Checks each new link, and gives the row the project of the first target that has one. */
function followLinks(actor: Actor, { resource, before }: RowSave, row: AnyRow, find: FindRow): void {
  for (const { field, to } of linksFrom(resource)) {
    const targetId = row[field];
    if (typeof targetId !== 'string' || targetId === before?.[field]) continue;
    const target = find(to, targetId);
    if (row.project_id === '' && target?.project_id) row.project_id = target.project_id;
    if (!target || !canSee(actor, to, target)) throw new Refusal('unknown_reference', { field }).at(field);
    if (row.project_id && target.project_id && row.project_id !== target.project_id)
      throw new Refusal('other_project', { name: entityOf(to).label(target) }).at(field);
  }
}

/** The row that a save leaves, or a refusal. The device and the server both decide with this. */
export function savedRow(actor: Actor, save: RowSave, find: FindRow): AnyRow {
  const { resource, id, values, before } = save;
  const entity = entityOf(resource);
  requireWrite(actor, resource);

  const row: AnyRow = {
    ...(before ?? entity.ownedDefaults()),
    ...values,
    id,
    company_id: actor.company_id,
    rev: 0,
  };
  for (const [field, standIn] of Object.entries(entity.hidden?.[actor.role] ?? {})) {
    if (field in values && !sameValue(values[field], standIn)) throw new Refusal('forbidden').at(field);
    if (before) row[field] = before[field];
  }
  if (before) checkFixedFields(resource, row, before);
  followLinks(actor, save, row, find);
  Object.assign(row, entity.derive?.(row, before, actor));
  entity.checkSave?.(row, before, actor);
  return row;
}

export function checkDeletable(actor: Actor, resource: Resource, row: AnyRow): void {
  requireWrite(actor, resource);
  entityOf(resource).checkDelete?.(row, actor);
}

export function inUse(name: string, users: Resource): Refusal {
  return new Refusal('in_use', { name, users: RESOURCE_NAMES[users] });
}
