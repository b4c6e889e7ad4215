import { randomUUID } from 'node:crypto';

import { RESOURCE_ACCESS } from './resources';
import { ROUTE_ACCESS } from './routes';
import type { ResourceAccess, RouteAccess, World } from './types';
import { sampleRow } from './world';

export interface Case extends RouteAccess {
  /** The method and path, as Fastify has them. */
  route: string;
  name: string;
}

const BATCH = 'POST /companies/:company/writes';
const FEED = 'GET /companies/:company/changes';

function resourceCases(resource: string, access: ResourceAccess): Case[] {
  const { read, write, inProject, sample } = access;
  const collection = `/companies/:company/${resource}`;
  const stored = (world: World) => sampleRow(world, resource);
  const entry = (route: string, about: string, rest: RouteAccess): Case => ({
    route,
    name: `${route} (${about})`,
    inProject,
    ...rest,
  });

  const writes = [
    {
      about: 'create',
      method: 'put',
      allowed: access.create ?? write,
      // Nobody is outside a project that does not exist yet.
      inProject: resource === 'projects' ? undefined : inProject,
      target: async (world: World) => ({ id: randomUUID(), values: await sample(world) }),
    },
    { about: 'replace', method: 'put', allowed: write, inProject, target: stored },
    { about: 'change', method: 'patch', allowed: write, inProject, target: stored },
    {
      about: 'delete',
      method: 'delete',
      allowed: access.delete ?? write,
      inProject,
      target: async (world: World) => ({ id: (await stored(world)).id, values: undefined }),
    },
  ];

  return [
    entry(`GET ${collection}`, 'list', {
      allowed: read,
      prepare: async (world) => {
        const { id } = await stored(world);
        return { query: `id=${id}`, shows: id };
      },
    }),
    entry(`GET ${collection}/:id`, 'read', {
      allowed: read,
      prepare: async (world) => ({ params: { id: (await stored(world)).id } }),
    }),
    entry(FEED, resource, {
      allowed: read,
      async prepare(world) {
        const { id, rev } = await stored(world);
        const companyScope = await world.admin.ok('GET', `~/changes?since=${rev - 1}`);
        const project = resource in companyScope.changes ? '' : world.project;
        return { query: `since=${rev - 1}&project_id=${project}`, shows: `"id":"${id}"` };
      },
    }),
    ...writes.flatMap(({ about, method, target, ...who }) => [
      entry(`${method.toUpperCase()} ${collection}/:id`, about, {
        ...who,
        async prepare(world) {
          const { id, values } = await target(world);
          return { params: { id }, body: values, isNew: about === 'create' };
        },
      }),
      entry(BATCH, `${about} ${resource}`, {
        ...who,
        async prepare(world) {
          const { id, values } = await target(world);
          return { body: { writes: [{ method, resource, id, values }] } };
        },
      }),
    ]),
  ];
}

export const CASES: Case[] = [
  ...Object.entries(RESOURCE_ACCESS).flatMap(([resource, access]) => resourceCases(resource, access)),
  ...Object.entries(ROUTE_ACCESS).flatMap(([route, entries]) =>
    [entries].flat().map((access, at) => ({ route, name: `${route} (entry ${at + 1})`, ...access })),
  ),
];
