import type { Project } from '../models';
import type { Invoice } from '../models/invoice';
import { Refusal } from '../refusal';

export function checkNoIssuedInvoices(
  { id, name }: Project,
  invoices: readonly Pick<Invoice, 'project_id' | 'status'>[],
): void {
  if (invoices.some(({ project_id, status }) => project_id === id && status !== 'draft'))
    throw new Refusal('project_has_invoices', { name });
}
