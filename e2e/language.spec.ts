import { button, chip, openApp, shown } from './support/app';
import { expect, test } from './support/fixtures';

test('switching language changes texts, figures and dates at once, and is remembered', async ({
  page,
  server,
  admin,
}) => {
  const boq = await admin.createBoq([
    { short_text: 'Iskop', unit: 'm³', quantity: '100.5', unit_price: '12.30' },
  ]);
  await admin.ok('PATCH', `~/projects/${boq.project_id}`, { start: '2027-03-14' });
  await admin.create('library-items', { short_text: 'Beton', unit: 'm³', default_price: '1250.50' });
  const tab = (name: string) => page.getByRole('tab', { name }).click();
  await openApp(page, server, admin);
  let loads = 0;
  page.on('load', () => loads++);

  // These two tabs stay drawn while the language changes.
  await expect(shown(page, '14 Mar 2027')).toBeVisible();
  await tab('Library');
  await expect(shown(page, '€1,250.50')).toBeVisible();
  await tab('More');
  await chip(page, 'Hrvatski').click();
  await expect(button(page, 'Odjavi se')).toBeVisible();
  await tab('Knjižnica');
  await expect(shown(page, '1.250,50 €')).toBeVisible();
  await tab('Projekti');
  await expect(shown(page, '14. 3. 2027.')).toBeVisible();

  await button(page, /^Obiteljska kuća/).click();
  await button(page, /^Troškovnik/).click();
  await expect(shown(page, '100,50 m³ × 12,30')).toBeVisible();
  await expect(page.getByTestId('grand-total')).toContainText('1.236,15');
  expect(loads).toBe(0);

  await page.reload();
  await expect(button(page, 'Umetni iz knjižnice')).toBeVisible();
});
