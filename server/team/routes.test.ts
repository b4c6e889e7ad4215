import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { VALID_OIB } from '../test/api-user';
import { startTestServer } from '../test/test-server';

const server = await startTestServer({ LOG_LEVEL: 'silent', TRUST_PROXY: '127.0.0.1' });

const newAddress = () => `${randomUUID()}@example.com`;
const ownRow = async (user) => (await user.list('members', `email=${user.email}`))[0];

describe('invitations', () => {
  test('a new member is mailed once, and signs in to the company', async () => {
    const admin = await server.founder();
    const email = newAddress();
    const path = `~/members/${randomUUID()}`;
    const send = () =>
      admin.call(
        'PUT',
        path,
        { email: ` ${email.toUpperCase()} `, role: 'site' },
        { 'idempotency-key': path },
      );
    await send();
    const mail = server.inbox.get(email)!.replaceAll('=\r\n', '');
    for (const part of ['Subject: Invitation to Gradnja d.o.o.', admin.email, server.url])
      expect(mail).toContain(part);

    server.inbox.delete(email);
    await send();
    await admin.ok('PATCH', path, { role: 'accountant' });
    expect(server.inbox.has(email)).toBe(false);
    expect((await server.signIn(email)).company).toBe(admin.company);
  });

  test("the mail is in the admin's language, and a company's name adds no header", async () => {
    const admin = await server.founder({ name: 'Zid\r\nBcc: other@example.com' });
    const email = newAddress();
    await admin.call(
      'PUT',
      `~/members/${randomUUID()}`,
      { email, role: 'site' },
      { 'accept-language': 'hr' },
    );
    const [headers] = server.inbox.get(email)!.split('\r\n\r\n');
    expect(headers).toContain('Subject: Poziv u tvrtku Zid');
    expect(headers).not.toMatch(/^Bcc:/m);
  });

  test('an invitation from a replayed queue names the server as the admin reached it', async () => {
    const admin = await server.founder();
    const email = newAddress();
    const writes = [
      { method: 'put', resource: 'members', id: randomUUID(), values: { email, role: 'site' } },
    ];
    const path = `/companies/${admin.company}/writes`;
    const calls = [{ method: 'POST', path, key: email, body: JSON.stringify({ writes }) }];
    await admin.call('POST', '/replay', { calls }, { 'x-forwarded-proto': 'https' });
    expect(server.inbox.get(email)).toContain(server.url.replace('http:', 'https:'));
  });

  test('a batch that is refused mails nobody', async () => {
    const admin = await server.founder();
    const email = newAddress();
    const write = () => ({
      method: 'put',
      resource: 'members',
      id: randomUUID(),
      values: { email, role: 'site' },
    });
    expect((await admin.call('POST', '~/writes', { writes: [write(), write()] })).body.code).toBe(
      'already_member',
    );
    expect(server.inbox.has(email)).toBe(false);
  });

  test('a mail that bounces keeps the member, is marked, and can be sent again', async () => {
    const admin = await server.founder();
    const email = newAddress();
    server.bouncing.add(email);
    const { id } = await admin.create('members', { email, role: 'site' });
    expect((await admin.ok('GET', `~/members/${id}`)).invitation_failed).toBe(true);
    expect((await admin.call('POST', `/members/${id}/invite`)).body.code).toBe('mail_failed');

    server.bouncing.delete(email);
    expect((await admin.ok('POST', `/members/${id}/invite`)).invitation_failed).toBe(false);
    expect(server.inbox.get(email)).toContain('Invitation to');
  });
});

