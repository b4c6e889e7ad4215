import { readFileSync } from 'node:fs';

import type { KpdCode } from '@cbq/domain/invoices/kpd';
import { parse } from 'csv-parse/sync';

import { decode, LENIENT } from '../csv';

const CODE = /^\d\d\.\d\d\.\d\d$/;
/** The official list also has headings (`F`, `41`, `41.00.1`), column names and a credit. */
const NOT_A_CODE = /^(\D.*|\d\d?([.,]\d\d?(\.\d)?)?)?$/s;
/** Names hold both commas and semicolons, so the separator is whichever follows a code or a column's name. */
const SEPARATOR = /(?:\d\d\.\d\d\.\d\d|name_hr|name_en)"? *([,;\t])/i;
const COLUMNS = ['code', 'name_hr', 'name_en'];

/** Where each column is. Without a row that names them, they are in their usual order. */
function columnsOf(rows: string[][]): number[] {
  for (const cells of rows) {
    const found = COLUMNS.map((name) => cells.findIndex((cell) => cell.trim().toLowerCase() === name));
    const [hasCode, ...hasNames] = found.map((at) => at >= 0);
    if (hasCode && hasNames.includes(true)) return found;
  }
  return [...COLUMNS.keys()];
}

function codesIn(text: string): KpdCode[] {
  const rows = parse(text, { ...LENIENT, delimiter: SEPARATOR.exec(text)?.[1] ?? ',' });
  const columns = columnsOf(rows);
  const codes = rows.flatMap((cells, at) => {
    const [code = '', name_hr = '', name_en = ''] = columns.map((column) => cells[column]?.trim());
    if (CODE.test(code)) return { code, name_hr: name_hr || name_en, name_en: name_en || name_hr };
    if (NOT_A_CODE.test(code)) return [];
    throw new Error(
      `row ${at + 1} has "${code}", not a code such as 43.99.20. A spreadsheet turns codes into dates unless their column is text.`,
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
