import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';

import { indexById } from '@cbq/domain/collections';
import { Refusal } from '@cbq/domain/refusal';
import axios from 'axios';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { atEndOfBill } from '../../../mobile/services/store/steps';
import { buildApp } from '../../app';
import { closeSession, openSession, userIdFor } from '../../db/sessions';
import { readSettings } from '../../settings';
import { VALID_OIB } from '../../test/api-user';
import { Device, type Tab } from './device';
import { randomEdit } from './edits';
import { Network, seeded } from './network';

const STEPS = 260;
const markOf = (edit): string | undefined =>
  /"(mark-\d+)"/.exec(edit.change.operations?.[0].type === 'restore' ? '' : JSON.stringify(edit.change))?.[1];

/** The real server on SQLite, with triggers that record each text that a row is given. */
export async function simulatedServer(dataDir: string) {
  const settings = readSettings({ DATA_DIR: dataDir });
  const server = {
    app: await buildApp(settings),
    async restart() {
      await server.app.close();
      server.app = await buildApp(settings);
    },
  };
  const run = (statement: string) => sql.raw(statement).execute(server.app.db);
  await run('create table applied (company_id text, mark text)');
  await run('create index applied_company on applied (company_id)');
  for (const table of ['boq_nodes', 'library_items']) {
    const record = 'begin insert into applied values (new.company_id, new.short_text); end';
    await run(`create trigger ${table}_new after insert on ${table} ${record}`);
    await run(
      `create trigger ${table}_changed after update on ${table} when new.short_text <> old.short_text ${record}`,
    );
  }
  return server;
}

/** Lets every client go on until it waits for the network. */
async function quiet() {
  await setImmediate();
  await setTimeout(1);
  await setImmediate();
}

