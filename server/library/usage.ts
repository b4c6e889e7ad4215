import { requireRead } from '@cbq/domain/access';
import { indexById } from '@cbq/domain/collections';
import { type LibraryUsage, usageOf } from '@cbq/domain/library/usage';
import { sql } from 'kysely';

import type { CompanyReader } from '../db/reader';

/** Only the latest rows count, so the answer stays quick however old the company is. */
const ROWS_COUNTED = 20_000;

/** How the library has been used, in the projects that the actor may open. */
export async function readUsage(reader: CompanyReader): Promise<LibraryUsage> {
  const { db, actor } = reader;
  requireRead(actor, 'library-items');
  const bills = await db
    .selectFrom('boqs')
    .innerJoin('projects', 'projects.id', 'boqs.project_id')
    .select(['boqs.id', 'boqs.created_at', 'projects.name'])
    .where('boqs.project_id', 'in', reader.projectIds())
    .execute()
    .then(indexById);
  const rows = await db
    .selectFrom('boq_nodes')
    .select(['boq_id', 'parent_id', 'unit', 'unit_price', 'library_item_id'])
    .where('company_id', '=', actor.company_id)
    .where('library_item_id', 'is not', null)
    .where('deleted', '=', 0)
    // As an expression, so that the rows are read newest first and not project by project.
    .$if(actor.projects !== 'all', (query) => query.where(sql`project_id || ''`, 'in', reader.projectIds()))
    .orderBy('rev', 'desc')
    .orderBy('position', 'desc')
    .limit(ROWS_COUNTED)
    .execute();
  return usageOf(
    rows.flatMap(({ boq_id, parent_id, unit, unit_price, library_item_id }) => {
      const bill = bills.get(boq_id);
      if (!bill || !library_item_id) return [];
      const { name: project, created_at: made } = bill;
      return { library_item_id, section: parent_id ?? boq_id, unit, unit_price, project, made };
    }),
  );
}
