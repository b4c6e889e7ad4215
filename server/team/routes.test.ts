import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';

const server = await startTestServer();

test('the last admin stays, and an address joins once', async () => {
  const admin = await server.founder();
  const [{ id }] = await admin.list('members');
  expect((await admin.call('PATCH', `~/members/${id}`, { role: 'site' })).body.code).toBe('last_admin');
  expect((await admin.call('DELETE', `~/members/${id}`)).body.code).toBe('last_admin');
  await expect(admin.create('members', { email: admin.email, role: 'site' })).rejects.toThrow(
    'already_member',
  );

  await server.colleague(admin, 'admin');
  await admin.ok('DELETE', `~/members/${id}`);
  expect((await admin.call('GET', '~/projects')).status).toBe(404);
});
