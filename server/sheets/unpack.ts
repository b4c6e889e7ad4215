import { LIMITS } from '@cbq/domain/limits';
import { Refusal } from '@cbq/domain/refusal';
import { type Unzipped, unzipSync, zipSync } from 'fflate';

const UNUSED =
  /(?:^|\/)(?:media|drawings|externalLinks|printerSettings|embeddings|pivotCache|Pictures)\/|calcChain/;
const UNCALCULATED = /<\/f>(?:<\/c>|<v><\/v>|<v ?\/>)/;

function unzip(bytes: Uint8Array): Unzipped {
  const max = LIMITS.unpackedSpreadsheetBytes;
  try {
    let size = 0;
    unzipSync(bytes, { filter: ({ originalSize }) => (size += originalSize) < 0 });
    if (size > max) throw new Refusal('spreadsheet_unpacks_too_large', { max: max / 2 ** 20 });
    return unzipSync(bytes, { filter: ({ name }) => !UNUSED.test(name) });
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('spreadsheet_damaged');
  }
}

/**
 * The workbook again, uncompressed and without pictures or links. Each part is unpacked into the size that it
 * declares, so the limit holds even for a file that lies about it.
 */
export function withSheetsOnly(bytes: Uint8Array): { zip: Buffer; hasUncalculated: boolean } {
  const { buffer, byteOffset, length } = zipSync(unzip(bytes), { level: 0 });
  const zip = Buffer.from(buffer, byteOffset, length);
  // Reading formulas is slow, and needed only to name those that were saved without a result.
  return { zip, hasUncalculated: UNCALCULATED.test(zip.toString('latin1')) };
}
