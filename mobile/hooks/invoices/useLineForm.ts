import { VAT_KINDS, vatForSale, type VatKind, vatKindOf } from '@cbq/domain/invoices/vat';
import { type Invoice, lineFields } from '@cbq/domain/models/invoice';
import { z } from 'zod';

import { type LineEdit, useLineEdit } from '../core/useLineEdit';
import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
import { useActor, useRow } from '../core/useStore';

const typedLine = z.object({ ...lineFields, vat: z.enum(Object.keys(VAT_KINDS) as VatKind[]) });
type TypedLine = z.input<typeof typedLine>;

/** A new line is taxed like the one before it. */
export function useLineForm(
  invoice: Invoice,
  index: number,
): Omit<LineEdit<TypedLine>, 'save'> & { form: SchemaForm<TypedLine> } {
  const { title, save, remove } = useLineEdit('invoices', invoice, index);
  const seller = useRow('companies', useActor().company_id) ?? { vat_payer: true };
  const project = useRow('projects', invoice.project_id);
  const { lines } = invoice;
  const { vat_category, vat_rate } = lines[index] ?? lines.at(-1) ?? vatForSale(seller);
  const blank = {
    text: '',
    unit: 'kom',
    quantity: '1',
    classification_code: project?.classification_code ?? '',
  };

  const form = useSchemaForm<TypedLine>(
    typedLine,
    { ...(lines[index] ?? blank), vat: vatKindOf({ vat_category, vat_rate }) },
    ({ vat, ...typed }) => save({ ...typed, ...VAT_KINDS[vat] }),
  );
  return { form, title, remove: invoice.certificate_id ? undefined : remove };
}
