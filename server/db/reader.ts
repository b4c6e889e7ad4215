import { indexById, inChunks } from '@cbq/domain/collections';
import type { Resource, Row } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import type { Actor } from '@cbq/domain/roles';
import type { SelectQueryBuilder } from 'kysely';

import { COLUMNS, decodeRow, encodeValue } from './codec';
import { anyTable, type Database, type StoredRow, tableOf } from './tables';

export type RowQuery = SelectQueryBuilder<Record<string, StoredRow>, string, StoredRow>;

/** Keeps a list of ids under both databases' limits on parameters. */
export const IDS_A_QUERY = 2000;

/** Reads one company's rows. It applies no role rules; callers do that through `domain/access`. */
export class CompanyReader {
  constructor(
    readonly db: Database,
    readonly actor: Actor,
  ) {}

  /** Live and deleted rows. Narrow it, then pass it to `run`. */
  query(resource: Resource): RowQuery {
    return anyTable(this.db)
      .selectFrom(tableOf(resource))
      .select(COLUMNS[resource].all)
      .where('company_id', '=', this.actor.company_id);
  }

  /** Live rows whose fields have the given values. */
  matching<R extends Resource>(resource: R, values: Partial<Row<R>> = {}): RowQuery {
    let query = this.query(resource).where('deleted', '=', 0);
    for (const [field, value] of Object.entries(values)) {
      query = query.where(field, value === null ? 'is' : '=', encodeValue(value));
    }
    return query;
  }

  async run<R extends Resource>(resource: R, query: RowQuery): Promise<Row<R>[]> {
    return (await query.execute()).map((stored) => decodeRow(resource, stored)) as Row<R>[];
  }

  list<R extends Resource>(resource: R, values?: Partial<Row<R>>): Promise<Row<R>[]> {
    return this.run(resource, this.matching(resource, values));
  }

  async count<R extends Resource>(resource: R, values?: Partial<Row<R>>): Promise<number> {
    const query = this.matching(resource, values).clearSelect();
    return Number((await query.select(({ fn }) => fn.countAll().as('rows')).executeTakeFirstOrThrow()).rows);
  }

  /** Live rows whose `field` is any of `values`, among those that match `within`. */
  async listBy<R extends Resource>(
    resource: R,
    field: string,
    values: Iterable<string>,
    within?: Partial<Row<R>>,
  ): Promise<Row<R>[]> {
    const found: Row<R>[][] = [];
    for (const chunk of inChunks([...new Set(values)], IDS_A_QUERY)) {
      found.push(await this.run(resource, this.matching(resource, within).where(field, 'in', chunk)));
    }
    return found.flat();
  }

  async byId<R extends Resource>(resource: R, ids: Iterable<string>): Promise<Map<string, Row<R>>> {
    return indexById(await this.listBy(resource, 'id', ids));
  }

  async find<R extends Resource>(resource: R, id: string): Promise<Row<R> | undefined> {
    return (await this.listBy(resource, 'id', [id]))[0];
  }

  async findDeleted<R extends Resource>(resource: R, id: string): Promise<Row<R> | undefined> {
    return (await this.run(resource, this.query(resource).where('id', '=', id).where('deleted', '>', 0)))[0];
  }

  async get<R extends Resource>(resource: R, id: string): Promise<Row<R>> {
    const row = await this.find(resource, id);
    if (!row) throw new Refusal('not_found');
    return row;
  }
}