describe('members', () => {
  test('the last admin stays, and an address joins once', async () => {
    const admin = await server.founder();
    const { id } = await ownRow(admin);
    expect((await admin.call('PATCH', `~/members/${id}`, { role: 'site' })).body.code).toBe('last_admin');
    expect((await admin.call('DELETE', `~/members/${id}`)).body.code).toBe('last_admin');
    await expect(admin.create('members', { email: admin.email, role: 'site' })).rejects.toThrow(
      'already_member',
    );

    await server.colleague(admin, 'admin');
    await admin.ok('DELETE', `~/members/${id}`);
    expect((await admin.call('GET', '~/projects')).status).toBe(404);
  });

  test('two admins who remove each other at once leave one', async () => {
    const first = await server.founder();
    const second = await server.colleague(first, 'admin');
    const [a, b] = [await ownRow(first), await ownRow(second)];
    const answers = await Promise.all([
      first.call('DELETE', `~/members/${b.id}`),
      second.call('DELETE', `~/members/${a.id}`),
    ]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test('a change of projects or role, and a removal, hold from the next call', async () => {
    const admin = await server.founder();
    const boq = await admin.createBoq();
    const user = await server.colleague(admin, 'estimator', [boq.project_id]);
    const path = `~/members/${(await ownRow(user)).id}`;
    const read = async () => (await user.call('GET', `/boqs/${boq.id}`)).status;
    expect(await read()).toBe(200);
    await admin.ok('PATCH', path, { project_ids: [] });
    expect(await read()).toBe(404);
    await admin.ok('PATCH', path, { project_ids: [boq.project_id], role: 'warehouse' });
    expect(await read()).toBe(403);
    await admin.ok('DELETE', path);
    expect(await read()).toBe(404);
    expect((await user.ok('GET', '/auth/me')).memberships).toEqual([]);
  });

  test("a member is added only to the company's projects, and outlives their deletion", async () => {
    const [admin, stranger] = [await server.founder(), await server.founder()];
    const foreign = await stranger.create('projects', { name: 'Tuđi' });
    await expect(server.colleague(admin, 'site', [foreign.id])).rejects.toThrow('unknown_reference');

    const project = await admin.create('projects', { name: 'Naš' });
    const { id } = await ownRow(await server.colleague(admin, 'site', [project.id]));
    await admin.ok('DELETE', `~/projects/${project.id}`);
    expect((await admin.ok('PATCH', `~/members/${id}`, { name: 'Ana' })).name).toBe('Ana');
  });

  test.each(['estimator', 'site', 'accountant', 'warehouse'])(
    'the %s sets their own name and OIB, and nothing else',
    async (role) => {
      const admin = await server.founder();
      const project = await admin.create('projects', { name: 'Dvorana' });
      const user = await server.colleague(admin, role);
      const before = await ownRow(user);
      const path = `~/members/${before.id}`;
      await user.ok('PATCH', path, { name: 'Ana Horvat', oib: VALID_OIB, user_id: randomUUID() });

      for (const values of [{ role: 'admin' }, { project_ids: [project.id] }]) {
        expect((await user.call('PATCH', path, values)).status).toBe(403);
        expect((await user.call('PUT', path, { ...before, ...values })).status).toBe(403);
      }
      expect((await user.call('PATCH', path, { email: newAddress() })).body.code).toBe('fixed_field');
      expect((await user.call('DELETE', path)).status).toBe(403);
      expect((await user.call('POST', `/members/${before.id}/invite`)).status).toBe(403);
      expect(await ownRow(user)).toEqual({
        ...before,
        name: 'Ana Horvat',
        oib: VALID_OIB,
        rev: expect.any(Number),
      });
    },
  );
});

describe('lists', () => {
  test('a unit has a free name and a code that e-invoices accept', async () => {
    const admin = await server.founder();
    await expect(admin.create('units', { name: 'vreća', code: 'm3' })).rejects.toThrow('Choose one of: H87');
    await expect(admin.create('units', { name: 'KOM', code: 'H87' })).rejects.toThrow('name_taken');
    expect(await admin.create('units', { name: 'vreća', code: 'XBG' })).toMatchObject({ code: 'XBG' });
  });

  test('a series has a free name of letters and digits, and the last one stays', async () => {
    const admin = await server.founder();
    const [first] = await admin.list('invoice-series');
    expect((await admin.call('DELETE', `~/invoice-series/${first.id}`)).body.code).toBe('last_series');
    await expect(admin.create('invoice-series', { name: 'ZG-1' })).rejects.toThrow(
      'only digits and the letters',
    );
    await admin.create('invoice-series', { name: 'ZG1' });
    await expect(admin.create('invoice-series', { name: 'zg1' })).rejects.toThrow('name_taken');
    await admin.ok('DELETE', `~/invoice-series/${first.id}`);
  });

  test('drafts follow a renamed series, and leave a deleted one', async () => {
    const admin = await server.founder();
    const [first] = await admin.list('invoice-series');
    const draft = await admin.create('invoices', {});
    await admin.ok('PATCH', `~/invoice-series/${first.id}`, { name: 'ST' });
    expect((await admin.ok('GET', `~/invoices/${draft.id}`)).series).toBe('ST');
    await admin.create('invoice-series', { name: 'ZG' });
    await admin.ok('DELETE', `~/invoice-series/${first.id}`);
    expect((await admin.ok('GET', `~/invoices/${draft.id}`)).series).toBe('ZG');
  });
});

test("a partner's only use, as a bidder or a buyer, blocks its deletion", async () => {
  const admin = await server.founder();
  const tender = await admin.create('tenders', { boq_id: (await admin.createBoq()).id, title: 'Krov' });
  const bidder = await admin.create('partners', { name: 'Ponuditelj' });
  const buyer = await admin.create('partners', { name: 'Kupac' });
  await admin.create('tender-bidders', { tender_id: tender.id, partner_id: bidder.id });
  await admin.create('invoices', { buyer_id: buyer.id });
  for (const { id } of [bidder, buyer])
    expect((await admin.call('DELETE', `~/partners/${id}`)).body.code).toBe('in_use');
});
