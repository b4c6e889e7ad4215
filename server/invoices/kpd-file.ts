import { readFileSync } from 'node:fs';

import type { KpdCode } from '@cbq/domain/invoices/kpd';
import { parse } from 'csv-parse/sync';

import { decode, LENIENT } from '../csv';

const CODE = /^\d\d\.\d\d\.\d\d$/;
/** The official list also has headings (`F`, `41`, `41.00.1`), column names and a credit. */
const NOT_A_CODE = /^(\D.*|\d\d?([.,]\d\d?(\.\d)?)?)?$/s;
/** Names hold both commas and semicolons, so the separator is whichever follows a code. */
const SEPARATOR = /\d\d\.\d\d\.\d\d"? *([,;\t])/;

function codesIn(text: string): KpdCode[] {
  const rows = parse(text, { ...LENIENT, delimiter: SEPARATOR.exec(text)?.[1] ?? ',' });
  const codes = rows.flatMap((cells, at) => {
    const [code = '', name_hr = '', name_en = ''] = cells.map((cell) => cell.trim());
    if (CODE.test(code)) return { code, name_hr: name_hr || name_en, name_en: name_en || name_hr };
    if (NOT_A_CODE.test(code)) return [];
    throw new Error(
      `row ${at + 1} starts with "${code}", not a code such as 43.99.20. A spreadsheet turns codes into dates unless their column is text.`,
    );
  });
  if (codes.length === 0) throw new Error('it has no rows of code,name_hr,name_en.');
  return [...new Map(codes.map((entry) => [entry.code, entry])).values()];
}

export function readKpdFile(path: string): KpdCode[] {
  try {
    return codesIn(decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`Bad settings. KPD_FILE: ${(error as Error).message}`);
  }
}
