import { type AnyRow, entityOf, type Resource, RESOURCES } from '@cbq/domain/models';
import { z } from 'zod';

import type { StoredRow } from './tables';

interface Columns {
  all: string[];
  flags: string[];
  json: string[];
}

function typeOf(schema: z.core.SomeType): string {
  const wrapped = schema instanceof z.ZodDefault || schema instanceof z.ZodNullable;
  return wrapped ? typeOf(schema.unwrap()) : schema._zod.def.type;
}

function readColumns(resource: Resource): Columns {
  const { shape } = entityOf(resource).row;
  const all = Object.keys(shape);
  const ofType = (...types: string[]): string[] => all.filter((name) => types.includes(typeOf(shape[name])));
  return { all, flags: ofType('boolean'), json: ofType('array', 'object', 'record') };
}

export const COLUMNS = Object.fromEntries(
  RESOURCES.map((resource) => [resource, readColumns(resource)]),
) as Record<Resource, Columns>;

export function encodeValue(value: unknown): string | number | null {
  // PostgreSQL refuses NUL, and SQLite would keep half of an emoji as bytes that are not UTF-8.
  if (typeof value === 'string') return value.replaceAll('\0', '').toWellFormed();
  if (typeof value === 'number') return value;
  if (typeof value === 'boolean') return Number(value);
  return value === null || value === undefined ? null : JSON.stringify(value);
}

/** Decodes in place, since a bill can be 50,000 rows. */
export function decodeRow(resource: Resource, stored: StoredRow): AnyRow {
  const row: Record<string, unknown> = stored;
  const { flags, json } = COLUMNS[resource];
  for (const name of flags) row[name] = stored[name] === 1;
  for (const name of json) row[name] = JSON.parse(String(stored[name]));
  return row as AnyRow;
}
