import { entriesOf } from '@cbq/domain/collections';
import type { AnyRow, Resource } from '@cbq/domain/models';
import type { ChangeSet } from '@cbq/domain/sync';

/** A table is replaced whenever it changes, so React can compare it by identity. */
export type Tables = Partial<Record<Resource, ReadonlyMap<string, AnyRow>>>;

export const NO_ROWS: ReadonlyMap<string, AnyRow> = new Map();

/** Copies a table the first time that it is written to. */
export class TablesDraft {
  readonly tables: Tables;
  private readonly copies = new Map<Resource, Map<string, AnyRow>>();

  constructor(base: Tables) {
    this.tables = { ...base };
  }

  read(resource: Resource): ReadonlyMap<string, AnyRow> {
    return this.tables[resource] ?? NO_ROWS;
  }

  writable(resource: Resource): Map<string, AnyRow> {
    let copy = this.copies.get(resource);
    if (!copy) {
      copy = new Map(this.read(resource));
      this.copies.set(resource, copy);
      this.tables[resource] = copy;
    }
    return copy;
  }

  absorb({ changes, deleted }: ChangeSet): void {
    for (const [resource, rows] of entriesOf(changes)) {
      const table = this.writable(resource);
      for (const row of rows) table.set(row.id, row);
    }
    for (const [resource, ids] of entriesOf(deleted))
      for (const id of ids) this.writable(resource).delete(id);
  }
}

export const isEmpty = ({ changes, deleted }: ChangeSet): boolean =>
  Object.keys(changes).length + Object.keys(deleted).length === 0;
