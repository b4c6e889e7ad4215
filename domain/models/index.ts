import { entriesOf } from '../collections';
import { boqEntities } from './boq';
import { certificateEntities } from './certificate';
import { companyEntities } from './company';
import { diaryEntities } from './diary';
import { documentEntities } from './document';
import type { AnyRow, Entity, Reference } from './entity';
import { invoiceEntities } from './invoice';
import { libraryEntities } from './library';
import { partnerEntities } from './partner';
import { projectEntities } from './project';
import { stockEntities } from './stock';
import { tenderEntities } from './tender';

export type { AnyRow };

/** Every entity, under the name of its REST resource. */
export const ENTITIES = {
  ...companyEntities,
  ...projectEntities,
  ...partnerEntities,
  ...boqEntities,
  ...libraryEntities,
  ...tenderEntities,
  ...certificateEntities,
  ...invoiceEntities,
  ...diaryEntities,
  ...stockEntities,
  ...documentEntities,
};

export type Resource = keyof typeof ENTITIES;
export type Row<R extends Resource> = Parameters<(typeof ENTITIES)[R]['label']>[0];
export type RowInput<R extends Resource> = (typeof ENTITIES)[R]['input']['_input'];

export type Boq = Row<'boqs'>;
export type BoqNode = Row<'boq-nodes'>;
export type LibraryItem = Row<'library-items'>;
export type LibrarySet = Row<'library-sets'>;
export type Project = Row<'projects'>;

export const RESOURCES = Object.keys(ENTITIES) as Resource[];

/** The declaration with its row type widened, for code that serves every resource. */
export const entityOf = (resource: Resource): Entity<AnyRow, unknown> =>
  ENTITIES[resource] as unknown as Entity<AnyRow, unknown>;

export const resourcesIn = (scope: 'company' | 'project'): Resource[] =>
  RESOURCES.filter((resource) => ENTITIES[resource].scope === scope);

/** One id field of `from` that points at `to`. */
export interface Link extends Reference {
  from: Resource;
  field: string;
  to: Resource;
}

// A project's rows go when it does. That link is last, because a row may inherit its project from another.
const PROJECT_LINK: Record<string, Reference> = { project_id: { to: 'projects', onDelete: 'cascade' } };

const LINKS = RESOURCES.flatMap((from) => {
  const { references, scope } = entityOf(from);
  const all = { ...references, ...(scope === 'project' ? PROJECT_LINK : {}) };
  return entriesOf<string, Reference>(all).map(([field, target]) => ({ from, field, ...target }) as Link);
});

export const linksFrom = (resource: Resource): Link[] => LINKS.filter(({ from }) => from === resource);
export const linksTo = (resource: Resource): Link[] => LINKS.filter(({ to }) => to === resource);
