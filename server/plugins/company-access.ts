import { actorFor, canSee, requireRead } from '@cbq/domain/access';
import type { Resource, Row } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import type { Actor } from '@cbq/domain/roles';
import type { FastifyRequest } from 'fastify';

import { readConsistently } from '../db/connect';
import { CompanyReader } from '../db/reader';
import { anyTable, tableOf } from '../db/tables';
import { CompanyWriter } from '../db/writer';
import { once } from './idempotency';

// A route reaches a company's data only through this file, so none can skip the membership check.

/** A company that the user does not belong to answers as if it did not exist. */
async function actorIn(request: FastifyRequest, companyId: string, db = request.server.db): Promise<Actor> {
  const member = await db
    .selectFrom('members')
    .select(['id', 'company_id', 'role', 'project_ids'])
    .where('user_id', '=', request.userId)
    .where('company_id', '=', companyId)
    .where('deleted', '=', 0)
    .executeTakeFirst();
  if (!member) throw new Refusal('not_found');
  const created =
    member.role === 'admin'
      ? []
      : await db.selectFrom('projects').select('id').where('created_by', '=', member.id).execute();
  return actorFor(
    { ...member, project_ids: JSON.parse(member.project_ids) },
    created.map(({ id }) => id),
  );
}

async function companyOf(
  { server: { db } }: FastifyRequest,
  resource: Resource,
  id: string,
): Promise<string> {
  const row = await anyTable(db)
    .selectFrom(tableOf(resource))
    .select('company_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return String(row.company_id);
}

/** The row, if the actor's role and projects let them read it. */
export async function visibleRow<R extends Resource>(
  reader: CompanyReader,
  resource: R,
  id: string,
): Promise<Row<R>> {
  requireRead(reader.actor, resource);
  const row = await reader.get(resource, id);
  if (!canSee(reader.actor, resource, row)) throw new Refusal('not_found');
  return row;
}

export async function readIn(request: FastifyRequest, companyId: string): Promise<CompanyReader> {
  return new CompanyReader(request.server.db, await actorIn(request, companyId));
}

/** Reads the membership and all the rows as of one moment. */
export function readAtOnce<T>(
  request: FastifyRequest,
  companyId: string,
  read: (reader: CompanyReader) => Promise<T>,
): Promise<T> {
  return readConsistently(request.server.db, async (db) =>
    read(new CompanyReader(db, await actorIn(request, companyId, db))),
  );
}

/** For routes such as `GET /boqs/{id}`, where the row names the company. */
export async function readRow<R extends Resource>(
  request: FastifyRequest,
  resource: R,
  id: string,
): Promise<{ reader: CompanyReader; row: Row<R> }> {
  const reader = await readIn(request, await companyOf(request, resource, id));
  return { reader, row: await visibleRow(reader, resource, id) };
}

/** One write is one transaction, done once for each Idempotency-Key. `work` returns the JSON answer. */
export async function writeAs<T>(
  request: FastifyRequest,
  actor: Actor,
  work: (writer: CompanyWriter) => Promise<T>,
): Promise<T> {
  const { answer, tasks } = await CompanyWriter.transact(request.server.db, actor, async (writer) => ({
    answer: await once(request, writer.db, () => work(writer)),
    tasks: writer.afterCommit,
  }));
  await Promise.all(tasks.map((task) => task(request)));
  return answer;
}

export async function writeIn<T>(
  request: FastifyRequest,
  companyId: string,
  work: (writer: CompanyWriter) => Promise<T>,
): Promise<T> {
  return writeAs(request, await actorIn(request, companyId), work);
}

/** For routes such as `POST /invoices/{id}/issue`. The row is read under the lock; `work` checks the role. */
export async function writeRow<R extends Resource, T>(
  request: FastifyRequest,
  resource: R,
  id: string,
  work: (writer: CompanyWriter, row: Row<R>) => Promise<T>,
): Promise<T> {
  return writeIn(request, await companyOf(request, resource, id), async (writer) =>
    work(writer, await visibleRow(writer, resource, id)),
  );
}
