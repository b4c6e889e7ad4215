import { BUYER, IBAN, LINE, OPERATOR } from '../../invoices/test/office';
import { type Call, IN_PROJECTS as inProject, type RouteAccess, type World } from './types';

/** A draft that any member has the details to issue. */
async function completeDraft({ admin, id }: World): Promise<Call> {
  await admin.ok('PATCH', '~', { postal_code: '10000', city: 'Zagreb', iban: IBAN });
  for (const member of await admin.list('members', 'oib='))
    await admin.ok('PATCH', `~/members/${member.id}`, OPERATOR);
  return { params: { id: await id('invoices', { buyer_id: await id('partners', BUYER), lines: [LINE] }) } };
}

async function issuedInvoice(world: World): Promise<Call> {
  const call = await completeDraft(world);
  await world.admin.ok('POST', `/invoices/${call.params!.id}/issue`);
  return call;
}

export const INVOICE_ROUTES: Record<string, RouteAccess> = {
  'GET /kpd-codes': { allowed: 'signed in' },
  'POST /invoices/:id/issue': { allowed: ['accountant'], inProject, prepare: completeDraft },
  'POST /invoices/:id/reverse': { allowed: ['accountant'], inProject, prepare: issuedInvoice },
  'GET /invoices/:id/einvoice': { allowed: ['accountant', 'estimator'], inProject, prepare: issuedInvoice },
};
