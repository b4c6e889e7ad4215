import { subscribe } from 'node:diagnostics_channel';

import { expect, test } from 'vitest';

import type { Answer } from '../api-user';
import { startTestServer } from '../test-server';
import { type Case, CASES } from './cases';
import { RESOURCE_ACCESS } from './resources';
import type { Call } from './types';
import { buildWorld, type Caller } from './world';

// Fastify's own table, because a route can hide from the OpenAPI document. HEAD runs the GET handler.
const served = new Set<string>();
subscribe('fastify.initialization', ({ fastify }: any) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const verb of [method].flat())
      if (verb !== 'HEAD' && url.startsWith('/api/')) served.add(`${verb} ${url.slice('/api'.length)}`);
  }),
);
const server = await startTestServer();
const { world, callers } = await buildWorld(server);

test('every route has an entry, and every entry a route', () => {
  const covered = new Set(CASES.map(({ route }) => route));
  expect(
    [...served].filter((route) => !covered.has(route)),
    `These routes have no entry in the access matrix. For a new resource, add who reads and writes it, and a valid
sample, to server/test/matrix/resources.ts. For any other route, add a line to server/test/matrix/routes.ts, such as
  'POST /things/:id/close': { allowed: ['estimator'], inProject, prepare: on('things') },
Take the roles from the table in docs/team.md, not from the route's code`,
  ).toEqual([]);
  expect(
    [...covered].filter((route) => !served.has(route)),
    'These entries have no route',
  ).toEqual([]);
});

/** The statuses that may refuse this caller, or nothing if the call must succeed. */
function refusalsFor({ allowed, inProject }: Case, { standing, role }: Caller): number[] | undefined {
  if (allowed === 'public') return undefined;
  if (standing === 'signed out') return [401];
  if (allowed === 'signed in') return undefined;
  if (standing === 'stranger') return [404];
  const has = (roles: readonly string[] = []) => roles.includes(role!);
  if (allowed === 'nobody' || !(role === 'admin' || has(allowed))) return [403, 404];
  return standing === 'outside the project' && has(inProject) ? [404] : undefined;
}

async function send(route: string, call: Call, { user, standing }: Caller, company = world.company) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => ({ company, ...call.params })[name]);
  // Signing out would end the session that the other cases use.
  const sender =
    route.endsWith('sign-out') && standing !== 'signed out' ? await server.signIn(user.email) : user;
  return sender.call(method, `${path}?${call.query ?? ''}`, call.body);
}

function secretsIn(text: string, { role }: Caller): string[] {
  return Object.values(RESOURCE_ACCESS)
    .flatMap(({ secret }) => (secret && secret.from === role ? Object.values(secret.values) : []))
    .filter((value) => text.includes(`"${value}"`));
}

/** What is wrong with the answer, in words. */
function faultsOf({ status, body }: Answer, call: Call, caller: Caller, refusals?: number[]): string[] {
  const text = Buffer.isBuffer(body) ? '' : JSON.stringify(body);
  const succeeded = status < 300 && (!call.shows || text.includes(call.shows));
  const filteredOut = status === 200 && !succeeded && caller.role !== undefined;
  const right = refusals ? refusals.includes(status) || filteredOut : succeeded;
  return [
    ...(right
      ? []
      : [`expected ${refusals?.join(' or ') ?? 'success'}, got ${status} ${text.slice(0, 200)}`]),
    ...secretsIn(text, caller).map((secret) => `was shown ${secret}`),
  ].map((fault) => `${caller.name}: ${fault}`);
}

const lastChange = async () => (await world.admin.ok('GET', `~/changes?since=${2 ** 31 - 1}`)).head;

test.each(CASES.map((entry) => [entry.name, entry] as const))('%s', async (_name, entry) => {
  const { route, prepare = () => ({}) } = entry;
  const faults: string[] = [];
  let call: Call = await prepare(world);

  // Those refused send the very call that then succeeds, so bad input cannot pass for a refusal.
  const before = await lastChange();
  const refused = callers.filter((caller) => refusalsFor(entry, caller));
  await Promise.all(
    refused.map(async (caller) => {
      faults.push(...faultsOf(await send(route, call, caller), call, caller, refusalsFor(entry, caller)));
      // Our row under the stranger's own company. What they may create there is their own business.
      if (
        caller.user.company !== world.company &&
        caller.standing === 'stranger' &&
        call.params &&
        !call.isNew
      )
        faults.push(
          ...faultsOf(await send(route, call, caller, caller.user.company), call, caller, [403, 404]),
        );
    }),
  );
  expect(await lastChange(), 'A refused call changed data').toBe(before);

  for (const [at, caller] of callers.filter((caller) => !refused.includes(caller)).entries()) {
    if (at > 0 && !route.startsWith('GET')) call = await prepare(world);
    faults.push(...faultsOf(await send(route, call, caller), call, caller));
  }
  expect(faults).toEqual([]);
});
