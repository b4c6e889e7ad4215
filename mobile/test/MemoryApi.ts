import { entriesOf } from '@cbq/domain/collections';
import { entityOf, type Resource } from '@cbq/domain/models';
import type { Actor } from '@cbq/domain/roles';
import type { ChangePage } from '@cbq/domain/sync';

import {
  type Api,
  type ApiFailure,
  asFailure,
  type Change,
  type KeyedChange,
  noConnection,
} from '@/services/core/api';
import { Overlay } from '@/services/store/overlay';
import type { Tables } from '@/services/store/tables';

/** The backend in memory, for component tests only. It can be set to fail, be slow or refuse. */
export class MemoryApi implements Api {
  offline = false;
  /** Calls wait for this. */
  delay: Promise<unknown> | undefined;
  /** The answer to the next write. */
  refusal: ApiFailure | undefined;
  /** What `get`, `call`, `upload` and `download` answer, by path. */
  answers: Record<string, unknown> = {};
  readonly saved: Change[] = [];
  readonly uploads: { path: string; form: FormData }[] = [];

  private tables: Tables = {};
  private head = 0;
  private deleted: { resource: Resource; id: string; rev: number }[] = [];

  constructor(private readonly actor: Actor) {}

  /** Stores a row as it is, under no rules. */
  put(resource: Resource, values: { id: string; [field: string]: unknown }): any {
    const entity = entityOf(resource);
    const known = this.tables[resource]?.get(values.id) ?? {
      ...entity.ownedDefaults(),
      ...entity.input.parse(values),
    };
    const row = { ...known, ...values, company_id: this.actor.company_id, rev: ++this.head };
    this.tables[resource] = new Map(this.tables[resource]).set(row.id, row);
    return row;
  }

  rows(resource: Resource): any[] {
    return [...(this.tables[resource]?.values() ?? [])];
  }

  async list(_company: string, projectId: string | null, since: number): Promise<ChangePage> {
    await this.reach();
    const page: ChangePage = {
      changes: {},
      deleted: {},
      cursor: this.head,
      head: this.head,
      access: 'memory',
    };
    const inScope = (resource: Resource) => entityOf(resource).scope === (projectId ? 'project' : 'company');
    for (const [resource, table] of entriesOf(this.tables)) {
      const rows = [...table.values()].filter(
        (row) => row.rev > since && (!projectId || row.project_id === projectId),
      );
      if (inScope(resource) && rows.length > 0) page.changes[resource] = rows;
    }
    for (const { resource, id, rev } of this.deleted) {
      if (inScope(resource) && rev > since && !this.tables[resource]?.has(id))
        (page.deleted[resource] ??= []).push(id);
    }
    return page;
  }

  async save(_company: string, _key: string, change: Change) {
    await this.admit();
    const overlay = new Overlay(this.tables, this.actor);
    try {
      overlay.apply(change);
    } catch (error) {
      throw asFailure(error, 'en');
    }
    const rev = ++this.head;
    for (const [resource, table] of entriesOf(overlay.tables)) {
      for (const id of this.tables[resource]?.keys() ?? [])
        if (!table.has(id)) this.deleted.push({ resource, id, rev });
      this.tables[resource] = new Map(
        Array.from(table, ([id, row]) => [id, { ...row, rev: row.rev || rev }]),
      );
    }
    this.saved.push(change);
    return [];
  }

  async saveMany(company: string, [{ key, change }]: KeyedChange[]) {
    return [await this.save(company, key, change)];
  }

  async issue(id: string) {
    await this.admit();
    return this.put('invoices', {
      id,
      status: 'issued',
      number: `${this.rows('invoices').filter((row) => row.number).length + 1}-1-1`,
    });
  }

  async post(id: string) {
    await this.admit();
    return this.put('stock-docs', { id, status: 'posted' });
  }

  async upload<T>(path: string, form: FormData) {
    await this.admit();
    this.uploads.push({ path, form });
    return this.answers[path] as T;
  }

  async get<T>(path: string) {
    await this.reach();
    if (!(path in this.answers)) throw noConnection('en');
    return this.answers[path] as T;
  }

  async call<T>(path: string) {
    await this.admit();
    return this.answers[path] as T;
  }

  download = this.get<any>;

  private async reach() {
    await this.delay;
    if (this.offline) throw noConnection('en');
  }

  private async admit() {
    await this.reach();
    const { refusal } = this;
    this.refusal = undefined;
    if (refusal) throw refusal;
  }
}
