import { Refusal } from '../refusal';
import type { Actor } from '../roles';

export const TENDER_STATUSES = ['open', 'closed', 'awarded'] as const;

interface Standing {
  status: (typeof TENDER_STATUSES)[number];
  awarded_partner_id: string | null;
}

export function checkNotAwarded({ status }: Standing): void {
  if (status === 'awarded') throw new Refusal('tender_awarded');
}

export function checkTenderSave(tender: Standing, before: Standing | undefined, actor: Actor): void {
  const isDecidedAnew =
    tender.status !== before?.status || tender.awarded_partner_id !== before.awarded_partner_id;
  const isWithdrawal = actor.role === 'admin' && tender.status === 'closed';
  if (before && isDecidedAnew && !isWithdrawal) checkNotAwarded(before);
  if ((tender.status === 'awarded') !== (tender.awarded_partner_id !== null))
    throw new Refusal('award_needs_winner').at('awarded_partner_id');
}
