export const ROLES = ['admin', 'estimator', 'site', 'accountant', 'warehouse'] as const;
export type Role = (typeof ROLES)[number];

/** Everyone who works inside projects, which the warehouse keeper does not. */
export const PROJECT_ROLES: readonly Role[] = ['estimator', 'site', 'accountant'];

/** Who is acting: one member of one company. */
export interface Actor {
  company_id: string;
  member_id: string;
  role: Role;
  /** The projects this member may open, or `all`. */
  projects: ReadonlySet<string> | 'all';
}

/** An admin holds every role. */
export function hasRole(actor: Pick<Actor, 'role'>, roles: readonly Role[]): boolean {
  return actor.role === 'admin' || roles.includes(actor.role);
}

export function inProject(actor: Actor, projectId: string): boolean {
  return actor.projects === 'all' || actor.projects.has(projectId);
}

export const canPrice = (actor: Pick<Actor, 'role'>): boolean => hasRole(actor, ['estimator']);
