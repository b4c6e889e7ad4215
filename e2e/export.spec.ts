import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as XLSX from '@e965/xlsx';
import type { Page } from '@playwright/test';

import { boqPath, button, DESK, openApp, PHONE, shown, textbox } from './support/app';
import { expect, test } from './support/fixtures';

const rows = (id = randomUUID()) => [
  { id, kind: 'section', short_text: 'Zemljani radovi' },
  { parent_id: id, short_text: 'Iskop temelja', unit: 'm³', quantity: '15.4', unit_price: '12.35' },
  { parent_id: id, short_text: 'Odvoz zemlje', unit: 'm³', quantity: '10', unit_price: '4.5' },
];

async function openExport(page: Page) {
  await button(page, 'More actions').first().click();
  await button(page, 'Export').click();
  await expect(shown(page, 'Export to Excel')).toBeVisible();
}

/** A browser downloads what a phone shares. */
async function download(page: Page) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
  const sheet = XLSX.read(readFileSync(await file.path())).Sheets['Bill of quantities'];
  const cells = XLSX.utils.sheet_to_json<unknown[]>(sheet, { header: 1, defval: '', range: 'A6:F11' });
  return {
    name: file.suggestedFilename(),
    lines: cells.map((row) => row.join('|')).filter((line) => /\w/.test(line)),
  };
}

test('acceptance check 11: the export has the same numbers, quantities and totals', async ({
  page,
  server,
  admin,
}) => {
  await page.setViewportSize(DESK);
  await openApp(page, server, admin, boqPath(await admin.createBoq(rows())));
  await button(page, /^Unit price 1\.2\./).click();
  await textbox(page, 'Unit price 1.2.').fill('5');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('grand-total')).toContainText('240.19');

  await openExport(page);
  expect(await download(page)).toEqual({
    name: 'Obiteljska kuća - Troškovnik.xlsx',
    lines: [
      '1.|Zemljani radovi||||',
      '1.1.|Iskop temelja|m³|15.4|12.35|190.19',
      '1.2.|Odvoz zemlje|m³|10|5|50',
      '|Total 1. Zemljani radovi||||240.19',
      '|Grand total without VAT||||240.19',
    ],
  });
  await expect(shown(page, 'Export to Excel')).toBeHidden();
});

test('an export needs a connection, and may leave the prices out', async ({ page, server, admin }) => {
  await page.setViewportSize(PHONE);
  await openApp(page, server, admin, boqPath(await admin.createBoq(rows())));
  await expect(page.getByTestId('grand-total')).toContainText('235.19');
  await openExport(page);
  await page.getByRole('checkbox', { name: 'With prices' }).click();

  await page.context().setOffline(true);
  await button(page, 'Export').click();
  await expect(shown(page, 'Connection required')).toBeVisible();

  await page.context().setOffline(false);
  const { name, lines } = await download(page);
  expect([name, lines[1]]).toEqual([
    'Obiteljska kuća - Troškovnik (no prices).xlsx',
    '1.1.|Iskop temelja|m³|15.4||0',
  ]);
});
