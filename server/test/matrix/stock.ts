import { type Call, EVERY_ROLE, IN_PROJECTS as inProject, type RouteAccess, type World } from './types';

async function draftReceipt({ make, id }: World) {
  const lines = [{ material_id: await id('materials'), quantity: '5' }];
  return make('stock-docs', { store_to: await id('stores'), lines });
}

/** The id of a draft issue to the project, for which there is stock. */
export async function coveredIssue(world: World): Promise<string> {
  const { id, store_to, lines } = await draftReceipt(world);
  await world.admin.ok('POST', `/stock-docs/${id}/post`);
  return world.id('stock-docs', { kind: 'issue', project_id: world.project, store_from: store_to, lines });
}

const onIssue = async (world: World): Promise<Call> => ({ params: { id: await coveredIssue(world) } });

async function onPostedIssue(world: World): Promise<Call> {
  const { id } = await world.admin.ok('POST', `/stock-docs/${await coveredIssue(world)}/post`);
  return { params: { id } };
}

const siteAndWarehouse = { allowed: ['site', 'warehouse'], inProject } as const;

export const STOCK_ROUTES: Record<string, RouteAccess | RouteAccess[]> = {
  'GET /companies/:company/stock': { allowed: EVERY_ROLE },
  'GET /companies/:company/stock/export.xlsx': { allowed: EVERY_ROLE },
  'GET /companies/:company/materials/export.xlsx': { allowed: EVERY_ROLE },
  'GET /companies/:company/stock-docs/posted': {
    allowed: EVERY_ROLE,
    inProject,
    prepare: async (world) => ({ query: 'month=2027-01', shows: (await onPostedIssue(world)).params!.id }),
  },
  'GET /companies/:company/stock-docs/:id': { allowed: EVERY_ROLE, inProject, prepare: onIssue },
  'DELETE /companies/:company/stock-docs/:id': { ...siteAndWarehouse, prepare: onIssue },
  'POST /stock-docs/:id/post': [
    { ...siteAndWarehouse, prepare: onIssue },
    {
      allowed: ['warehouse'],
      prepare: async (world) => ({ params: { id: (await draftReceipt(world)).id } }),
    },
  ],
  'POST /stock-docs/:id/reverse': { allowed: ['warehouse'], prepare: onPostedIssue },
};
