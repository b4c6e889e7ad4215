import { asSeenBy, canSee, requireRead } from '@cbq/domain/access';
import { type AnyRow, entityOf, type Resource } from '@cbq/domain/models';

import { bytesOfLines, PAGE_BYTES } from '../db/page-size';
import type { CompanyReader, RowQuery } from '../db/reader';
import { filtered } from './filters';

const PAGE_ROWS = 1000;

interface RowPage {
  items: AnyRow[];
  next?: string;
}

/** A project's rows are indexed by project, so this spares a pass over every other company's. */
function withinProjects(reader: CompanyReader, resource: Resource, query: RowQuery): RowQuery {
  return entityOf(resource).scope === 'project'
    ? query.where('project_id', 'in', reader.projectIds())
    : query;
}

/** How many of the query's first rows make a page. */
async function pageLength(resource: Resource, query: RowQuery): Promise<number> {
  const bytes = bytesOfLines(resource);
  if (!bytes) return PAGE_ROWS;
  const rows = await query.clearSelect().select(bytes.as('bytes')).limit(PAGE_ROWS).execute();
  let sum = 0;
  return rows.findIndex((row) => (sum += row.bytes) >= PAGE_BYTES) + 1 || PAGE_ROWS;
}

/** A page of the rows that the actor may see, oldest change first. */
export async function listPage(
  reader: CompanyReader,
  resource: Resource,
  { next, ...filters }: Record<string, string | undefined>,
): Promise<RowPage> {
  const { actor } = reader;
  requireRead(actor, resource);
  const query = withinProjects(reader, resource, filtered(reader, resource, filters))
    .orderBy('rev')
    .orderBy('id');

  // Rows that the actor may not see drop out after the query, so a page may need several.
  for (let after = next ?? '0_'; ;) {
    const [rev = '0', id = ''] = after.split('_');
    const later = query.where((where) =>
      where(where.refTuple('rev', 'id'), '>', where.tuple(Number(rev), id)),
    );
    const length = await pageLength(resource, later);
    const found: AnyRow[] = await reader.run(resource, later.limit(length + 1));
    const page = found.slice(0, length);
    const items = page
      .filter((row) => canSee(actor, resource, row))
      .map((row) => asSeenBy(actor, resource, row));
    if (found.length <= length) return { items };
    after = `${page.at(-1)?.rev}_${page.at(-1)?.id}`;
    if (items.length > 0) return { items, next: after };
  }
}
