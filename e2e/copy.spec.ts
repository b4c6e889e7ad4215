import { randomUUID } from 'node:crypto';

import { boqPath, button, openApp, shown } from './support/app';
import { bringRows } from './support/bring-in';
import { expect, test } from './support/fixtures';

function earlierRows() {
  const [earth, roof] = [randomUUID(), randomUUID()];
  return [
    { id: earth, kind: 'section', short_text: 'Zemljani radovi' },
    { parent_id: earth, short_text: 'Iskop', unit: 'm³', quantity: '10', unit_price: '12.50' },
    { parent_id: earth, short_text: 'Nasip', unit: 'm³', quantity: '4', unit_price: '8' },
    { id: roof, kind: 'section', short_text: 'Krov' },
    { parent_id: roof, short_text: 'Crijep', unit: 'm²', quantity: '100', unit_price: '30' },
  ];
}

/** A bill of one priced section, and an earlier bill in another project, named Vrtić. */
async function twoProjects(admin) {
  const earlier = await admin.createBoq(earlierRows());
  await admin.ok('PATCH', `~/projects/${earlier.project_id}`, { name: 'Vrtić' });
  return { earlier, boq: await admin.createBoq([{ kind: 'section', short_text: 'Priprema' }]) };
}

async function copyFrom(page, project: string) {
  await bringRows(page, 'Copy from earlier BoQ');
  await button(page, /^Project:/).click();
  await button(page, project).click();
}

const tick = (page, name: string) => page.getByRole('checkbox', { name }).click();
const nodesOf = async (user, boq) => (await user.ok('GET', `/boqs/${boq.id}`)).nodes;
const outline = async (user, boq) =>
  (await nodesOf(user, boq)).map(
    (node) => `${node.number} ${node.short_text} ${node.quantity} ${node.unit_price}`,
  );

test('acceptance check 4: a section copied without prices has new ids and prices of 0', async ({
  page,
  server,
  admin,
}) => {
  const { earlier, boq } = await twoProjects(admin);
  await openApp(page, server, admin, boqPath(boq));
  await copyFrom(page, 'Vrtić');
  let writes = 0;
  page.on('request', (request) => (writes += Number(request.method() !== 'GET')));
  await tick(page, 'Zemljani radovi');
  await tick(page, 'Without prices');
  await button(page, 'Insert').click();

  await expect
    .poll(() => outline(admin, boq))
    .toEqual([
      '1. Priprema 0.000 0.00',
      '2. Zemljani radovi 0.000 0.00',
      '2.1. Iskop 10.000 0.00',
      '2.2. Nasip 4.000 0.00',
    ]);
  const ids = [...(await nodesOf(admin, boq)), ...earlier.nodes].map(({ id }) => id);
  expect(new Set(ids).size).toBe(9);
  expect(await nodesOf(admin, earlier)).toEqual(earlier.nodes);
  expect(writes).toBe(1);

  await button(page, 'Undo').click();
  await expect.poll(() => outline(admin, boq)).toEqual(['1. Priprema 0.000 0.00']);
});

test('items of the same project are copied offline, with prices, into a new section', async ({
  page,
  context,
  server,
  admin,
}) => {
  const earlier = await admin.createBoq(earlierRows());
  const boq = await admin.create('boqs', { project_id: earlier.project_id, title: 'Dodatni radovi' });
  await openApp(page, server, admin, boqPath(boq));
  await page.getByTestId('grand-total').waitFor();
  await context.setOffline(true);
  await copyFrom(page, 'Obiteljska kuća');
  await tick(page, 'Crijep');
  await tick(page, 'Iskop');
  await button(page, /^Insert into/).click();
  await page.getByRole('dialog', { name: 'Insert into' }).getByRole('searchbox').fill('Aneks');
  await button(page, 'Create “Aneks”').click();
  await button(page, 'Insert').click();
  await expect(page.getByTestId('grand-total')).toContainText('3,125.00');

  await context.setOffline(false);
  await expect
    .poll(() => outline(admin, boq))
    .toEqual(['1. Aneks 0.000 0.00', '1.1. Iskop 10.000 12.50', '1.2. Crijep 100.000 30.00']);
});

test('a site manager copies no prices, and only from their own projects', async ({ page, server, admin }) => {
  const { earlier, boq } = await twoProjects(admin);
  await admin.create('projects', { name: 'Tuđi projekt' });
  const site = await server.colleague(admin, 'site', [earlier.project_id, boq.project_id]);
  await openApp(page, server, site, boqPath(boq));
  await bringRows(page, 'Copy from earlier BoQ');
  await button(page, /^Project:/).click();
  await expect(button(page, 'Vrtić')).toBeVisible();
  await expect(button(page, 'Tuđi projekt')).toBeHidden();
  await button(page, 'Vrtić').click();
  await tick(page, 'Crijep');
  await expect(shown(page, 'Your role cannot copy prices.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'With prices' })).toBeHidden();
  await button(page, 'Insert').click();
  await expect
    .poll(() => outline(admin, boq))
    .toEqual(['1. Priprema 0.000 0.00', '1.1. Crijep 100.000 0.00']);
});
