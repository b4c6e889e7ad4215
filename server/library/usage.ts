import { requireRead } from '@cbq/domain/access';
import { type LibraryUsage, usageOf } from '@cbq/domain/library/usage';
import { inProject } from '@cbq/domain/roles';

import type { CompanyReader } from '../db/reader';

/** Only the latest rows count, so the answer stays quick however old the company is. */
const ROWS_COUNTED = 20_000;

/** How the library has been used, in the projects that the actor may open. */
export async function readUsage({ db, actor }: CompanyReader): Promise<LibraryUsage> {
  requireRead(actor, 'library-items');
  const rows = await db
    .selectFrom('projects')
    .innerJoin('boqs', 'boqs.project_id', 'projects.id')
    .innerJoin('boq_nodes as node', 'node.boq_id', 'boqs.id')
    .select([
      'projects.id',
      'projects.name',
      'boqs.created_at',
      'node.boq_id',
      'node.parent_id',
      'node.unit',
      'node.unit_price',
      'node.library_item_id',
    ])
    .where('projects.company_id', '=', actor.company_id)
    .where('node.deleted', '=', 0)
    .where('node.library_item_id', 'is not', null)
    .orderBy('node.rev', 'desc')
    .orderBy('node.position', 'desc')
    .limit(ROWS_COUNTED)
    .execute();
  return usageOf(
    rows
      .filter(({ id }) => inProject(actor, id))
      .map((row) => ({
        library_item_id: row.library_item_id ?? '',
        section: row.parent_id ?? row.boq_id,
        unit: row.unit,
        unit_price: row.unit_price,
        project: row.name,
        date: row.created_at.slice(0, 10),
      })),
  );
}
