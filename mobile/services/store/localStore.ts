import type { Membership } from '@cbq/domain/account';
import type { Resource, Row } from '@cbq/domain/models';
import type { Actor } from '@cbq/domain/roles';

import type { Shelf } from '../core/shelf';
import { EditQueue } from './editQueue';
import type { StoreEvent } from './events';
import { overlaid } from './overlay';
import { Scope } from './scope';
import { ScopeCache } from './scopeCache';
import { NO_ROWS, type Tables } from './tables';

export interface StoreOptions {
  membership: Membership;
  /** Belongs to one user in one company. */
  shelf: Shelf;
  newId: () => string;
}

/** What the screens read: the server's rows, with the queue's edits laid over them. */
export class LocalStore {
  readonly queue: EditQueue;
  readonly company: Scope;
  project: Scope | undefined;
  actor: Actor;
  tables: Tables = {};
  /** Resolves when the queue and the company's cache have been read. */
  readonly loaded: Promise<void>;
  isLoaded = false;

  private opening: Scope | undefined;
  private readonly listeners = new Set<() => void>();
  private readonly audience = new Set<(event: StoreEvent) => void>();

  constructor(private readonly options: StoreOptions) {
    const { id, company_id, role } = options.membership;
    // The device holds only what the server let it see.
    this.actor = { company_id, member_id: id, role, projects: 'all' };
    this.queue = new EditQueue(options.shelf.within('queue'), () =>
      this.announce({ type: 'storage-failed' }),
    );
    this.company = this.scopeFor(null);
    this.loaded = Promise.all([this.queue.load(), this.company.cacheRead]).then(() => {
      this.isLoaded = true;
      this.rebuild();
    });
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  notify(): void {
    for (const listener of this.listeners) listener();
  }

  onEvent(listener: (event: StoreEvent) => void): () => void {
    this.audience.add(listener);
    return () => this.audience.delete(listener);
  }

  announce(event: StoreEvent): void {
    for (const listener of this.audience) listener(event);
  }

  table<R extends Resource>(resource: R): ReadonlyMap<string, Row<R>> {
    return (this.tables[resource] ?? NO_ROWS) as ReadonlyMap<string, Row<R>>;
  }

  /** Makes this the active project, and resolves when its cache has been read. */
  async openProject(id: string): Promise<void> {
    const scope = this.opening?.projectId === id ? this.opening : this.scopeFor(id);
    this.opening = scope;
    await Promise.all([scope.cacheRead, this.loaded]);
    if (this.opening !== scope || this.project === scope) return;
    this.project = scope;
    this.rebuild();
  }

  /** Call after the server's rows or the queue changed in any way other than a new edit. */
  rebuild(): void {
    const base = { ...this.company.snapshot?.tables, ...this.project?.snapshot?.tables };
    const { role = this.actor.role } = (base.members?.get(this.actor.member_id) ?? {}) as Partial<
      Row<'members'>
    >;
    if (role !== this.actor.role) this.actor = { ...this.actor, role };
    const live = this.queue.edits.filter(
      ({ state, project_id }) =>
        state !== 'refused' && (project_id === null || project_id === this.project?.projectId),
    );
    this.tables = overlaid(
      base,
      live.map(({ change }) => change),
      this.actor,
    );
    const { project } = this;
    // A project that was made here and not yet sent has nothing on the server to wait for.
    const unsent = live.some(
      ({ change }) =>
        change.type === 'rows' &&
        change.writes.some(({ method, id }) => method === 'put' && id === project?.projectId),
    );
    if (project && (project.snapshot || unsent)) project.shown = true;
    this.notify();
  }

  private scopeFor(projectId: string | null): Scope {
    const { shelf, newId } = this.options;
    return new Scope(projectId, new ScopeCache(shelf.within(`cache/${projectId ?? 'company'}`), newId));
  }
}
