import { z } from 'zod';

import { Refusal } from '../refusal';
import { PROJECT_ROLES } from '../roles';
import { defineEntity } from './entity';
import * as field from './fields';

export const documentFields = {
  name: field.requiredText(255),
  /** Follows from the bill or the item, where there is one. */
  project_id: field.optionalId,
  boq_id: field.optionalId,
  node_id: field.optionalId,
  partner_id: field.optionalId,
};

const document = defineEntity(
  {
    fields: documentFields,
    owned: {
      /** Where the API serves the file. */
      file_path: z.string().default(''),
      mime: z.string().default(''),
      size: z.int().default(0),
      uploaded_at: z.string().default(''),
    },
  },
  {
    scope: 'company',
    write: PROJECT_ROLES,
    read: [],
    // `node_id` is no reference, so that the tag is still there when a deleted row is restored.
    references: {
      project_id: { to: 'projects', onDelete: 'cascade' },
      boq_id: { to: 'boqs', onDelete: 'clear' },
      partner_id: { to: 'partners' },
    },
    canVanish: true,
    checkSave: (_row, before) => {
      if (!before) throw new Refusal('document_needs_file');
    },
    label: (row) => row.name,
  },
);

export type StoredDocument = Parameters<typeof document.label>[0];
export type DocumentTags = Pick<StoredDocument, 'project_id' | 'boq_id' | 'node_id' | 'partner_id'>;

export const documentEntities = { documents: document };
