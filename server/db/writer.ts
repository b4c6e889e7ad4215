import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { inChunks } from '@cbq/domain/collections';
import type { AnyRow, Resource, Row } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import type { Actor } from '@cbq/domain/roles';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import { COLUMNS, encodeValue } from './codec';
import { CompanyReader, ownedBy } from './reader';
import { anyTable, type Database, type StoredRow, tableOf } from './tables';

/** Rows stored by one statement share a revision, which is the smallest step of the change feed. */
const ROWS_A_STATEMENT = 500;

/** One company's rows inside one transaction. Like its reader it applies no rules; `resources/` does. */
export class CompanyWriter extends CompanyReader {
  /** Work that no rollback could undo, such as mail. It runs once the write is committed, and must not throw. */
  readonly afterCommit: ((request: FastifyRequest) => Promise<void>)[] = [];

  private rev: number;

  private constructor(
    db: Database,
    actor: Actor,
    private readonly firstRev: number,
  ) {
    super(db, actor);
    this.rev = firstRev - 1;
  }

  /** Advancing the counter first takes the company's lock, which orders its writes across processes. */
  static transact<T>(db: Database, actor: Actor, work: (writer: CompanyWriter) => Promise<T>): Promise<T> {
    const { company_id } = actor;
    return db.transaction().execute(async (transaction) => {
      const { rev } = await transaction
        .insertInto('change_counters')
        .values({ company_id, rev: 1, epoch: randomUUID() })
        .onConflict((clash) => clash.column('company_id').doUpdateSet({ rev: sql`change_counters.rev + 1` }))
        .returning('rev')
        .executeTakeFirstOrThrow();
      const writer = new CompanyWriter(transaction, actor, rev);
      const result = await work(writer);
      if (writer.rev > rev) {
        await transaction
          .updateTable('change_counters')
          .set({ rev: writer.rev })
          .where('company_id', '=', company_id)
          .execute();
      }
      return result;
    });
  }

  /** Creates or replaces whole rows, and sets the `rev` of each. */
  async save<R extends Resource>(resource: R, rows: readonly Row<R>[]): Promise<void> {
    const table = tableOf(resource);
    const columns = COLUMNS[resource].all;
    const replaced = [...columns, 'deleted'].filter((name) => name !== 'id');
    const replacement = Object.fromEntries(
      replaced.map((name) => [name, sql.ref<string>(`excluded.${name}`)]),
    );

    for (const chunk of inChunks(rows as readonly AnyRow[], ROWS_A_STATEMENT)) {
      // SQLite works on this thread, so a long save lets other requests in between its statements.
      if (rows.length > ROWS_A_STATEMENT) await setImmediate();
      const rev = ++this.rev;
      const values = chunk.map((row) => {
        row.rev = rev;
        const stored: StoredRow = { deleted: 0 };
        for (const name of columns) stored[name] = encodeValue(row[name]);
        return stored;
      });
      const { numInsertedOrUpdatedRows } = await anyTable(this.db)
        .insertInto(table)
        .values(values)
        .onConflict((clash) =>
          clash
            .column('id')
            .doUpdateSet(replacement)
            .whereRef(`${table}.company_id`, '=', 'excluded.company_id'),
        )
        .executeTakeFirstOrThrow();
      // An id that another company holds is left alone, and answers as its rows always do.
      if (Number(numInsertedOrUpdatedRows) !== chunk.length) throw new Refusal('not_found');
    }
  }

  /** Stores the row with some fields changed, and returns it. */
  async update<R extends Resource>(resource: R, row: Row<R>, fields: Partial<Row<R>>): Promise<Row<R>> {
    const changed = { ...row, ...fields };
    await this.save(resource, [changed]);
    return changed;
  }

  /** A deleted row stays as a tombstone, for the change feed and for Undo. */
  async markDeleted(resource: Resource, ids: readonly string[]): Promise<void> {
    for (const chunk of inChunks(ids, ROWS_A_STATEMENT)) {
      if (ids.length > ROWS_A_STATEMENT) await setImmediate();
      await anyTable(this.db)
        .updateTable(tableOf(resource))
        .set({ deleted: this.firstRev, rev: ++this.rev })
        .where(ownedBy(this.actor))
        .where('id', 'in', chunk)
        .execute();
    }
  }
}
