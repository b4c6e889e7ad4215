import { asSeenBy, canRead, canSee } from '@cbq/domain/access';
import { type AnyRow, entityOf, type Resource, resourcesIn } from '@cbq/domain/models';
import type { ChangePage } from '@cbq/domain/sync';
import { type RawBuilder, sql } from 'kysely';

import { COLUMNS } from '../db/codec';
import { bytesOfLines, PAGE_BYTES } from '../db/page-size';
import type { CompanyReader } from '../db/reader';
import { tableOf } from '../db/tables';
import { sha256 } from '../hash';

/** A page ends at the revision where one resource reaches this many rows. */
const PAGE_ROWS = 5000;

/** A release that adds a field changes no row's revision, so devices must fetch their rows again. */
const SHAPE = sha256(JSON.stringify(COLUMNS));

interface Scope {
  column: 'company_id' | 'project_id';
  id: string;
  /** Which of a resource's rows the caller follows. */
  follows: (resource: Resource) => RawBuilder<boolean>;
}

/** What a caller would rather fetch when it is needed. */
interface Omissions {
  without?: Resource;
  /** False leaves posted stock documents out, and reports a draft that was posted as deleted. */
  posted?: boolean;
}

/** The stock documents that matter to a device which keeps only drafts: drafts, and those it had as drafts at `since`. */
const heldAsDraft = (since: number): RawBuilder<boolean> => sql`(status = 'draft' or first_rev <= ${since})`;

interface Reach {
  resource: Resource;
  reach: number;
  found: number | string;
  bytes: number | string;
}

const fillsPage = ({ found, bytes }: Reach): boolean =>
  Number(found) === PAGE_ROWS || Number(bytes) >= PAGE_BYTES;

function probe(resource: Resource, { column, id, follows }: Scope, since: number): RawBuilder<Reach> {
  const bytes = bytesOfLines(resource);
  const revs = sql`select rev, ${bytes ?? sql`0`} as bytes from ${sql.table(tableOf(resource))}
    where ${sql.ref(column)} = ${id} and rev > ${since} and ${follows(resource)}
    order by rev limit ${sql.lit(PAGE_ROWS)}`;
  const fitting = sql`select * from (select *, sum(bytes) over (order by rev rows unbounded preceding) as so_far
    from (${revs}) as revs) as summed where so_far - bytes < ${sql.lit(PAGE_BYTES)}`;
  return sql`select ${sql.lit(resource)} as resource, max(rev) as reach, count(*) as found, sum(bytes) as bytes
    from (${bytes ? fitting : revs}) as page`;
}

/** In one query: which resources changed after `since`, and how far a page may reach in each. */
async function changedResources(
  reader: CompanyReader,
  resources: Resource[],
  scope: Scope,
  since: number,
): Promise<Reach[]> {
  const probes = resources.map((resource) => probe(resource, scope, since));
  const { rows } = await sql<Reach>`${sql.join(probes, sql` union all `)}`.execute(reader.db);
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
  { column, id, follows }: Scope,
  cursor: number,
): Promise<number> {
  let rows = 0;
  for (const resource of resources) {
    const later = reader
      .query(resource)
      .where(column, '=', id)
      .where('rev', '>', cursor)
      .where(follows(resource))
      .clearSelect();
    rows += Number((await later.select(({ fn }) => fn.countAll().as('rows')).executeTakeFirstOrThrow()).rows);
  }
  return rows;
}

/** The reader must see one moment, or a row could be filtered by one access and labelled with another. */
export async function changesSince(
  reader: CompanyReader,
  projectId: string | undefined,
  since: number,
  { without, posted = true }: Omissions = {},
): Promise<ChangePage> {
  const { actor } = reader;
  const { head, access } = await positionOf(reader);
  // Most polls find nothing new, and end here.
  if (since >= head) return { changes: {}, deleted: {}, cursor: head, head, access };

  const draftsOnly = (resource: Resource): boolean => resource === 'stock-docs' && !posted;
  const follows: Scope['follows'] = (resource) => (draftsOnly(resource) ? heldAsDraft(since) : sql`true`);
  const scope: Scope = projectId
    ? { column: 'project_id', id: projectId, follows }
    : { column: 'company_id', id: actor.company_id, follows };
  const readable = resourcesIn(projectId ? 'project' : 'company').filter(
    (resource) => resource !== without && canRead(actor, resource),
  );
  const changed = readable.length > 0 ? await changedResources(reader, readable, scope, since) : [];
  const overflowing = changed.filter(fillsPage);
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
      .where('rev', '<=', cursor)
      .where(follows(resource));
    const live: AnyRow[] = await reader.run(resource, inPage.where('deleted', '=', 0));
    const dead: AnyRow[] = since > 0 ? await reader.run(resource, inPage.where('deleted', '>', 0)) : [];
    const seen = (row: AnyRow): boolean => canSee(actor, resource, row);
    // An edit can take a row out of the caller's sight, which to their cache is a delete.
    const vanished = since > 0 && entityOf(resource).canVanish ? live.filter((row) => !seen(row)) : [];
    const filed = (row: AnyRow): boolean => draftsOnly(resource) && row.status === 'posted';

    const rows = live.filter((row) => seen(row) && !filed(row)).map((row) => asSeenBy(actor, resource, row));
    const gone = [...[...dead, ...live.filter(filed)].filter(seen), ...vanished].map(({ id }) => id);
    if (rows.length > 0) page.changes[resource] = rows;
    if (gone.length > 0) page.deleted[resource] = gone;
  }
  return page;
}
