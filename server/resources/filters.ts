import { entityOf, type Resource } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import { z } from 'zod';

import { COLUMNS, encodeValue } from '../db/codec';
import type { CompanyReader, RowQuery } from '../db/reader';

const flag = z.stringbool();
/** PostgreSQL fails on a number that its integer column could not hold. */
const wholeNumber = z.coerce.number().pipe(z.int32());

/** What a query's text may stand for. The field's own schema chooses. */
function readingsOf(resource: Resource, field: string, text: string): unknown[] {
  const { flags, json } = COLUMNS[resource];
  if (json.includes(field)) return [[text]];
  if (flags.includes(field)) return [flag.safeParse(text).data];
  return text === '' ? [null, text] : [text, wholeNumber.safeParse(text).data];
}

function valueOf(resource: Resource, field: string, text: string): unknown {
  for (const reading of readingsOf(resource, field, text)) {
    const parsed = entityOf(resource).row.shape[field].safeParse(reading);
    if (reading !== undefined && parsed.success) return parsed.data;
  }
  throw new Refusal('invalid_value').at(field);
}

/** The live rows that `?field=value` asks for. A list, such as a partner's `kind`, need only hold the value. */
export function filtered(
  reader: CompanyReader,
  resource: Resource,
  filters: Record<string, string | undefined>,
): RowQuery {
  const hidden = entityOf(resource).hidden?.[reader.actor.role] ?? {};
  const filterable = COLUMNS[resource].all.filter((name) => !(name in hidden));
  let query = reader.matching(resource);
  for (const [field, text = ''] of Object.entries(filters)) {
    if (!filterable.includes(field))
      throw new Refusal('not_one_of', { values: filterable.join(', ') }).at(field);
    const value = valueOf(resource, field, text);
    query = Array.isArray(value)
      ? query.where(field, 'like', `%${JSON.stringify(value[0])}%`)
      : query.where(field, value === null ? 'is' : '=', encodeValue(value));
  }
  return query;
}
