import type { Resource } from '@cbq/domain/models';
import { type RawBuilder, sql } from 'kysely';

import { COLUMNS } from './codec';

/** A page also ends at the row whose lines bring it to this size, since one certificate can be megabytes. */
export const PAGE_BYTES = 2_000_000;

/** The size of a row's lines, if it has any. Both databases know it without reading them. */
export const bytesOfLines = (resource: Resource): RawBuilder<number> | undefined =>
  COLUMNS[resource].json.includes('lines') ? sql`octet_length(lines)` : undefined;
