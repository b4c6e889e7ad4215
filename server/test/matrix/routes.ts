import { randomUUID } from 'node:crypto';

import { documentForm } from '../../documents/test/form';
import { formOf } from '../../sheets/test/files';
import { INVOICE_ROUTES } from './invoices';
import { RESOURCE_ACCESS } from './resources';
import { STOCK_ROUTES } from './stock';
import { ADMIN_ONLY, type Call, EVERY_ROLE, IN_PROJECTS, type RouteAccess, type World } from './types';

const inProject = IN_PROJECTS;

/** A call on a new row of the resource, whose id is the path's `:id`. */
const on =
  (resource: string, call: Call = {}) =>
  async ({ id }: World): Promise<Call> => ({ params: { id: await id(resource) }, ...call });

const spreadsheet = formOf('Opis;Jedinica;Količina;Cijena\nIskop zemlje;m3;10;5\nOdvoz zemlje;m3;10;3\n');
const boqImport: RouteAccess = {
  allowed: ['estimator', 'site'],
  inProject,
  prepare: on('boqs', { body: spreadsheet }),
};
const libraryImport: RouteAccess = { allowed: ['estimator'], prepare: () => ({ body: spreadsheet }) };

/** Every route that is not one of a resource's five. A route whose rule depends on its input has several entries. */
export const ROUTE_ACCESS: Record<string, RouteAccess | RouteAccess[]> = {
  // Accounts and the company
  'GET /health': { allowed: 'public' },
  'GET /openapi.json': { allowed: 'public' },
  'POST /auth/email': {
    allowed: 'public',
    prepare: () => ({ body: { email: `${randomUUID()}@example.com` } }),
  },
  'POST /auth/verify': {
    allowed: 'public',
    prepare: async ({ mailedCode }) => ({ body: await mailedCode() }),
  },
  'GET /auth/me': { allowed: 'signed in' },
  // Each of its calls passes through a route of this matrix, as the same caller.
  'POST /replay': {
    allowed: 'signed in',
    prepare: ({ company }) => ({
      body: { calls: [{ method: 'POST', path: `/companies/${company}/writes`, key: 'empty', body: '{}' }] },
    }),
  },
  'POST /auth/sign-out': { allowed: 'signed in' },
  'POST /companies': {
    allowed: 'signed in',
    prepare: (world) => ({ body: RESOURCE_ACCESS.companies.sample(world) }),
  },
  'GET /companies/:company': { allowed: EVERY_ROLE },
  'PATCH /companies/:company': { allowed: ADMIN_ONLY, prepare: () => ({ body: { address: 'Ilica 2' } }) },
  'POST /members/:id/invite': { allowed: ADMIN_ONLY, prepare: on('members') },
  // The warehouse knows suppliers, and no other partner.
  'GET /companies/:company/partners': {
    allowed: IN_PROJECTS,
    prepare: async ({ id }) => ({ shows: await id('partners', { kind: ['client'] }) }),
  },

  ...INVOICE_ROUTES,
  ...STOCK_ROUTES,

  // Bills
  'GET /boqs/:id': { allowed: IN_PROJECTS, inProject, prepare: on('boqs') },
  'POST /boqs/:id/nodes': {
    allowed: ['estimator', 'site'],
    inProject,
    prepare: on('boqs', { body: { nodes: [{ short_text: 'Iskop' }] } }),
  },
  'POST /boqs/:id/operations': [
    { allowed: ['estimator', 'site'] as const, fields: { quantity: '3' } },
    { allowed: ['estimator'] as const, fields: { unit_price: '9' } },
  ].map(({ allowed, fields }) => ({
    allowed,
    inProject,
    async prepare({ make }) {
      const { id, boq_id } = await make('boq-nodes');
      return { params: { id: boq_id }, body: { operations: [{ type: 'update', id, fields }] } };
    },
  })),
  'PATCH /companies/:company/boq-nodes/:id': {
    allowed: ['estimator'],
    inProject,
    prepare: on('boq-nodes', { body: { unit_price: '9' } }),
  },
  'PATCH /companies/:company/boqs/:id': {
    allowed: ADMIN_ONLY,
    prepare: async ({ id }) => ({
      params: { id: await id('boqs', { locked: true }) },
      body: { locked: false },
    }),
  },
  'POST /boqs/:id/versions': { allowed: ['estimator'], inProject, prepare: on('boqs') },
  'POST /boqs/:id/import': boqImport,
  'POST /boqs/:id/import/preview': boqImport,
  'GET /boqs/:id/export.xlsx': { allowed: IN_PROJECTS, inProject, prepare: on('boqs') },

  // The library
  'GET /companies/:company/library-usage': {
    allowed: ['estimator', 'site'],
    inProject,
    async prepare({ make, id }) {
      const library_item_id = await id('library-items');
      await make('boq-nodes', { library_item_id, unit_price: '9' });
      return { shows: library_item_id };
    },
  },
  'POST /companies/:company/library-items/import': libraryImport,
  'POST /companies/:company/library-items/import/preview': libraryImport,
  'GET /companies/:company/library-items/export.xlsx': { allowed: ['estimator', 'site'] },

  // Tenders
  'GET /tenders/:id/prices': { allowed: ['estimator'], inProject, prepare: on('tenders') },
  'GET /tenders/:id/sheet.xlsx': { allowed: ['estimator'], inProject, prepare: on('tenders') },
  'POST /tenders/:id/offers/:partner/import': {
    allowed: ['estimator'],
    inProject,
    async prepare({ make, id }) {
      const { boq_id } = await make('boq-nodes', { short_text: 'Iskop zemlje' });
      return {
        params: { id: await id('tenders', { boq_id }), partner: await id('partners') },
        body: spreadsheet,
      };
    },
  },

  // Documents
  'POST /documents': {
    allowed: IN_PROJECTS,
    inProject,
    prepare: async ({ company, id }) => ({
      body: documentForm({ company_id: company, boq_id: await id('boqs') }),
    }),
  },
  'GET /documents/:id/file': { allowed: IN_PROJECTS, inProject, prepare: on('documents') },

  // Certificates
  'GET /certificates/:id': { allowed: IN_PROJECTS, inProject, prepare: on('certificates') },
  'POST /certificates/:id/approve': { allowed: ['estimator'], inProject, prepare: on('certificates') },
  'POST /certificates/:id/reopen': {
    allowed: ADMIN_ONLY,
    async prepare({ admin, id }) {
      const approved = await admin.ok('POST', `/certificates/${await id('certificates')}/approve`);
      return { params: { id: approved.id } };
    },
  },
};