/** Three users on three devices, the first with two tabs, through one seed's faults. Counts what happened in `tally`. */
export async function simulate(
  seed: number,
  server: Awaited<ReturnType<typeof simulatedServer>>,
  tally: Record<string, number>,
) {
  const random = seeded(seed);
  const count = (name: string) => (tally[name] = (tally[name] ?? 0) + 1);
  const network = new Network(() => server.app);
  axios.defaults.adapter = network.adapter;

  const signIn = async (email: string) => openSession(server.app.db, await userIdFor(server.app.db, email));
  const call = async (token: string, method, path: string, payload?: object) => {
    const answer = await server.app.inject({
      method,
      url: `/api${path}`,
      payload,
      headers: { authorization: `Bearer ${token}` },
    });
    return answer.json();
  };
  const emails = [0, 1, 2].map(() => `${randomUUID()}@example.com`);
  const owner = await signIn(emails[0]);
  const company = await call(owner, 'POST', '/companies', {
    name: 'Gradnja',
    oib: VALID_OIB,
    address: 'Ilica 1',
  });
  const base = `/companies/${company.id}`;
  const put = (resource: string, values: object) =>
    call(owner, 'PUT', `${base}/${resource}/${randomUUID()}`, values);
  const projects: string[] = [];
  for (const name of ['Kuća', 'Škola']) {
    projects.push((await put('projects', { name })).id);
    const boq = await put('boqs', { project_id: projects.at(-1), title: name });
    const nodes = ['a', 'b'].map((short_text) => ({ kind: 'section', short_text }));
    await call(owner, 'POST', `/boqs/${boq.id}/nodes`, { nodes });
  }
  const members = [
    (await call(owner, 'GET', `${base}/members`)).items[0],
    await put('members', { email: emails[1], role: 'estimator', project_ids: projects }),
    await put('members', { email: emails[2], role: 'site', project_ids: projects }),
  ];
  const devices: Device[] = [];
  for (const [at, member] of members.entries())
    devices.push(new Device(`http://device-${at}.invalid`, member, await signIn(emails[at])));

  const someProject = () => projects[Number(random.chance(0.15))];
  const tabs: Tab[] = [];
  for (const device of [devices[0], ...devices]) tabs.push(await device.open(someProject()));
  const undos = tabs.map((): (() => void)[] => []);
  const offline = new Set<Device>();
  /** Every marked edit. One that had not reached storage when its app was killed may be lost. */
  const made = new Map<string, { slot: number; stored: boolean; discarded?: boolean; retried?: boolean }>();

  async function restart(slot: number) {
    const { device, signedOut } = tabs[slot];
    tabs[slot].kill();
    if (signedOut) device.token = await signIn(emails[devices.indexOf(device)]);
    tabs[slot] = await device.open(someProject());
    undos[slot] = [];
  }

  async function edit(slot: number) {
    const { workspace, store, device } = tabs[slot];
    const mark = `mark-${made.size}`;
    if (!store.tables.companies) return;
    try {
      randomEdit(workspace, random, mark, undos[slot]);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    if (!store.queue.edits.some((edit) => markOf(edit) === mark)) return;
    await store.queue.stored();
    const stored = !tabs[slot].dead && !store.queue.failing;
    if (stored) expect(device.storedEdits().map(markOf)).toContain(mark);
    made.set(mark, { slot, stored });
  }

  async function dealWithRefusal({ workspace, store }: Tab, slot: number) {
    const refused = random.pick(store.queue.thatAre('refused'));
    // What a tab decides without room or life to store it, the next start does not know.
    if (!refused || tabs[slot].writesLeft < Infinity || tabs[slot].device.disk.capacity < Infinity) return;
    const record = made.get(markOf(refused)!) ?? ({} as any);
    if (random.chance(0.3)) {
      record.discarded = true;
      workspace.discard(refused.key);
    } else {
      record.retried = true;
      workspace.retry(refused.key, random.chance(0.5) ? atEndOfBill(refused.change) : undefined);
      count('retries');
    }
  }

  async function movePacket() {
    const packet = random.pick(network.packets);
    if (!packet) return;
    const fate = packet.sender ? random.below(20) : Infinity;
    if (fate === 0) network.drop(packet);
    else if (fate === 1) network.delay(packet);
    else if (fate === 2) network.double(packet);
    else await network.advance(packet);
    if (fate < 3) count(['dropped', 'delayed', 'doubled'][fate]);
  }

  const actions: [weight: number, name: string, act: (tab: Tab, slot: number) => unknown][] = [
    [480, 'packets', () => movePacket().then(movePacket)],
    [220, 'edits', (_, slot) => edit(slot)],
    [90, 'polls', ({ workspace }) => void workspace.sync.run()],
    [50, 'refusals handled', dealWithRefusal],
    [40, 'stragglers', () => network.releaseHeld(random)],
    [
      25,
      'signal changes',
      ({ device }) => offline.delete(device) || (random.chance(0.5) && offline.add(device)),
    ],
    [20, 'project switches', ({ workspace }) => workspace.openProject(someProject())],
    [15, 'app restarts', (_, slot) => restart(slot)],
    [15, 'kills between writes', (tab) => (tab.writesLeft = random.below(6))],
    [
      10,
      'storage changes',
      ({ device: { disk } }) =>
        (disk.capacity = disk.capacity < Infinity ? Infinity : random.below(disk.used + 1)),
    ],
    [5, 'expired tokens', ({ device }) => closeSession(server.app.db, device.token)],
    [
      8,
      'access changes',
      () =>
        call(owner, 'PATCH', `${base}/members/${members[2].id}`, {
          role: random.pick(['site', 'estimator', 'accountant']),
          project_ids: projects.filter(() => random.chance(0.7)),
        }),
    ],
  ];
  const lots = actions.flatMap((action) => Array(action[0]).fill(action));

  async function settleTabs() {
    await quiet();
    for (const [slot, tab] of tabs.entries()) if (tab.dead || tab.signedOut) await restart(slot);
  }
  async function syncAll() {
    let running = tabs.length;
    for (const { workspace } of tabs) void workspace.sync.run().finally(() => running--);
    while (running > 0 || network.packets.length > 0) {
      for (const packet of [...network.packets]) await network.advance(packet);
      await quiet();
    }
    await settleTabs();
  }

  await syncAll();
  // A start of the server is the slowest step, so every fourth seed has one.
  const serverDiesAt = seed % 4 === 1 ? random.below(STEPS) : -1;
  for (let step = 0; step < STEPS; step++) {
    if (step === serverDiesAt) {
      for (const packet of network.packets) network.drop(packet);
      await server.restart();
      count('server restarts');
    }
    const slot = random.below(tabs.length);
    const [, name, act] = random.pick(lots);
    count(name);
    await act(tabs[slot], slot);
    await settleTabs();
    for (const { serverUrl } of offline)
      for (const packet of network.from(new URL(serverUrl).hostname)) if (packet.sender) network.drop(packet);
  }

  // The faults end, and everything that is still under way arrives.
  for (const tab of tabs) tab.writesLeft = tab.device.disk.capacity = Infinity;
  await syncAll();
  await syncAll();
  network.packets.push(...network.held);
  await syncAll();
  await syncAll();

  const { rows } = await sql<{
    mark: string;
  }>`select mark from applied where company_id = ${company.id} order by rowid`.execute(server.app.db);
  const applied = rows.map(({ mark }) => mark).filter((mark) => made.has(mark));
  for (const [mark, { slot, stored, discarded }] of made) {
    const times = applied.filter((other) => other === mark).length;
    const listed = tabs.some(
      ({ device, store }) =>
        device === tabs[slot].device && store.queue.thatAre('refused').some((edit) => markOf(edit) === mark),
    );
    const refused = Number(listed || !!discarded);
    if (stored) expect(times + refused, `${mark} applied ${times} times, refused ${refused}`).toBe(1);
    else expect(times + refused, mark).toBeLessThan(2);
    count(times ? 'applied' : refused ? 'refused' : 'killed before stored');
  }
  for (const device of devices) {
    const inOrder = applied.filter((mark) => {
      const { slot, stored, retried } = made.get(mark)!;
      return tabs[slot].device === device && stored && !retried;
    });
    expect(inOrder).toEqual([...made.keys()].filter((mark) => inOrder.includes(mark)));
  }

  async function expectServerRows({ store, device }: Tab) {
    const projectId = store.project!.projectId;
    for (const resource of ['library-items', 'projects', 'boqs', 'boq-nodes'] as const) {
      const filter = resource.startsWith('boq') ? `?project_id=${projectId}` : '';
      const { items = [] } = await call(device.token, 'GET', `${base}/${resource}${filter}`);
      expect(new Map(store.table(resource)), resource).toEqual(indexById(items));
    }
  }
  for (const tab of tabs) {
    expect(tab.store.queue.edits.filter(({ state }) => state !== 'refused')).toEqual([]);
    await expectServerRows(tab);
  }
  // A start without signal shows the same, from storage alone.
  for (const tab of tabs) {
    const refused = tab.store.queue.thatAre('refused').map(({ key }) => key);
    const cached = !tab.store.storageProblem;
    tab.kill();
    const reopened = await tab.device.open(tab.store.project!.projectId!);
    expect(reopened.store.queue.thatAre('refused').map(({ key }) => key)).toEqual(refused);
    if (cached) await expectServerRows(reopened);
    reopened.kill();
  }
}
