import type { Day } from '../days';
import type { Decimal } from '../decimal';
import type { BoqNode } from '../models';
import type { LogEntry, ProofSheet } from '../models/certificate';
import { Refusal } from '../refusal';
import { dayInMessage, type Period } from './periods';

type Dated = Pick<LogEntry, 'node_id' | 'date'>;
type Measured = Pick<LogEntry, 'proof_sheet_id' | 'quantity'>;
type ItemPlace = Pick<BoqNode, 'boq_id' | 'kind'>;

/** A sheet's total overrides a typed quantity, on the device even before the server has copied it. */
export const quantityOf = (entry: Measured, sheets: ReadonlyMap<string, ProofSheet>): Decimal =>
  sheets.get(entry.proof_sheet_id ?? '')?.total ?? entry.quantity;

/**
 * Which days of the log book are closed. Approval leaves no entry unbilled up to the end of its period,
 * so the date alone says whether an entry is certified, and reopening has nothing to undo.
 */
export class LogBook {
  private readonly closedDays = new Map<string, Day>();

  constructor(
    periods: Iterable<Period>,
    private readonly nodes: ReadonlyMap<string, ItemPlace>,
  ) {
    for (const { boq_id, status, period_to } of periods) {
      if (status !== 'draft' && period_to > (this.closedDays.get(boq_id) ?? ''))
        this.closedDays.set(boq_id, period_to);
    }
  }

  /** The end of the last approved period of the item's bill. */
  closedThrough(nodeId: string): Day | undefined {
    return this.closedDays.get(this.nodes.get(nodeId)?.boq_id ?? '');
  }

  isCertified({ node_id, date }: Dated): boolean {
    return date <= (this.closedThrough(node_id) ?? '');
  }

  checkOpen(entry: Dated): void {
    if (this.isCertified(entry)) throw new Refusal('entry_certified');
  }

  checkSave(entry: Dated, before: Dated | undefined): void {
    if (before) this.checkOpen(before);
    if (this.nodes.get(entry.node_id)?.kind === 'section')
      throw new Refusal('entry_needs_item').at('node_id');
    const closed = this.closedThrough(entry.node_id);
    if (closed && entry.date <= closed)
      throw new Refusal('period_closed', { day: dayInMessage(closed) }).at('date');
  }

  /** `users` are the entries that take their quantity from the sheet. */
  checkSheetOpen(users: readonly Dated[]): void {
    if (users.some((entry) => this.isCertified(entry))) throw new Refusal('sheet_certified');
  }
}
