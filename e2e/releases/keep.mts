// `npx tsx e2e/releases/keep.mts`, after a build, stores what this version leaves on a server and in a browser.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { openStage } from '../../bench/support/stage';
import { version } from '../../package.json';
import { sqliteFile } from '../../server/data-folder';
import { RESOURCE_ACCESS } from '../../server/test/matrix/resources';
import { ROUTE_ACCESS } from '../../server/test/matrix/routes';
import { buildWorld } from '../../server/test/matrix/world';
import { boqPath, button, openApp, PHONE } from '../support/app';
import { openPicker, pick } from '../support/picker';
import { storedCount } from '../support/storage';
import { contentsOf } from './contents';

const folder = join('e2e/releases', version);
const stage = await openStage();
try {
  const { world } = await buildWorld(stage.server);
  const { admin } = world;
  for (const resource of Object.keys(RESOURCE_ACCESS)) await world.make(resource);
  for (const route of ['/certificates/:id/approve', '/stock-docs/:id/post', '/invoices/:id/issue']) {
    const { params } = await [ROUTE_ACCESS[`POST ${route}`]].flat()[0].prepare(world);
    await admin.ok('POST', route.replace(':id', params.id));
  }
  await admin.create('library-items', { short_text: 'Žbukanje', unit: 'm²', default_price: '10' });
  const boq = await admin.createBoq([{ short_text: 'Iskop', quantity: '1.005', unit_price: '1' }]);

  // The device is left with the bill in its cache, one unsent insert, and one line in the basket.
  const page = await stage.newPage(PHONE);
  await openApp(page, stage.server, admin, boqPath(boq));
  while ((await storedCount(page, '/manifest')) < 2) await page.waitForTimeout(100);
  await page.context().setOffline(true);
  await openPicker(page);
  await pick(page, 'Žbukanje', '2');
  await button(page, 'Insert').click();
  await openPicker(page);
  await pick(page, 'Žbukanje', '3');
  await page.waitForTimeout(1000);
  const { origins } = await page.context().storageState({ indexedDB: true });
  const contents = await contentsOf(admin, Object.keys(RESOURCE_ACCESS));

  mkdirSync(folder);
  execFileSync('node', ['dist/server/cli.mjs', 'backup', join(folder, 'data')], {
    env: { ...process.env, ...stage.settings },
  });
  const database = new Sqlite(sqliteFile(join(folder, 'data')));
  database.exec(
    "update sessions set expires_at = '9999'; pragma journal_mode = delete; pragma page_size = 1024; vacuum",
  );
  const user = { token: admin.token, company: admin.company };
  writeFileSync(
    join(folder, 'server.json'),
    JSON.stringify({ user, boq: { id: boq.id, project_id: boq.project_id }, contents }),
  );
  writeFileSync(join(folder, 'device.json'), JSON.stringify({ ...origins[0], origin: undefined }));
} finally {
  await stage.close();
}
