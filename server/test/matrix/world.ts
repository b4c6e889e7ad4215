import { ApiUser, type People } from '../api-user';
import { RESOURCE_ACCESS } from './resources';
import { IN_PROJECTS, STAFF, type World } from './types';

export interface Caller {
  name: string;
  user: ApiUser;
  standing: 'member' | 'outside the project' | 'stranger' | 'signed out';
  role?: string;
}

/** Stores the resource's sample as the admin. `values` is a body that any of its writers may send. */
export async function sampleRow(world: World, resource: string, overrides: object = {}) {
  const { sample, store, secret } = RESOURCE_ACCESS[resource];
  const values = { ...(await sample(world)), ...overrides };
  const whole = { ...secret?.values, ...values };
  const row = await (store ? store(world, whole) : world.admin.create(resource, whole));
  return { row, values, id: row.id as string, rev: row.rev as number };
}

export async function buildWorld(server: People): Promise<{ world: World; callers: Caller[] }> {
  const admin = await server.founder();
  const project = await admin.create('projects', { name: 'Obiteljska kuća' });
  const callers: Caller[] = [{ name: 'admin', user: admin, standing: 'member', role: 'admin' }];
  const memberIdOf = async ({ email }: ApiUser) => (await admin.list('members', `email=${email}`))[0].id;

  const staffIds: string[] = [];
  for (const role of STAFF) {
    const user = await server.colleague(admin, role, [project.id]);
    staffIds.push(await memberIdOf(user));
    callers.push({ name: role, user, standing: 'member', role });
  }
  // These have a project of their own, which must give them nothing in ours.
  const elsewhere = await admin.create('projects', { name: 'Cesta' });
  for (const role of IN_PROJECTS) {
    const user = await server.colleague(admin, role, [elsewhere.id]);
    callers.push({ name: `${role} outside the project`, user, standing: 'outside the project', role });
  }
  const removed = await server.colleague(admin, 'admin');
  await admin.ok('DELETE', `~/members/${await memberIdOf(removed)}`);
  callers.push(
    { name: 'removed admin', user: removed, standing: 'stranger' },
    { name: "another company's admin", user: await server.founder(), standing: 'stranger' },
    { name: 'signed out', user: new ApiUser(server.url), standing: 'signed out' },
  );

  const world: World = {
    admin,
    company: admin.company,
    project: project.id,
    make: async (resource, overrides) => (await sampleRow(world, resource, overrides)).row,
    id: async (resource, overrides) => (await sampleRow(world, resource, overrides)).id,
    async join(projectId) {
      const values = { project_ids: [project.id, projectId] };
      await admin.ok('POST', '~/writes', {
        writes: staffIds.map((id) => ({ method: 'patch', resource: 'members', id, values })),
      });
    },
    async mailedCode() {
      const user = new ApiUser(server.url);
      await user.ok('POST', '/auth/email', { email: user.email });
      return { email: user.email, code: await server.codeFor(user.email) };
    },
  };
  return { world, callers };
}
