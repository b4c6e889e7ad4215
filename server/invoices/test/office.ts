import type { ApiUser, People } from '../../test/api-user';

export const IBAN = 'HR7199999941100000004';
export const OPERATOR = { name: 'Ana Uzorić', oib: '90000000035' };
export const BUYER = {
  name: 'Ogledni Investitor d.o.o.',
  oib: '90000000027',
  address: 'Probna obala 2',
  postal_code: '22000',
  city: 'Šibenik',
};
export const LINE = {
  text: 'Strojni iskop zemlje',
  unit: 'm3',
  quantity: '12.345',
  unit_price: '18.50',
  vat_rate: 25,
  classification_code: '43.12.02',
};

/** Gives a founder and their company all that Issue needs, and short ways to invoice one buyer. */
export async function equipOffice(admin: ApiUser, company = {}) {
  await admin.ok('PATCH', '~', { postal_code: '10000', city: 'Zagreb', iban: IBAN, ...company });
  const [self] = await admin.list('members');
  await admin.ok('PATCH', `~/members/${self.id}`, OPERATOR);
  const buyer = await admin.create('partners', BUYER);
  const draft = (values = {}) => admin.create('invoices', { buyer_id: buyer.id, lines: [LINE], ...values });
  const issue = ({ id }: { id: string }) => admin.ok('POST', `/invoices/${id}/issue`);
  return {
    admin,
    self,
    buyer,
    draft,
    issue,
    issued: async (values = {}) => issue(await draft(values)),
    reverse: ({ id }: { id: string }) => admin.ok('POST', `/invoices/${id}/reverse`),
    xmlOf: async ({ id }: { id: string }) => String(await admin.ok('GET', `/invoices/${id}/einvoice`)),
  };
}

export const openOffice = async (server: People, company = {}) =>
  equipOffice(await server.founder(), company);
