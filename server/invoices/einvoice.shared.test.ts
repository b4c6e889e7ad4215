import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { BUILT_IN_KPD } from '@cbq/domain/invoices/kpd';
import { UNIT_CODES } from '@cbq/domain/units';
import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { readKpdFile } from './kpd-file';
import { exportEveryKind } from './test/cases';
import { LINE, openOffice } from './test/office';

const EINVOICE = resolve('../shared/einvoice');
const KPD_FILE = join(EINVOICE, 'kpd/kpd2025.csv');
const server = await startTestServer();

async function everyCode() {
  const { admin, issued, xmlOf } = await openOffice(server);
  for (const code of UNIT_CODES) await admin.create('units', { name: `u${code}`, code });
  const lines = BUILT_IN_KPD.map(({ code }, at) => ({
    ...LINE,
    classification_code: code,
    unit: `u${UNIT_CODES[at % UNIT_CODES.length]}`,
  }));
  return xmlOf(await issued({ lines }));
}

test('every kind of invoice passes the schema, EN 16931 and the Croatian rules', async () => {
  const files = { ...(await exportEveryKind(server)), everyCode: await everyCode() };
  const cwd = mkdtempSync(join(tmpdir(), 'cbq-einvoice-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  for (const [name, xml] of Object.entries(files)) writeFileSync(join(cwd, name), xml);

  const names = Object.keys(files);
  const { stdout, stderr } = spawnSync(join(EINVOICE, 'validate'), names, { cwd, encoding: 'utf8' });
  const clean = [...names.map((name) => `OK   ${name}`), `valid: ${names.length}, invalid: 0`];
  expect((stdout + stderr).trim().split('\n')).toEqual(clean);
});

test('the official list loads whole, and the built-in one has all its construction codes', () => {
  const official = readKpdFile(KPD_FILE).map(({ code }) => code);
  expect(official).toHaveLength(3359);
  expect(BUILT_IN_KPD.map(({ code }) => code)).toEqual(
    expect.arrayContaining(official.filter((code) => /^4[123]/.test(code))),
  );
});
