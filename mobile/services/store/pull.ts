import { type Api, ApiFailure } from '../core/api';
import type { LocalStore } from './localStore';
import type { Scope } from './scope';
import type { Snapshot } from './scopeCache';

/** Follows the change feeds, keeps the caches, and lets go of edits once a cache holds their result. */
export class Puller {
  /** Edits that a scope shows but has not saved, which must stay in storage until it has. */
  private readonly uncached = new WeakMap<Scope, string[]>();
  /** The company as it was when the other caches were last checked against it. */
  private checked: Snapshot | undefined;

  constructor(
    private readonly store: LocalStore,
    private readonly api: Api,
  ) {}

  async pullAll(stopped: () => boolean): Promise<void> {
    const { store } = this;
    try {
      // One after the other, because a project's rows point at the company's.
      await this.pull(store.company, stopped);
      if (store.company.gone) return;
      if (store.project) await this.pull(store.project, stopped);
      // A project that the user has left must show their edits when they open it without signal.
      const left = new Set(store.queue.thatAre('sent').map(({ project_id }) => project_id));
      for (const id of left)
        if (id && id !== store.project?.projectId) await this.pull(store.projectScope(id), stopped);
    } catch (error) {
      if (store.dropOutdatedProject()) store.rebuild();
      throw error;
    }
  }

  private async pull(scope: Scope, stopped: () => boolean): Promise<void> {
    const { store } = this;
    if (stopped()) return;
    const settled = store.queue
      .thatAre('sent')
      .flatMap(({ key, project_id }) => (project_id === scope.projectId ? [key] : []));
    const changed = await this.fetch(scope);
    if (stopped()) return;

    store.queue.release(settled);
    this.uncached.set(scope, [...(this.uncached.get(scope) ?? []), ...settled]);
    if (changed || settled.length > 0) {
      store.rebuild();
      // Lets the screen paint before the cache is written.
      await new Promise((resume) => setTimeout(resume));
    }
    await this.save(scope);
    if (scope === store.company && scope.gone) store.announce({ type: 'access-lost' });
  }

  /** Says whether any row changed. */
  private async fetch(scope: Scope): Promise<boolean> {
    const { store } = this;
    const { projectId } = scope;
    try {
      return await scope.pull(
        (since) => this.api.list(store.actor.company_id, projectId, since),
        () => store.notify(),
      );
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.code !== 'not_found') throw error;
      if (scope.gone || (projectId && store.isBeingCreated(projectId))) return false;
      await (projectId ? scope.forget() : store.forgetCompany());
      return true;
    }
  }

  private async save(scope: Scope): Promise<void> {
    const { store } = this;
    // Storage that cannot even delete fails the save too, which reports it.
    if (scope === store.company) await this.dropOutdated().catch(() => undefined);
    // What room there is belongs to the edits.
    if (store.queue.failing) return;
    await scope.save();
    if (!scope.cacheFailing) {
      store.queue.remove(this.uncached.get(scope) ?? []);
      this.uncached.delete(scope);
    }
    store.checkStorage();
  }

  private async dropOutdated(): Promise<void> {
    const { company, stored } = this.store;
    const { snapshot } = company;
    const { checked } = this;
    if (
      !snapshot ||
      (checked?.access === snapshot.access && checked.tables.projects === snapshot.tables.projects)
    )
      return;
    await stored.dropOutdated(snapshot);
    this.checked = snapshot;
  }
}
