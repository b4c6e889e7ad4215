import { type Day, showDay } from '../days';
import type { Decimal } from '../decimal';
import { fitsOneDay, HOUR_PLACES } from '../diary/hours';
import { showForTyping } from '../figures';
import { Refusal } from '../refusal';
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
  hours: field.positive(HOUR_PLACES),
  node_id: field.optionalId,
};

const hoursLabel = ({ hours, date }: { hours: Decimal; date: Day }): string =>
  `${showForTyping(hours, 'hr')} h, ${showDay(date, 'hr')}`;

const timeEntry = defineEntity(
  { fields: { ...hoursFields, worker_id: field.id } },
  {
    scope: 'project',
    write: ['site'],
    read: PROJECT_ROLES,
    references: { node_id: { to: 'boq-nodes' }, worker_id: { to: 'workers' } },
    checkSave: ({ hours }) => {
      if (!fitsOneDay(hours)) throw new Refusal('over_24_hours').at('hours');
    },
    label: hoursLabel,
  },
);

const machineEntry = defineEntity(
  { fields: { ...hoursFields, machine_id: field.id } },
  {
    scope: 'project',
    write: ['site'],
    read: PROJECT_ROLES,
    references: { node_id: { to: 'boq-nodes' }, machine_id: { to: 'machines' } },
    label: hoursLabel,
  },
);

function onlyByPosting(): never {
  throw new Refusal('forbidden');
}

/** A line of a posted issue to a project. Devices hold no posted documents, so the diary reads these. */
const materialEntry = defineEntity(
  {
    fields: {
      project_id: field.id,
      doc_id: field.id,
      number: field.requiredText(),
      date: field.day,
      material_id: field.id,
      quantity: field.quantity,
      node_id: field.optionalId,
    },
  },
  {
    scope: 'project',
    write: [],
    read: PROJECT_ROLES,
    references: { node_id: { to: 'boq-nodes' } },
    checkSave: onlyByPosting,
    checkDelete: onlyByPosting,
    label: (row) => row.number,
  },
);

export const diaryEntities = {
  workers: ratedResource,
  machines: ratedResource,
  'time-entries': timeEntry,
  'machine-entries': machineEntry,
  'material-entries': materialEntry,
};
