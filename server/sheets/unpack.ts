import { LIMITS, MEGABYTE } from '@cbq/domain/limits';
import { Refusal } from '@cbq/domain/refusal';
import * as XLSX from '@e965/xlsx';
import { type Unzipped, unzipSync } from 'fflate';

const UNUSED =
  /(?:^|\/)(?:media|drawings|externalLinks|printerSettings|embeddings|pivotCache|Pictures)\/|calcChain/;
const UNCALCULATED = /<\/f>(?:<\/c>|<v><\/v>|<v ?\/>)/;
/** Most cells of a bill hold only a border or a font, and parsing them takes much of the time. */
const BLANK_CELL = /<c r="[A-Z]+\d+" s="\d+"\/>/g;
/** A cell without an address follows the one before it, which must then stay. */
const UNPLACED_CELL = /<c(?:[>/]| (?!r=))/;

function unzip(bytes: Uint8Array): Unzipped {
  const max = LIMITS.unpackedSpreadsheetBytes;
  try {
    let size = 0;
    unzipSync(bytes, { filter: ({ originalSize }) => (size += originalSize) < 0 });
    if (size > max) throw new Refusal('spreadsheet_unpacks_too_large', { max: max / MEGABYTE });
    return unzipSync(bytes, { filter: ({ name }) => !UNUSED.test(name) });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('spreadsheet_damaged');
  }
}

// The step of `read` that follows its own unzipping. The package exports it without a type.
const { parse_zip } = XLSX as unknown as {
  parse_zip: (parts: unknown, options: XLSX.ParsingOptions) => XLSX.WorkBook;
};

/**
 * Reads a zipped workbook without its pictures or links. Each part is unpacked into the size that it declares, so
 * the limit holds even for a file that lies about it.
 */
export function readZipped(bytes: Uint8Array, options: XLSX.ParsingOptions): XLSX.WorkBook {
  const parts = XLSX.CFB.utils.cfb_new();
  let hasUncalculated = false;
  for (const [name, { buffer, byteOffset, length }] of Object.entries(unzip(bytes))) {
    let part = Buffer.from(buffer, byteOffset, length);
    if (name.endsWith('.xml')) {
      const text = part.toString('latin1');
      hasUncalculated ||= UNCALCULATED.test(text);
      if (!UNPLACED_CELL.test(text)) part = Buffer.from(text.replace(BLANK_CELL, ''), 'latin1');
    }
    XLSX.CFB.utils.cfb_add(parts, name, part, { unsafe: true });
  }
  // Reading formulas is slow, and needed only to name those that were saved without a result.
  return parse_zip(parts, { ...options, cellFormula: hasUncalculated, sheetStubs: hasUncalculated });
}
