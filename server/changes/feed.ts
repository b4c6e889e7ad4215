import { asSeenBy, canRead, canSee } from '@cbq/domain/access';
import { type AnyRow, entityOf, type Resource, resourcesIn } from '@cbq/domain/models';
import type { ChangePage } from '@cbq/domain/sync';
import { sql } from 'kysely';

import { sha256 } from '../auth/hash';
import { COLUMNS } from '../db/codec';
import type { CompanyReader } from '../db/reader';
import { tableOf } from '../db/tables';

/** A page ends at the revision where one resource reaches this many rows. */
const PAGE_ROWS = 5000;

/** A release that adds a field changes no row's revision, so devices must fetch their rows again. */
const SHAPE = sha256(JSON.stringify(COLUMNS));

interface Scope {
  column: 'company_id' | 'project_id';
  id: string;
}

/** In one query: which resources changed after `since`, and how far a page may reach in each. */
async function changedResources(
  reader: CompanyReader,
  resources: Resource[],
  { column, id }: Scope,
  since: number,
): Promise<{ resource: Resource; reach: number; found: number | string }[]> {
  const probes = resources.map(
    (resource) => sql`select ${sql.lit(resource)} as resource, max(rev) as reach, count(*) as found from (
      select rev from ${sql.table(tableOf(resource))} where ${sql.ref(column)} = ${id} and rev > ${since}
      order by rev limit ${sql.lit(PAGE_ROWS)}) as revs`,
  );
  const { rows } = await sql<{
    resource: Resource;
    reach: number;
    found: number | string;
  }>`${sql.join(probes, sql` union all `)}`.execute(reader.db);
  return rows.filter(({ found }) => Number(found) > 0);
}

async function positionOf({ db, actor }: CompanyReader): Promise<{ head: number; access: string }> {
  const { rev, epoch, project_ids } = await db
    .selectFrom('change_counters')
    .innerJoin('members', 'members.company_id', 'change_counters.company_id')
    .select(['change_counters.rev', 'epoch', 'project_ids'])
    .where('members.id', '=', actor.member_id)
    .executeTakeFirstOrThrow();
  const granted = actor.role === 'admin' ? '' : project_ids;
  const terms = [epoch, SHAPE, actor.member_id, actor.role, granted];
  return { head: rev, access: sha256(terms.join()).slice(0, 16) };
}

async function rowsAfter(
  reader: CompanyReader,
  resources: Resource[],
  { column, id }: Scope,
  cursor: number,
): Promise<number> {
  let rows = 0;
  for (const resource of resources) {
    const later = reader.query(resource).where(column, '=', id).where('rev', '>', cursor).clearSelect();
    rows += Number((await later.select(({ fn }) => fn.countAll().as('rows')).executeTakeFirstOrThrow()).rows);
  }
  return rows;
}

/** The reader must see one moment, or a row could be filtered by one access and labelled with another. */
export async function changesSince(
  reader: CompanyReader,
  projectId: string | undefined,
  since: number,
  without?: Resource,
): Promise<ChangePage> {
  const { actor } = reader;
  const { head, access } = await positionOf(reader);
  // Most polls find nothing new, and end here.
  if (since >= head) return { changes: {}, deleted: {}, cursor: head, head, access };

  const scope: Scope = projectId
    ? { column: 'project_id', id: projectId }
    : { column: 'company_id', id: actor.company_id };
  const readable = resourcesIn(projectId ? 'project' : 'company').filter(
    (resource) => resource !== without && canRead(actor, resource),
  );
  const changed = readable.length > 0 ? await changedResources(reader, readable, scope, since) : [];
  const overflowing = changed.filter(({ found }) => Number(found) === PAGE_ROWS);
  const cursor = Math.min(head, ...overflowing.map(({ reach }) => reach));
  const page: ChangePage = { changes: {}, deleted: {}, cursor, head, access };
  if (cursor < head) {
    const resources = changed.map(({ resource }) => resource);
    page.remaining = await rowsAfter(reader, resources, scope, cursor);
  }

  for (const { resource } of changed) {
    const inPage = reader
      .query(resource)
      .where(scope.column, '=', scope.id)
      .where('rev', '>', since)
      .where('rev', '<=', cursor);
    const live: AnyRow[] = await reader.run(resource, inPage.where('deleted', '=', 0));
    const dead: AnyRow[] = since > 0 ? await reader.run(resource, inPage.where('deleted', '>', 0)) : [];
    const seen = (row: AnyRow): boolean => canSee(actor, resource, row);
    // An edit can take a row out of the caller's sight, which to their cache is a delete.
    const vanished = since > 0 && entityOf(resource).canVanish ? live.filter((row) => !seen(row)) : [];

    const rows = live.filter(seen).map((row) => asSeenBy(actor, resource, row));
    const gone = [...dead.filter(seen), ...vanished].map(({ id }) => id);
    if (rows.length > 0) page.changes[resource] = rows;
    if (gone.length > 0) page.deleted[resource] = gone;
  }
  return page;
}
