import type { LibraryImportResult } from '../sheets/report';
import type { RowWrite } from '../sync';

const resource = 'library-items';

/** The writes that leave the library as it was before an import. */
export const undoWrites = ({ created_ids, updated }: LibraryImportResult): RowWrite[] => [
  ...updated.map(({ id, before }): RowWrite => ({ method: 'patch', resource, id, values: before })),
  ...created_ids.map((id): RowWrite => ({ method: 'delete', resource, id })),
];
