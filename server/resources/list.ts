import { asSeenBy, canSee, requireRead } from '@cbq/domain/access';
import { type AnyRow, entityOf, type Resource } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';

import { COLUMNS } from '../db/codec';
import type { CompanyReader } from '../db/reader';

const PAGE_ROWS = 1000;

export interface RowPage {
  items: AnyRow[];
  next?: string;
}

function filterValue(reader: CompanyReader, resource: Resource, field: string, text: string): unknown {
  const { all, flags, json } = COLUMNS[resource];
  const entity = entityOf(resource);
  const filterable = all.filter(
    (name) => !json.includes(name) && !(name in (entity.hidden?.[reader.actor.role] ?? {})),
  );
  if (!filterable.includes(field))
    throw new Refusal('not_one_of', { values: filterable.join(', ') }).at(field);
  const readings = flags.includes(field) ? [text === 'true'] : [text, Number(text), null];
  for (const reading of readings) {
    const parsed = entity.row.shape[field].safeParse(reading);
    if (parsed.success && (reading !== null || text === '')) return parsed.data;
  }
  throw new Refusal('invalid_value').at(field);
}

/** A page of the rows that the actor may see, oldest change first. */
export async function listPage(
  reader: CompanyReader,
  resource: Resource,
  { next, ...filters }: Record<string, string | undefined>,
): Promise<RowPage> {
  const { actor } = reader;
  requireRead(actor, resource);
  const values = Object.entries(filters).map(([field, text = '']) => [
    field,
    filterValue(reader, resource, field, text),
  ]);
  const query = reader
    .matching(resource, Object.fromEntries(values))
    .orderBy('rev')
    .orderBy('id')
    .limit(PAGE_ROWS + 1);

  // Rows of other projects drop out after the query, so a page may need several.
  for (let after = next ?? '0_'; ;) {
    const [rev = '0', id = ''] = after.split('_');
    const found: AnyRow[] = await reader.run(
      resource,
      query.where((where) => where(where.refTuple('rev', 'id'), '>', where.tuple(Number(rev), id))),
    );
    const page = found.slice(0, PAGE_ROWS);
    const items = page
      .filter((row) => canSee(actor, resource, row))
      .map((row) => asSeenBy(actor, resource, row));
    if (found.length <= PAGE_ROWS) return { items };
    after = `${page.at(-1)?.rev}_${page.at(-1)?.id}`;
    if (items.length > 0) return { items, next: after };
  }
}
