import type { People } from '../../test/api-user';

export const DAY = '2025-03-10';

/** A company with two stores and two materials, and short ways to move them. */
export async function openYard(server: People) {
  const admin = await server.founder();
  const id = async (resource: string, values: object) => (await admin.create(resource, values)).id as string;
  const main = await id('stores', { name: 'Glavno skladište' });
  const site = await id('stores', { name: 'Gradilište' });
  const cement = await id('materials', { code: '001', name: 'Cement', unit: 'kg' });
  const sand = await id('materials', { name: 'Pijesak', unit: 'm³' });
  const stores = {
    receipt: { store_to: main },
    issue: { store_from: main },
    transfer: { store_from: main, store_to: site },
  };

  const values = (kind: string, quantity: string, overrides: object = {}) => ({
    kind,
    date: DAY,
    ...stores[kind],
    lines: [{ material_id: cement, quantity }],
    ...overrides,
  });
  const draft = (...args: Parameters<typeof values>) => admin.create('stock-docs', values(...args));
  const post = (doc: { id: string }, user = admin) => user.call('POST', `/stock-docs/${doc.id}/post`);
  return {
    ...{ admin, main, site, cement, sand, values, draft, post },
    reverse: (doc: { id: string }) => admin.call('POST', `/stock-docs/${doc.id}/reverse`),
    posted: async (...args: Parameters<typeof values>) =>
      admin.ok('POST', `/stock-docs/${(await draft(...args)).id}/post`),
    async held(store = main, material = cement) {
      const levels = await admin.list('stock');
      return (
        levels.find(({ store_id, material_id }) => store_id === store && material_id === material)
          ?.quantity ?? '0.000'
      );
    },
  };
}
