import { PROJECT_ROLES } from '../roles';
import { defineEntity } from './entity';
import * as field from './fields';

const document = defineEntity(
  { fields: { name: field.requiredText(255) } },
  { scope: 'company', write: PROJECT_ROLES, read: [], label: (row) => row.name },
);

export const documentEntities = { documents: document };
