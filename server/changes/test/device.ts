import { randomUUID } from 'node:crypto';

import type { Membership } from '@cbq/domain/account';

import { HttpApi } from '../../../mobile/services/core/httpApi';
import { type DeviceStorage, Shelf } from '../../../mobile/services/core/shelf';
import { Workspace } from '../../../mobile/services/store/workspace';
import { MemoryDisk } from '../../../mobile/test/memoryStorage';

/** One run of the app: the real store, queue and HTTP client. */
export class Tab {
  readonly workspace: Workspace;
  signedOut = false;
  /** The app is killed after this many more writes to storage. */
  writesLeft = Infinity;

  constructor(readonly device: Device) {
    const { disk, membership, token, serverUrl } = device;
    const storage = disk.open();
    const untilKilled =
      <Args extends unknown[]>(write: (...args: Args) => Promise<void>) =>
      async (...args: Args) =>
        this.writesLeft-- > 0 ? write(...args) : undefined;
    const mortal: DeviceStorage = {
      ...storage,
      set: untilKilled(storage.set),
      remove: untilKilled(storage.remove),
    };
    const onSignedOut = () => (this.signedOut = true);
    const api = new HttpApi({ serverUrl, token, language: () => 'en', onSignedOut });
    this.workspace = new Workspace({ api, membership, newId: randomUUID, shelf: new Shelf(mortal) });
    this.workspace.store.followOtherTabs();
  }

  get store() {
    return this.workspace.store;
  }

  get dead() {
    return this.writesLeft < 0;
  }

  kill() {
    this.writesLeft = -1;
    void this.workspace.sync.stop();
  }
}

export class Device {
  readonly disk = new MemoryDisk();
  tabs: Tab[] = [];

  constructor(
    readonly serverUrl: string,
    readonly membership: Membership,
    public token: string,
  ) {}

  async open(projectId?: string): Promise<Tab> {
    const tab = new Tab(this);
    this.tabs = [...this.tabs.filter(({ dead }) => !dead), tab];
    await (projectId ? tab.store.openProject(projectId) : tab.store.loaded);
    return tab;
  }

  /** The edits in storage, read as a later release would have to. */
  storedEdits(): any[] {
    return [...this.disk.values].flatMap(([key, text]) =>
      key.startsWith('queue/') ? JSON.parse(text).entry : [],
    );
  }
}
