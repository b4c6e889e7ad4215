import { type AnyRow, entityOf, type Resource, type Row } from './models';
import { Refusal } from './refusal';
import { type Actor, hasRole, inProject, type Role } from './roles';

type Membership = Pick<Row<'members'>, 'id' | 'company_id' | 'role' | 'project_ids'>;

/** Admins see every project; others those that they created or were added to. */
export function actorFor(member: Membership, createdProjectIds: readonly string[]): Actor {
  const { id, company_id, role, project_ids } = member;
  const projects = role === 'admin' ? 'all' : new Set([...project_ids, ...createdProjectIds]);
  return { company_id, member_id: id, role, projects };
}

export const canWrite = (actor: Actor, resource: Resource): boolean =>
  hasRole(actor, entityOf(resource).write);

export const canRead = (actor: Actor, resource: Resource): boolean =>
  canWrite(actor, resource) || hasRole(actor, entityOf(resource).read);

export function requireRole(actor: Actor, roles: readonly Role[]): void {
  if (!hasRole(actor, roles)) throw new Refusal('forbidden');
}

export function requireRead(actor: Actor, resource: Resource): void {
  if (!canRead(actor, resource)) throw new Refusal('forbidden');
}

export function requireWrite(actor: Actor, resource: Resource): void {
  requireRole(actor, entityOf(resource).write);
}

/** Whether this row exists for the actor. By default a project's rows exist only for its members. */
export function canSee(actor: Actor, resource: Resource, row: AnyRow): boolean {
  if (row.company_id !== actor.company_id) return false;
  const { visible } = entityOf(resource);
  return visible ? visible(row, actor) : !row.project_id || inProject(actor, row.project_id);
}

/** The row with the fields that this role may not read emptied. */
export function asSeenBy<T extends AnyRow>(actor: Actor, resource: Resource, row: T): T {
  const hidden = entityOf(resource).hidden?.[actor.role];
  return hidden ? { ...row, ...hidden } : row;
}
