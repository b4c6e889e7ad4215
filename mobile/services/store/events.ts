import type { ConflictNote } from './conflicts';
import type { Edit } from './editQueue';

/** What the user should hear about. */
export type StoreEvent =
  | { type: 'conflict'; note: ConflictNote }
  | { type: 'refused'; edit: Edit }
  | { type: 'storage-failed' }
  | { type: 'access-lost' };
