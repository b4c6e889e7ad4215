import { firstSeries } from '@cbq/domain/invoices/series';
import type { Row } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import { checkNameFree } from '@cbq/domain/team';

import type { CompanyWriter } from '../db/writer';
import type { Guards } from '../feature';

/** A draft holds its series by name, and would otherwise be numbered in one that is gone. */
async function moveDrafts(writer: CompanyWriter, from: string, to: string): Promise<void> {
  const drafts = await writer.list('invoices', { series: from, status: 'draft' });
  await writer.save(
    'invoices',
    drafts.map((draft) => ({ ...draft, series: to })),
  );
}

export const seriesGuards: Guards<Row<'invoice-series'>> = {
  async beforeSave(writer, series, before) {
    checkNameFree(await writer.list('invoice-series'), series);
    if (before && before.name !== series.name) await moveDrafts(writer, before.name, series.name);
  },
  async beforeDelete(writer, leaving) {
    const staying = (await writer.list('invoice-series')).filter(
      ({ id }) => !leaving.some((gone) => gone.id === id),
    );
    if (staying.length === 0) throw new Refusal('last_series');
    for (const { name } of leaving) await moveDrafts(writer, name, firstSeries(staying));
  },
};
