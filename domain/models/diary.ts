import { PROJECT_ROLES } from '../roles';
import { defineEntity } from './entity';
import * as field from './fields';

/** A worker and a machine differ only in what they are called. */
const ratedResource = defineEntity(
  { fields: { name: field.requiredText(), hourly_rate: field.optionalMoney } },
  {
    scope: 'company',
    write: ['site'],
    read: PROJECT_ROLES,
    hidden: { site: { hourly_rate: null } },
    label: (row) => row.name,
  },
);

const hoursFields = {
  project_id: field.id,
  date: field.day,
  hours: field.decimal(2),
  node_id: field.optionalId,
};

const timeEntry = defineEntity(
  { fields: { ...hoursFields, worker_id: field.id } },
  {
    scope: 'project',
    write: ['site'],
    read: PROJECT_ROLES,
    references: { node_id: { to: 'boq-nodes' }, worker_id: { to: 'workers' } },
    label: (row) => row.date,
  },
);

const machineEntry = defineEntity(
  { fields: { ...hoursFields, machine_id: field.id } },
  {
    scope: 'project',
    write: ['site'],
    read: PROJECT_ROLES,
    references: { node_id: { to: 'boq-nodes' }, machine_id: { to: 'machines' } },
    label: (row) => row.date,
  },
);

export const diaryEntities = {
  workers: ratedResource,
  machines: ratedResource,
  'time-entries': timeEntry,
  'machine-entries': machineEntry,
};
