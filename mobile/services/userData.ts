import type { Account } from '@cbq/domain/account';

import { sealable, Shelf } from './core/shelf';
import { deviceStorage } from './device/storage';
import { CompanyShelf } from './store/companyShelf';
import type { Workspace } from './store/workspace';

const opened = new Map<string, ReturnType<typeof sealable>>();

/** Everything that the device keeps for one user, in any company. */
export function userShelf(userId: string): Shelf {
  const storage = opened.get(userId) ?? sealable(deviceStorage);
  opened.set(userId, storage);
  return new Shelf(storage).within(`users/${userId}`);
}

/** How many edits the server does not have, in all of the user's companies. */
export async function countUnsent(userId: string, open?: Workspace): Promise<number> {
  const shelf = userShelf(userId);
  const others = (await shelf.folders()).filter((companyId) => companyId !== open?.companyId);
  const stored = await Promise.all(others.map((id) => new CompanyShelf(shelf.within(id)).unsentKeys()));
  // The open queue is counted in memory, since full storage may not hold all of it.
  await open?.store.loaded;
  const held = open?.store.queue.edits.filter(({ state }) => state !== 'sent') ?? [];
  return stored.flat().length + held.length;
}

/** Deletes what the device read in companies that the user no longer belongs to. */
export async function forgetLeftCompanies({ user, memberships }: Account): Promise<void> {
  const shelf = userShelf(user.id);
  for (const companyId of await shelf.folders()) {
    if (!memberships.some(({ company_id }) => company_id === companyId))
      await new CompanyShelf(shelf.within(companyId)).dropAllButEdits();
  }
}

/** Deletes all of it. Work that is still under way can write none of it back. */
export async function forgetUser(userId: string): Promise<void> {
  const shelf = userShelf(userId);
  const sealed = opened.get(userId)?.seal();
  opened.delete(userId);
  await sealed;
  await shelf.clear();
}
