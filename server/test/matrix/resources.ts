import { randomUUID } from 'node:crypto';

import { documentForm } from '../../documents/test/form';
import { VALID_OIB } from '../api-user';
import { coveredIssue } from './stock';
import { ADMIN_ONLY, EVERY_ROLE, IN_PROJECTS, type ResourceAccess } from './types';

const DAY = '2027-01-15';
const uniqueName = () => randomUUID().slice(0, 8);
const inProject = IN_PROJECTS;

const rated: ResourceAccess = {
  read: IN_PROJECTS,
  write: ['site'],
  sample: () => ({ name: uniqueName() }),
  secret: { from: 'site', values: { hourly_rate: '77.77' } },
};

/** Who reads and writes each resource. One entry covers its five REST routes, batches and the change feed. */
export const RESOURCE_ACCESS: Record<string, ResourceAccess> = {
  // The company
  companies: {
    read: EVERY_ROLE,
    write: ADMIN_ONLY,
    create: 'nobody',
    delete: 'nobody',
    sample: () => ({ name: 'Gradnja d.o.o.', oib: VALID_OIB, address: 'Ilica 1' }),
    store: ({ admin }, values) => admin.ok('PATCH', '~', values),
  },
  // Someone else's row. A member's own is tested in team/routes.test.ts.
  members: {
    read: ADMIN_ONLY,
    write: ADMIN_ONLY,
    sample: () => ({ email: `${randomUUID()}@example.com`, role: 'site' }),
  },
  units: { read: EVERY_ROLE, write: ADMIN_ONLY, sample: () => ({ name: uniqueName(), code: 'H87' }) },
  'invoice-series': {
    read: ['estimator', 'accountant'],
    write: ADMIN_ONLY,
    sample: () => ({ name: uniqueName() }),
  },
  partners: {
    read: EVERY_ROLE,
    write: ['estimator', 'accountant'],
    sample: () => ({ name: 'Beton d.o.o.', kind: ['supplier', 'subcontractor'] }),
    secret: {
      from: 'warehouse',
      values: {
        oib: '55545787885',
        address: 'Tajna 7',
        city: 'Skriveno',
        email: 'tajna@example.com',
        phone: '099 123',
      },
    },
  },

  // Projects and bills
  classifications: { read: IN_PROJECTS, write: ['estimator'], sample: () => ({ name: 'Visokogradnja' }) },
  projects: {
    read: EVERY_ROLE,
    write: ['estimator'],
    inProject,
    sample: () => ({ name: 'Dvorana' }),
    async store({ admin, join }, values) {
      const project = await admin.create('projects', values);
      await join(project.id);
      return project;
    },
    secret: { from: 'warehouse', values: { code: 'TAJNA-1', start: '2026-03-03' } },
  },
  boqs: {
    read: IN_PROJECTS,
    write: ['estimator'],
    inProject,
    sample: ({ project }) => ({ project_id: project, title: 'Radovi' }),
  },
  'boq-nodes': {
    read: IN_PROJECTS,
    write: ['estimator', 'site'],
    inProject,
    sample: async ({ id }) => ({ boq_id: await id('boqs'), short_text: 'Iskop', unit: 'm³', quantity: '10' }),
  },

  // The library
  'library-items': {
    read: ['estimator', 'site'],
    write: ['estimator'],
    sample: () => ({ short_text: 'Iskop' }),
  },
  'library-sets': {
    read: ['estimator', 'site'],
    write: ['estimator'],
    sample: async ({ id }) => ({
      name: 'Zid',
      lines: [{ library_item_id: await id('library-items'), factor: '1' }],
    }),
  },
  // A favourite is its maker's alone, and the sample is the admin's.
  'library-favourites': {
    read: ADMIN_ONLY,
    write: ADMIN_ONLY,
    create: ['estimator', 'site'],
    sample: async ({ id }) => ({ library_item_id: await id('library-items') }),
  },

  // Tenders
  tenders: {
    read: ['estimator'],
    write: ['estimator'],
    inProject,
    sample: async ({ id }) => ({ boq_id: await id('boqs'), title: 'Zemljani radovi' }),
  },
  'tender-bidders': {
    read: ['estimator'],
    write: ['estimator'],
    inProject,
    sample: async ({ id }) => ({ tender_id: await id('tenders'), partner_id: await id('partners') }),
  },
  offers: {
    read: ['estimator'],
    write: ['estimator'],
    inProject,
    async sample({ make, id }) {
      const node = await make('boq-nodes');
      const partner_id = await id('partners');
      const tender_id = await id('tenders', { boq_id: node.boq_id });
      return { tender_id, partner_id, node_id: node.id, unit_price: '5' };
    },
  },

  // The log book and certificates. The accountant reads the measurements that a certificate adds up.
  'proof-sheets': {
    read: IN_PROJECTS,
    write: ['site'],
    inProject,
    sample: ({ project }) => ({ project_id: project, lines: [{ formula: '2*3' }] }),
  },
  'log-entries': {
    read: IN_PROJECTS,
    write: ['site'],
    inProject,
    sample: async ({ id }) => ({ node_id: await id('boq-nodes'), date: DAY, quantity: '2' }),
  },
  // Whoever approves a draft may also correct it.
  certificates: {
    read: IN_PROJECTS,
    write: ['site', 'estimator'],
    inProject,
    async sample({ make }) {
      const node = await make('boq-nodes', { unit_price: '10' });
      await make('log-entries', { node_id: node.id });
      return { boq_id: node.boq_id, period_from: DAY, period_to: DAY };
    },
  },

  // Invoices
  invoices: {
    read: ['accountant', 'estimator'],
    write: ['accountant'],
    inProject,
    sample: ({ project }) => ({ project_id: project }),
  },

  // The site diary
  workers: rated,
  machines: rated,
  'time-entries': {
    read: IN_PROJECTS,
    write: ['site'],
    inProject,
    sample: async ({ project, id }) => ({
      project_id: project,
      worker_id: await id('workers'),
      date: DAY,
      hours: '8',
    }),
  },
  'machine-entries': {
    read: IN_PROJECTS,
    write: ['site'],
    inProject,
    sample: async ({ project, id }) => ({
      project_id: project,
      machine_id: await id('machines'),
      date: DAY,
      hours: '8',
    }),
  },
  // Posting an issue writes these.
  'material-entries': {
    read: IN_PROJECTS,
    write: 'nobody',
    inProject,
    sample: async ({ project, id }) => ({
      project_id: project,
      doc_id: randomUUID(),
      number: 'IZ-1/2027',
      date: DAY,
      material_id: await id('materials'),
      quantity: '1',
    }),
    async store(world) {
      const { id } = await world.admin.ok('POST', `/stock-docs/${await coveredIssue(world)}/post`);
      return (await world.admin.list('material-entries', `doc_id=${id}`))[0];
    },
  },

  // Stock
  materials: { read: EVERY_ROLE, write: ['warehouse'], sample: () => ({ name: uniqueName(), unit: 'kg' }) },
  stores: { read: EVERY_ROLE, write: ['warehouse'], sample: () => ({ name: uniqueName() }) },
  // The site's issues to its own projects are in stock.ts.
  'stock-docs': { read: EVERY_ROLE, write: ['warehouse'], sample: () => ({ kind: 'receipt', date: DAY }) },

  // Documents
  documents: {
    read: IN_PROJECTS,
    write: IN_PROJECTS,
    create: 'nobody',
    inProject,
    sample: ({ project }) => ({ name: 'Ugovor.pdf', project_id: project }),
    store: ({ admin, company }, values) =>
      admin.ok('POST', '/documents', documentForm({ company_id: company, ...values })),
  },
};
