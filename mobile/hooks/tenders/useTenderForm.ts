import { ENTITIES, type Row, type RowInput } from '@cbq/domain/models';
import type { RowWrite } from '@cbq/domain/sync';
import { useState } from 'react';
import { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
import { useBidders } from './useBidders';

type TenderValues = RowInput<'tenders'> & { partner_ids: string[] };

const schema = ENTITIES.tenders.input.and(z.object({ partner_ids: z.array(z.string()) }));

/** Saves the tender, and the bidders that were added or removed since the form opened. */
export function useTenderForm(
  tender: Row<'tenders'> | undefined,
  firstBillId = '',
): SchemaForm<TenderValues> & { id: string; savedPartnerIds: string[] } {
  const workspace = useWorkspace();
  const bidders = useBidders(tender?.id);
  const [opened] = useState(tender);
  const [id] = useState(() => tender?.id ?? workspace.newId());
  const [savedPartnerIds] = useState(() => [...new Set(bidders.map((bidder) => bidder.partner_id))]);
  const { boq_id = firstBillId, title = '', deadline = null } = opened ?? {};

  const save = ({ partner_ids, ...fields }: TenderValues): void => {
    if (opened) workspace.update('tenders', opened, fields);
    else workspace.create('tenders', fields, id);
    const resource = 'tender-bidders';
    const removed = bidders
      .filter(({ partner_id }) => savedPartnerIds.includes(partner_id) && !partner_ids.includes(partner_id))
      .map((bidder): RowWrite => ({ method: 'delete', resource, id: bidder.id }));
    const added = partner_ids
      .filter((partner_id) => !savedPartnerIds.includes(partner_id))
      .map((partner_id): RowWrite => ({
        method: 'put',
        resource,
        id: workspace.newId(),
        values: { tender_id: id, partner_id },
      }));
    workspace.write([...removed, ...added]);
  };

  const form = useSchemaForm<TenderValues>(
    schema,
    { boq_id, title, deadline, partner_ids: savedPartnerIds },
    save,
  );
  return { ...form, id, savedPartnerIds };
}
