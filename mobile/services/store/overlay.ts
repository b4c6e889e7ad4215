import { applyOperations } from '@cbq/domain/boq/apply';
import { BoqDraft } from '@cbq/domain/boq/draft';
import type { Operation } from '@cbq/domain/boq/operations';
import { changesTerms, checkTermsOpen } from '@cbq/domain/certificates/certified';
import { indexById } from '@cbq/domain/collections';
import { checkInNoSet } from '@cbq/domain/library/set-parts';
import {
  type AnyRow,
  type Boq,
  type BoqNode,
  entityOf,
  type LibraryItem,
  type LibrarySet,
  linksTo,
  type Resource,
} from '@cbq/domain/models';
import type { Certificate, LogEntry } from '@cbq/domain/models/certificate';
import { Refusal } from '@cbq/domain/refusal';
import type { Actor } from '@cbq/domain/roles';
import { checkDeletable, inUse, savedRow } from '@cbq/domain/row-rules';
import type { RowWrite } from '@cbq/domain/sync';
import { requireWrite } from '@cbq/domain/access';

import type { Change } from '../core/api';
import { type Tables, TablesDraft } from './tables';

/** Lays edits over the server's rows, by the same rules that the server will apply. Changed rows get `rev` 0. */
export class Overlay extends TablesDraft {
  private readonly bills = new Map<string, BoqDraft>();

  constructor(
    base: Tables,
    private readonly actor: Actor,
  ) {
    super(base);
  }

  /** Returns the operations that undo a change to a bill. After a refusal the overlay must be thrown away. */
  apply(change: Change): Operation[] {
    if (change.type === 'boq') return this.operate(change.boq_id, change.operations);
    for (const write of change.writes) this.write(write);
    return [];
  }

  private write(write: RowWrite): void {
    const { resource, id } = write;
    const before = this.read(resource).get(id);
    if (resource === 'boq-nodes') this.bills.clear();
    if (write.method === 'delete') {
      if (!before) return;
      checkDeletable(this.actor, resource, before);
      this.checkUnused(resource, (candidate) => (candidate === id ? before : undefined));
      if (resource === 'library-items')
        checkInNoSet(
          indexById([before as LibraryItem]),
          this.read('library-sets').values() as Iterable<LibrarySet>,
        );
      this.writable(resource).delete(id);
    } else {
      if (write.method === 'patch' && !before) throw new Refusal('deleted');
      const row = savedRow(this.actor, { resource, id, values: write.values, before }, (to, target) =>
        this.read(to).get(target),
      );
      this.writable(resource).set(id, row);
    }
  }

  /** Only the rows on this device can be checked; the server checks the rest. */
  private checkUnused(resource: Resource, doomed: (id: string) => AnyRow | undefined): void {
    for (const { from, field, onDelete } of linksTo(resource)) {
      if (onDelete) continue;
      for (const user of this.read(from).values()) {
        const used = doomed(String(user[field]));
        if (used) throw inUse(entityOf(resource).label(used), from);
      }
    }
  }

  private billOf(boqId: string, operations: Operation[]): BoqDraft {
    let bill = this.bills.get(boqId);
    // Updates need only their own rows, which spares a long bill a copy on every edit.
    if (!bill && operations.every((operation) => operation.type === 'update')) {
      const updated = operations.flatMap(({ id }) => this.read('boq-nodes').get(id) ?? []) as BoqNode[];
      return new BoqDraft(indexById(updated.filter((node) => node.boq_id === boqId)));
    }
    if (!bill) {
      const nodes = new Map<string, BoqNode>();
      for (const node of this.read('boq-nodes').values())
        if (node.boq_id === boqId) nodes.set(node.id, node as BoqNode);
      this.bills.set(boqId, (bill = new BoqDraft(nodes)));
    }
    return bill;
  }

  private operate(boqId: string, operations: Operation[]): Operation[] {
    requireWrite(this.actor, 'boq-nodes');
    const boq = this.read('boqs').get(boqId) as Boq | undefined;
    if (!boq) throw new Refusal('deleted');
    const bill = this.billOf(boqId, operations);
    const libraryPrice = (id: string): string | null | undefined =>
      (this.read('library-items').get(id) as LibraryItem | undefined)?.default_price;
    const undo = applyOperations(bill, operations, { boq, actor: this.actor, libraryPrice });

    const table = this.writable('boq-nodes');
    if (bill.removed.size > 0)
      this.checkUnused('boq-nodes', (id) => (bill.removed.has(id) ? table.get(id) : undefined));
    const repriced = Array.from(bill.written, (id) => bill.get(id)).filter((node) =>
      changesTerms(node, table.get(node.id) as BoqNode | undefined),
    );
    checkTermsOpen(
      repriced,
      this.read('certificates').values() as Iterable<Certificate>,
      this.read('log-entries').values() as Iterable<LogEntry>,
    );
    for (const id of bill.removed) table.delete(id);
    for (const id of bill.written) table.set(id, bill.get(id));
    bill.removed.clear();
    bill.written.clear();
    return undo;
  }
}

/** The tables with every change that still applies. One that does not is the server's to refuse. */
export function overlaid(base: Tables, changes: readonly Change[], actor: Actor): Tables {
  let overlay = new Overlay(base, actor);
  let applied: Change[] = [];
  for (const change of changes) {
    try {
      overlay.apply(change);
      applied.push(change);
    } catch {
      // The refused change may be half done, so go back to the last good state.
      const clean = new Overlay(base, actor);
      for (const good of applied) clean.apply(good);
      base = clean.tables;
      applied = [];
      overlay = new Overlay(base, actor);
    }
  }
  return overlay.tables;
}
