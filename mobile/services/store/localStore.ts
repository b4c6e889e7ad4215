import type { Membership } from '@cbq/domain/account';
import type { Resource, Row } from '@cbq/domain/models';
import type { Actor } from '@cbq/domain/roles';

import type { Shelf } from '../core/shelf';
import { CompanyShelf } from './companyShelf';
import type { ConflictNote } from './conflicts';
import { EditQueue } from './editQueue';
import type { StoreEvent } from './events';
import { Ledger } from './ledger';
import { overlaid } from './overlay';
import { Scope } from './scope';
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
  readonly conflicts: Ledger<ConflictNote>;
  readonly stored: CompanyShelf;
  readonly company: Scope;
  project: Scope | undefined;
  actor: Actor;
  tables: Tables = {};
  /** Resolves when the queue and the company's cache have been read. */
  readonly loaded: Promise<void>;
  isLoaded = false;
  /** What the device has no room for. Edits are then only in memory until they are sent. */
  storageProblem: 'edits' | 'cache' | undefined;

  private opening: Scope | undefined;
  private unfollow: (() => void)[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly audience = new Set<(event: StoreEvent) => void>();

  constructor(private readonly options: StoreOptions) {
    const { id, company_id, role } = options.membership;
    // The device holds only what the server let it see.
    this.actor = { company_id, member_id: id, role, projects: 'all' };
    this.stored = new CompanyShelf(options.shelf);
    this.company = this.scopeFor(null);
    this.queue = new EditQueue(this.stored.queue, {
      makeRoom: () => this.stored.makeRoom(this.project?.projectId),
      onHealth: () => this.checkStorage(),
    });
    this.conflicts = new Ledger(this.stored.conflicts);
    this.loaded = Promise.all([this.queue.load(), this.conflicts.load(), this.company.cacheRead]).then(() => {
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
    const scope = this.projectScope(id);
    this.opening = scope;
    await Promise.all([scope.cacheRead, this.loaded]);
    if (this.opening !== scope || this.project === scope) return;
    this.project = scope;
    this.dropOutdatedProject();
    this.rebuild();
  }

  /** The open project's scope, or a new one. */
  projectScope(id: string): Scope {
    return [this.opening, this.project].find((scope) => scope?.projectId === id) ?? this.scopeFor(id);
  }

  /** Drops the active project's rows if they were read under another access than the company's. */
  dropOutdatedProject(): boolean {
    const { company, project } = this;
    const outdated =
      !!company.snapshot && !!project?.snapshot && project.snapshot.access !== company.snapshot.access;
    if (outdated) project.drop();
    return outdated;
  }

  /** The user has been removed from the company. */
  async forgetCompany(): Promise<void> {
    await Promise.all([this.company.forget(), this.project?.forget()]);
    this.conflicts.release(this.conflicts.entries.map(({ key }) => key));
    await this.stored.dropAllButEdits();
  }

  /** Whether the project was made here, and the server may not have it yet. */
  isBeingCreated(projectId: string): boolean {
    return this.queue.edits.some(
      ({ state, change }) =>
        state !== 'refused' &&
        change.type === 'rows' &&
        change.writes.some(({ method, id }) => method === 'put' && id === projectId),
    );
  }

  followOtherTabs(): void {
    if (this.unfollow.length > 0) return;
    this.unfollow = [this.queue.follow(() => this.rebuild()), this.conflicts.follow(() => this.notify())];
  }

  ignoreOtherTabs(): void {
    for (const stop of this.unfollow.splice(0)) stop();
  }

  /** Reports storage that has begun to fail, once. */
  checkStorage(): void {
    const cacheFailing = this.company.cacheFailing || this.project?.cacheFailing;
    const problem = this.queue.failing ? 'edits' : cacheFailing ? 'cache' : undefined;
    if (problem === this.storageProblem) return;
    const worse = problem === 'edits' || !this.storageProblem;
    this.storageProblem = problem;
    if (worse) this.announce({ type: 'storage-failed' });
    this.notify();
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
    if (project?.projectId && (project.snapshot || this.isBeingCreated(project.projectId)))
      project.shown = true;
    this.notify();
  }

  private scopeFor(projectId: string | null): Scope {
    return new Scope(projectId, this.stored.cacheOf(projectId), this.options.newId);
  }
}
