import type { Row } from '@cbq/domain/models';
import type { StockDoc } from '@cbq/domain/models/stock';
import { Refusal } from '@cbq/domain/refusal';
import { inUse } from '@cbq/domain/row-rules';

import type { CompanyWriter } from '../db/writer';
import type { Feature } from '../feature';
import { levelsOf } from './ledger';

function unknown(line: number, field: string): Refusal {
  return new Refusal('unknown_reference', { field }).at(`lines.${line}.${field}`);
}

/** Lines lie inside their document, so their links are beyond the entity's `references`. */
async function checkLines(
  writer: CompanyWriter,
  drafts: StockDoc[],
  stored: ReadonlyMap<string, StockDoc>,
): Promise<void> {
  const lines = drafts.flatMap((draft) => draft.lines);
  const materials = await writer.byId(
    'materials',
    lines.map(({ material_id }) => material_id),
  );
  const items = await writer.byId(
    'boq-nodes',
    lines.flatMap(({ node_id }) => node_id ?? []),
  );
  for (const draft of drafts) {
    const linked = new Set(stored.get(draft.id)?.lines.map(({ node_id }) => node_id));
    for (const [at, { material_id, node_id }] of draft.lines.entries()) {
      if (!materials.has(material_id)) throw unknown(at, 'material_id');
      if (!node_id || linked.has(node_id)) continue;
      const item = items.get(node_id);
      if (!item) throw unknown(at, 'node_id');
      if (item.project_id !== draft.project_id) throw new Refusal('item_of_other_project').at('project_id');
    }
  }
}

async function checkUnitsStay(
  writer: CompanyWriter,
  materials: Row<'materials'>[],
  stored: ReadonlyMap<string, Row<'materials'>>,
): Promise<void> {
  const changed = materials.filter(({ id, unit }) => (stored.get(id)?.unit || unit) !== unit);
  const [level] = await levelsOf(
    writer,
    changed.map(({ id }) => id),
  );
  const counted = level && stored.get(level.material_id);
  if (counted)
    throw new Refusal('material_unit_fixed', { material: counted.name, unit: counted.unit }).at('unit');
}

export const stockGuards: Feature['guards'] = {
  'stock-docs': {
    async beforeSaveAll(writer, drafts, stored) {
      await checkLines(writer, drafts, stored);
      for (const draft of drafts) draft.first_rev ??= stored.get(draft.id)?.rev ?? null;
    },
  },
  materials: {
    beforeSaveAll: checkUnitsStay,
    async beforeDelete(writer, materials) {
      const posted = await levelsOf(
        writer,
        materials.map(({ id }) => id),
      );
      const drafted = (await writer.list('stock-docs', { status: 'draft' })).flatMap(({ lines }) => lines);
      const used = new Set([...posted, ...drafted].map(({ material_id }) => material_id));
      const kept = materials.find(({ id }) => used.has(id));
      if (kept) throw inUse(kept.name, 'stock-docs');
    },
  },
};
