import type { Resource, Row } from '@cbq/domain/models';
import type { Kysely } from 'kysely';

type TableName<R extends string> = R extends `${infer Head}-${infer Tail}` ? `${Head}_${Tail}` : R;

/** Both databases hold flags as integers and lists as JSON text, so one set of queries serves them. */
type Column<V> = V extends boolean ? number : V extends object ? string : V;

/** `deleted` is 0 for a live row, else the revision at which its deleting write began. */
type Stored<R extends Resource> = { [K in keyof Row<R>]: Column<Row<R>[K]> } & { deleted: number };

type EntityTables = { [R in Resource as TableName<R>]: Stored<R> };

export interface Tables extends EntityTables {
  users: { id: string; email: string };
  sign_in_codes: { id: string; email: string; code_hash: string; attempts: number; created_at: string };
  sessions: { token_hash: string; user_id: string; expires_at: string };
  change_counters: { company_id: string; rev: number; epoch: string };
  write_receipts: {
    user_id: string;
    key: string;
    fingerprint: string;
    status: number;
    answer: string;
    created_at: string;
  };
}

export type Database = Kysely<Tables>;

export type StoredRow = Record<string, string | number | null>;

/** The database without its table types, for code that serves every resource. */
export const anyTable = (db: Database): Kysely<Record<string, StoredRow>> =>
  db as unknown as Kysely<Record<string, StoredRow>>;

export const tableOf = (resource: Resource): string => resource.replaceAll('-', '_');
