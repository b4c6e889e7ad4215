import type { AnyRow, Resource, Row } from '@cbq/domain/models';
import * as field from '@cbq/domain/models/fields';
import type { Conflict, RowWrite } from '@cbq/domain/sync';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Database } from './db/tables';
import type { CompanyWriter } from './db/writer';
import type { Mailer } from './plugins/mailer';
import type { Settings } from './settings';

declare module 'fastify' {
  interface FastifyInstance {
    db: Database;
    settings: Settings;
    mailer: Mailer;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A resource's rules that need the database. They run inside the write, and refuse by throwing. */
export interface Guards<T> {
  /**
   * May set the row's owned fields. With this or `afterSave`, rows are stored one by one, so each sees the last.
   * `sent` has the caller's values without defaults.
   */
  beforeSave?: (writer: CompanyWriter, row: T, before: T | undefined, sent?: object) => Promise<void>;
  afterSave?: (writer: CompanyWriter, row: T, before: T | undefined) => Promise<void>;
  /** As `beforeSave`, for a whole run in few queries. `stored` has the rows that it replaces, by id. */
  beforeSaveAll?: (writer: CompanyWriter, rows: T[], stored: ReadonlyMap<string, T>) => Promise<void>;
  /** Runs once, when the whole run is stored, and returns the conflicts that it found. */
  afterSaveAll?: (writer: CompanyWriter, rows: T[], stored: ReadonlyMap<string, T>) => Promise<Conflict[]>;
  /** Not run for rows that go because their owner does. */
  beforeDelete?: (writer: CompanyWriter, rows: T[]) => Promise<void>;
  /** Run for every deleted row, whatever it went with. */
  afterDelete?: (writer: CompanyWriter, ids: string[]) => void;
}

export interface Saved {
  rows: AnyRow[];
  conflicts: Conflict[];
}

export type RowWriter = (writer: CompanyWriter, write: RowWrite) => Promise<Saved>;

export interface Feature {
  routes?: (api: Api) => void;
  guards?: { [R in Resource]?: Guards<Row<R>> };
  /** Does a resource's REST writes in place of `resources/`. */
  rowWriters?: { [R in Resource]?: RowWriter };
}

export const idParams = z.object({ id: field.id });
export const companyParams = z.object({ company: field.id });
