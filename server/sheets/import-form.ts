import { LIMITS } from '@cbq/domain/limits';
import * as field from '@cbq/domain/models/fields';
import { Refusal } from '@cbq/domain/refusal';
import { ENCODINGS, type ImportTarget, sheetMapping } from '@cbq/domain/sheets/mapping';
import { parseOrRefuse } from '@cbq/domain/validation';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { languageOf } from '../plugins/language';
import { readMultipart } from '../plugins/multipart';
import type { JobInput } from './reader.worker';

const form = z.object({
  sheet: z.array(z.string()).default([]),
  mapping: z.array(sheetMapping),
  recognise: z.stringbool().default(true),
  encoding: z.enum(ENCODINGS).optional(),
  parent_id: field.optionalId,
});

export const FORM_DESCRIPTION = `A multipart form. \`file\`: .xlsx, .xls, CSV or tab-separated text.
\`sheet\` (may repeat): a name, or a place from 0; without it, every item sheet.
\`mapping\`: JSON, one object or one for each sheet, such as
\`{"sheet":"List1","header_row":4,"number":["A"],"description":"B","unit":"C","quantity":"D","price":"E"}\`.
It may also have \`short_text\`, \`amount\`, \`code\`, \`category\` and \`decimal_mark\`. What it leaves out is guessed; null means none.
\`recognise=false\` makes one entry of each row. \`encoding\`, for text: ${ENCODINGS.join(', ')}.
\`parent_id\`: the section of a bill to import into.`;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('invalid_mapping').at('mapping');
  }
}

export async function readImportForm(
  request: FastifyRequest,
  target: ImportTarget,
): Promise<JobInput & { parentId: string | null }> {
  const { file, fields } = await readMultipart(request, LIMITS.spreadsheetBytes, 'spreadsheet_too_large');
  const { sheet, mapping, recognise, encoding, parent_id } = parseOrRefuse(form, {
    ...Object.fromEntries(Object.entries(fields).map(([name, values]) => [name, values.at(-1)])),
    sheet: fields.sheet,
    mapping: (fields.mapping ?? []).flatMap(parseJson),
  });
  const mappings = [...sheet.map((name) => ({ sheet: name })), ...mapping];
  const mostItems = target === 'boq' ? LIMITS.importedBoqRows : LIMITS.importedLibraryRows;
  return {
    file,
    target,
    mostItems,
    mappings,
    recognise,
    encoding,
    language: languageOf(request),
    parentId: parent_id,
  };
}
