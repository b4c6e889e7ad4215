import { randomUUID } from 'node:crypto';

import { valuesFor } from '@cbq/domain/collections';
import { type ListedItem, matchItems, updatesFor } from '@cbq/domain/sheets/library-match';
import type { LibraryImportResult } from '@cbq/domain/sheets/report';

import type { CompanyWriter } from '../db/writer';
import { saveRows } from '../resources/save';
import type { SaveWrite } from '../resources/sent-values';

const resource = 'library-items';

type Changes = Pick<LibraryImportResult, 'created_ids' | 'updated'>;

/** Adds the new items and updates those that the library has. */
export async function storeInLibrary(writer: CompanyWriter, items: readonly ListedItem[]): Promise<Changes> {
  const matches = matchItems(items, await writer.list(resource));
  const changes: Changes = { created_ids: [], updated: [] };
  const writes = items.flatMap((item, at): SaveWrite[] => {
    const known = matches[at];
    if (!known) {
      const id = randomUUID();
      changes.created_ids.push(id);
      return [{ method: 'put', resource, id, values: item }];
    }
    const values = updatesFor(item, known);
    if (Object.keys(values).length === 0) return [];
    changes.updated.push({
      id: known.id,
      before: { ...valuesFor(known, values), price_date: known.price_date },
    });
    return [{ method: 'patch', resource, id: known.id, values }];
  });
  await saveRows(writer, resource, writes);
  return changes;
}
