import { today } from '@cbq/domain/days';
import { type StockDoc, stockDocHeader } from '@cbq/domain/models/stock';
import { checkStores, withOwnStores } from '@cbq/domain/stock/drafts';
import { useState } from 'react';
import type { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
import { useRows } from '../core/useStore';

type Header = z.input<typeof stockDocHeader>;

/** Everything but the lines. */
export function useDocForm(draft: StockDoc | undefined): SchemaForm<Header> & { id: string } {
  const workspace = useWorkspace();
  const stores = useRows('stores');
  const [opened] = useState(draft);
  const [id] = useState(() => draft?.id ?? workspace.newId());
  const onlyStore = stores.length === 1 ? stores[0]?.id : null;
  const blank = { kind: 'receipt', date: today(), store_from: onlyStore, store_to: onlyStore };

  const form = useSchemaForm<Header>(stockDocHeader, stockDocHeader.parse(opened ?? blank), (typed) => {
    const header = withOwnStores(stockDocHeader.parse(typed));
    checkStores(header);
    if (opened) return workspace.update('stock-docs', opened, header);
    // What was chosen under another kind is no longer on the screen.
    const partner_id = header.kind === 'receipt' ? header.partner_id : null;
    const project_id = header.kind === 'issue' ? header.project_id : null;
    return workspace.create('stock-docs', { ...header, partner_id, project_id }, id);
  });
  return { ...form, id };
}
