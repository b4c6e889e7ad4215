import { randomUUID } from 'node:crypto';

import type { ApiUser } from '../../test/api-user';

export const JANUARY = ['2025-01-01', '2025-01-31'] as const;
export const FEBRUARY = ['2025-02-01', '2025-02-28'] as const;
export const MARCH = ['2025-03-01', '2025-03-31'] as const;

/** A project with a small bill, and short ways to measure and certify it. */
export async function openSite(admin: ApiUser) {
  const parent_id = randomUUID();
  const boq = await admin.createBoq([
    { id: parent_id, kind: 'section', short_text: 'Zemljani radovi' },
    { parent_id, short_text: 'Iskop temelja', unit: 'm3', quantity: '16', unit_price: '12.50' },
    { parent_id, short_text: 'Nasip šljunka', unit: 'm3', quantity: '40', unit_price: '30.05' },
  ]);
  const [section, digging, gravel] = boq.nodes;
  return {
    boq,
    section,
    digging,
    gravel,
    log: (date: string, quantity: string, more = {}) =>
      admin.create('log-entries', { node_id: digging.id, date, quantity, ...more }),
    sheet: (...formulas: string[]) =>
      admin.create('proof-sheets', {
        project_id: boq.project_id,
        lines: formulas.map((formula) => ({ formula })),
      }),
    draft: ([period_from, period_to]: readonly string[]) =>
      admin.create('certificates', { boq_id: boq.id, period_from, period_to }),
    approve: ({ id }: { id: string }) => admin.ok('POST', `/certificates/${id}/approve`),
  };
}
