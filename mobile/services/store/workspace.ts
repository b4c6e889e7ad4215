import {
  type Operation,
  type OperationInput,
  operations as operationsSchema,
} from '@cbq/domain/boq/operations';
import { changedFields, valuesFor } from '@cbq/domain/collections';
import { type AnyRow, entityOf, type Resource, type Row, type RowInput } from '@cbq/domain/models';
import type { RowWrite } from '@cbq/domain/sync';
import { parseOrRefuse } from '@cbq/domain/validation';

import { type Api, ApiFailure, type Change } from '../core/api';
import type { Shelf } from '../core/shelf';
import type { Edit } from './editQueue';
import { BoqHistory, type EditNotes } from './history';
import { LocalStore, type StoreOptions } from './localStore';
import { Overlay } from './overlay';
import { stepsOf } from './steps';
import { SyncLoop } from './syncLoop';

/** One user's work in one company. Every edit, online or not, goes through here, and may throw a `Refusal`. */
export class Workspace {
  readonly api: Api;
  readonly shelf: Shelf;
  readonly newId: () => string;
  readonly store: LocalStore;
  readonly sync: SyncLoop;
  readonly history: BoqHistory;

  constructor(options: StoreOptions & { api: Api }) {
    this.api = options.api;
    this.shelf = options.shelf;
    this.newId = options.newId;
    this.store = new LocalStore(options);
    this.sync = new SyncLoop(this.store, options.api);
    this.history = new BoqHistory(
      (...edit) => this.editBoq(...edit),
      () => this.store.notify(),
    );
  }

  get companyId(): string {
    return this.store.actor.company_id;
  }

  async openProject(id: string): Promise<void> {
    await this.store.openProject(id);
    void this.sync.run();
  }

  /** Returns the new row's id. */
  create<R extends Resource>(resource: R, values: RowInput<R>, id = this.newId()): string {
    this.write([{ method: 'put', resource, id, values }]);
    return id;
  }

  /** `row` is the row as the user saw it. Only the fields that differ from it are sent. */
  update<R extends Resource>(resource: R, row: Row<R>, fields: Partial<RowInput<R>>): void {
    const values = changedFields(row, parseOrRefuse(entityOf(resource).patch, fields));
    if (Object.keys(values).length > 0)
      this.commitWrites([{ method: 'patch', resource, id: row.id, values, base_rev: row.rev }], row);
  }

  remove(resource: Resource, id: string): void {
    this.write([{ method: 'delete', resource, id }]);
  }

  /** Several writes as one edit: all or none. Keep to one scope, the company's or the active project's. */
  write(requested: RowWrite[]): void {
    this.commitWrites(requested);
  }

  /** Returns the batch that undoes it. Screens go through `history`, which keeps that batch. */
  editBoq(boqId: string, requested: OperationInput[], notes: EditNotes = {}): Operation[] {
    const operations = parseOrRefuse(operationsSchema, requested).map((operation) => {
      const before = operation.type === 'update' && (notes.opened ?? this.rowOf('boq-nodes', operation.id));
      return before ? { base_rev: before.rev, ...operation } : operation;
    });
    return this.commit({ type: 'boq', boq_id: boqId, operations }, { resource: 'boqs', id: boqId }, notes);
  }

  /** Sends a refused edit again, as it was or as `fixed`. The server alone decides, as its rows may not be open. */
  retry(key: string, fixed?: Change): void {
    const { store } = this;
    const edit = store.queue.get(key);
    if (edit?.state !== 'refused') return;
    store.queue.reopen(edit, fixed ?? edit.change);
    store.rebuild();
    this.sendWhenStored();
  }

  discard(key: string): void {
    const { store } = this;
    if (store.queue.get(key)?.state === 'refused') store.queue.remove([key]);
    store.notify();
  }

  dismissConflicts(keys: string[]): void {
    this.store.conflicts.remove(keys);
    this.store.notify();
  }

  /**
   * For what only the server can do. Queued edits go first, and the result is in the store on return.
   * Without a connection it fails, and nothing waits to be sent. It also fails if one of those edits
   * is refused, since the server would then act on something other than what the user saw.
   */
  async online<T>(work: (api: Api, key: string) => Promise<T>): Promise<T> {
    const { queue } = this.store;
    const ahead = queue.thatAre('waiting');
    await this.sync.run();
    if (this.sync.failure) throw this.sync.failure;
    const refusal = ahead.map(({ key }) => queue.get(key)?.refusal).find(Boolean);
    if (refusal) throw new ApiFailure(409, refusal.code, refusal.message);
    const result = await work(this.api, this.newId());
    await this.sync.run();
    return result;
  }

  private rowOf(resource: Resource, id: string): AnyRow | undefined {
    return this.store.tables[resource]?.get(id);
  }

  private commitWrites(requested: RowWrite[], opened?: AnyRow): void {
    const [first] = requested;
    if (!first) return;
    const writes = requested.map((write): RowWrite => {
      if (write.method === 'delete') return write;
      const entity = entityOf(write.resource);
      if (write.method === 'put') return { ...write, values: parseOrRefuse(entity.input, write.values) };
      const values = parseOrRefuse(entity.patch, write.values);
      return { base_rev: this.rowOf(write.resource, write.id)?.rev, ...write, values };
    });
    this.commit({ type: 'rows', writes }, first, { opened });
  }

  private commit(
    change: Change,
    subject: { resource: Resource; id: string },
    { origin, opened }: EditNotes,
  ): Operation[] {
    const { store } = this;
    const entity = entityOf(subject.resource);
    const overlay = new Overlay(store.tables, store.actor);
    const undo = overlay.apply(change);
    const row = overlay.read(subject.resource).get(subject.id) ?? this.rowOf(subject.resource, subject.id);
    const project_id = entity.scope === 'project' ? (row?.project_id ?? null) : null;

    const seen: Edit['seen'] = {};
    const names: Edit['names'] = {};
    for (const { action, resource, id, values } of stepsOf(change)) {
      const before = opened ?? this.rowOf(resource, id);
      if (!before) continue;
      names[id] = entityOf(resource).label(before);
      if (action === 'change') seen[id] = { ...seen[id], ...valuesFor(before, values) };
    }

    store.tables = overlay.tables;
    const label = row ? entity.label(row) : '';
    store.queue.add({ key: this.newId(), project_id, change, label, seen, names, origin });
    store.notify();
    this.sendWhenStored();
    return undo;
  }

  private sendWhenStored(): void {
    void this.store.queue.stored().then(() => this.sync.run());
  }
}
