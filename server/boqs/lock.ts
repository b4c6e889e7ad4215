import type { Boq } from '@cbq/domain/models';

import type { CompanyWriter } from '../db/writer';
import { readOutline } from './outline';

/** Locking turns the numbers that rows show into their own, so that extra work later cannot shift them. */
export async function freezeNumbers(writer: CompanyWriter, boq: Boq): Promise<void> {
  const { rows } = await readOutline(writer, boq.id);
  await writer.save(
    'boq-nodes',
    rows.filter(({ node }) => !node.number).map(({ node, number }) => ({ ...node, number })),
  );
}

export async function lockBoq(writer: CompanyWriter, boq: Boq): Promise<void> {
  await freezeNumbers(writer, boq);
  if (!boq.locked) await writer.update('boqs', boq, { locked: true });
}
