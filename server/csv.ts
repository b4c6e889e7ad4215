import type { Encoding } from '@cbq/domain/sheets/mapping';
import type { Options } from 'csv-parse/sync';
import { detect } from 'jschardet';

export const LENIENT: Options = {
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

// Croatian č is è in windows-1252, and a short file cannot tell them apart, so that one is only ever chosen.
const DETECTED = { detectEncodings: ['UTF-8', 'windows-1250', 'UTF-16LE', 'UTF-16BE'] };

export function decode(bytes: Uint8Array, encoding?: Encoding): string {
  const name = encoding ?? detect(bytes, DETECTED).encoding?.replace(/-sig$|-(?=[lb]e$)/i, '');
  return new TextDecoder(name).decode(bytes);
}
