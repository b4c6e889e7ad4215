import { VAT_KINDS, vatForSale, type VatKind, vatKindOf } from '@cbq/domain/invoices/vat';
import { type Invoice, lineFields } from '@cbq/domain/models/invoice';
import { useState } from 'react';
import { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from '../core/attempt';
import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
import { useRow } from '../core/useStore';

const typedLine = z.object({ ...lineFields, vat: z.enum(Object.keys(VAT_KINDS) as VatKind[]) });
type TypedLine = z.input<typeof typedLine>;

/** Edits the line at `index`, or adds one past the end. A new line is taxed like the one before it. */
export function useLineForm(
  current: Invoice,
  index: number,
): SchemaForm<TypedLine> & { remove: () => boolean } {
  const workspace = useWorkspace();
  // As the form opened on it: someone else's change must raise a conflict, not move another line under `index`.
  const [invoice] = useState(current);
  const seller = useRow('companies', workspace.companyId) ?? { vat_payer: true };
  const project = useRow('projects', invoice.project_id);
  const { lines } = invoice;
  const { vat_category, vat_rate } = lines[index] ?? lines.at(-1) ?? vatForSale(seller);
  const blank = {
    text: '',
    unit: 'kom',
    quantity: '1',
    classification_code: project?.classification_code ?? '',
  };

  const replaceWith = (...replacement: Omit<TypedLine, 'vat'>[]): void =>
    workspace.update('invoices', invoice, {
      lines: [...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)],
    });
  const form = useSchemaForm<TypedLine>(
    typedLine,
    { ...(lines[index] ?? blank), vat: vatKindOf({ vat_category, vat_rate }) },
    ({ vat, ...typed }) => replaceWith({ ...typed, ...VAT_KINDS[vat] }),
  );
  return { ...form, remove: () => attempt(() => replaceWith()) };
}
