import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { UNIT_CODES } from './units';

test('the e-invoice rules accept every unit code', () => {
  const rules = readFileSync(
    '../shared/einvoice/rules/en16931/EN16931-UBL-validation-preprocessed.sch',
    'utf8',
  );
  const accepted = /id="BR-CL-23".*?contains\(' (\w[^']+) '/.exec(rules)![1].split(' ');
  expect(accepted).not.toContain('m3');
  expect(accepted).toEqual(expect.arrayContaining([...UNIT_CODES]));
});
