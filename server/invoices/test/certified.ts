import { FEBRUARY, JANUARY, MARCH, openSite } from '../../certificates/test/site';
import type { openOffice } from './office';

/** Three approved certificates on a project of the office's buyer. The second corrects the first downwards. */
export async function certifyThreeMonths({ admin, buyer }: Awaited<ReturnType<typeof openOffice>>) {
  const site = await openSite(admin);
  const { project_id } = site.boq;
  await admin.ok('PATCH', `~/projects/${project_id}`, {
    client_id: buyer.id,
    classification_code: '43.99.90',
  });
  await admin.ok('PATCH', `~/boq-nodes/${site.digging.id}`, { classification_code: '43.12.02' });
  const gravel = { node_id: site.gravel.id };
  await site.log(JANUARY[0], '10');
  await site.log(JANUARY[1], '3.333', gravel);
  await site.log(FEBRUARY[0], '-4');
  await site.log(FEBRUARY[0], '1', gravel);
  await site.log(MARCH[0], '7.5');
  const certificates = [];
  for (const period of [JANUARY, FEBRUARY, MARCH])
    certificates.push(await site.approve(await site.draft(period)));
  return { site, project_id, certificates };
}
