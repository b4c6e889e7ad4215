import { readdirSync } from 'node:fs';

import { expect, test } from 'vitest';

import { filesFolder } from '../data-folder';
import { startTestServer } from '../test/test-server';
import { documentForm } from './test/form';

const server = await startTestServer();
const admin = await server.founder();
const stored = () => readdirSync(filesFolder(server.app.settings.DATA_DIR));
const upload = (tags = {}, file = {}, user = admin) =>
  user.call('POST', '/documents', documentForm({ company_id: admin.company, ...tags }, file));

test("a file comes back as it went, and is stored under its id and in its item's project", async () => {
  const boq = await admin.createBoq([{ short_text: 'Iskop' }]);
  const content = Buffer.from([0, 255, 128, 10]);
  const { body } = await upload({ node_id: boq.nodes[0].id }, { name: 'Tlocrt žbuke.pdf', content });
  expect(body).toMatchObject({
    name: 'Tlocrt žbuke.pdf',
    mime: 'application/pdf',
    size: 4,
    boq_id: boq.id,
    project_id: boq.project_id,
  });
  expect(stored()).toContain(body.id);

  const file = await admin.call('GET', body.file_path);
  expect(file.body).toEqual(content);
  expect(file.headers.get('content-type')).toBe('application/pdf');
  expect(file.headers.get('content-disposition')).toContain("filename*=UTF-8''Tlocrt%20%C5%BEbuke.pdf");
});

test.each(['text/html', 'image/svg+xml', 'application/xhtml+xml', 'text/javascript'])(
  '%s never runs as a page',
  async (type) => {
    const { body } = await upload({ name: '../a"\r\nb.html' }, { type, content: '<script>1</script>' });
    expect(Object.fromEntries((await admin.call('GET', body.file_path)).headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment; filename="-a- b.html"/),
      'x-content-type-options': 'nosniff',
    });
  },
);

test('a refused upload names its cause and stores nothing, and a retry stores once', async () => {
  const theirs = await (await server.founder()).createBoq();
  const before = stored().length;
  const answers = [
    await upload({}, { content: '' }),
    await upload({}, { content: Buffer.alloc(25 * 2 ** 20 + 1) }),
    await upload({ boq_id: theirs.id }),
    await upload({ partner_id: 'x' }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([422, 413, 404, 422]);
  expect(answers[1].body.message).toBe('The file is larger than 25 MB.');

  const send = () =>
    admin.call('POST', '/documents', documentForm({ company_id: admin.company }), {
      'idempotency-key': 'once',
    });
  expect((await send()).body).toEqual((await send()).body);
  expect(stored()).toHaveLength(before + 1);
  expect(readdirSync(server.app.settings.DATA_DIR).filter((name) => name.startsWith('incoming'))).toEqual([]);
});

test("tagging a partner's document to a bill hides it from those outside the project", async () => {
  const [boq, outsider] = [await admin.createBoq(), await server.colleague(admin, 'accountant')];
  const { body } = await upload(
    { partner_id: (await admin.create('partners', { name: 'Beton' })).id },
    {},
    outsider,
  );
  expect((await outsider.call('GET', body.file_path)).status).toBe(200);
  const { cursor } = await outsider.ok('GET', '~/changes');
  await admin.ok('PATCH', `~/documents/${body.id}`, { boq_id: boq.id });
  expect((await outsider.call('GET', body.file_path)).status).toBe(404);
  expect((await outsider.ok('GET', `~/changes?since=${cursor}`)).deleted.documents).toEqual([body.id]);
});

test('a document outlives its bill, and its file goes with it or with its project', async () => {
  const boq = await admin.createBoq();
  const [one, other] = [(await upload({ boq_id: boq.id })).body, (await upload({ boq_id: boq.id })).body];
  await admin.ok('DELETE', `~/boqs/${boq.id}`);
  expect(await admin.ok('GET', `~/documents/${one.id}`)).toMatchObject({
    boq_id: null,
    project_id: boq.project_id,
  });
  await admin.ok('DELETE', `~/documents/${one.id}`);
  expect([one, other].map(({ id }) => stored().includes(id))).toEqual([false, true]);
  await admin.ok('DELETE', `~/projects/${boq.project_id}`);
  expect(stored()).not.toContain(other.id);
});
