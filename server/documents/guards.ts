import type { DocumentTags } from '@cbq/domain/models/document';
import { Refusal } from '@cbq/domain/refusal';

import type { CompanyReader } from '../db/reader';
import type { Feature } from '../feature';
import { visibleRow } from '../plugins/company-access';
import { removeFile } from './files';

/** The bill and the project that the tags imply, which decide who may read the document. */
export async function placeOf(
  reader: CompanyReader,
  tags: DocumentTags,
): Promise<Pick<DocumentTags, 'boq_id' | 'project_id'>> {
  const boq_id = tags.node_id ? (await visibleRow(reader, 'boq-nodes', tags.node_id)).boq_id : tags.boq_id;
  const project_id = boq_id ? (await visibleRow(reader, 'boqs', boq_id)).project_id : tags.project_id;
  if (tags.project_id && tags.project_id !== project_id)
    throw new Refusal('unknown_reference', { field: 'boq_id' });
  if (project_id) await visibleRow(reader, 'projects', project_id);
  return { boq_id, project_id };
}

export const documentGuards: Feature['guards'] = {
  documents: {
    async beforeSave(writer, row, before) {
      if (row.node_id === before?.node_id && row.boq_id === before.boq_id) return;
      // Moved to another bill, it leaves its item behind.
      if (row.node_id === before?.node_id) row.node_id = null;
      Object.assign(row, await placeOf(writer, row));
    },
    afterDelete(writer, ids) {
      writer.afterCommit.push(async ({ server, log }) => {
        for (const id of ids) await removeFile(server.settings, id).catch((error) => log.error(error));
      });
    },
  },
};
