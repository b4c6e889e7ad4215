import { addDays, type Day } from '../days';
import { negated } from '../decimal';
import type { Invoice, Parties } from '../models/invoice';
import { DAYS_TO_PAY, readPaymentRef } from './payment';

interface ZagrebTime {
  day: Day;
  /** `hh:mm:ss` */
  time: string;
  year: number;
}

// Swedish writes dates and times as ISO does.
const ZAGREB_CLOCK = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Zagreb',
  dateStyle: 'short',
  timeStyle: 'medium',
});

export function inZagreb(moment: Date): ZagrebTime {
  const [day = '', time = ''] = ZAGREB_CLOCK.format(moment).split(' ');
  return { day, time, year: Number(day.slice(0, 4)) };
}

export type IssuedInvoice = Invoice & { number: string; issue_date: Day; parties: Parties };

/** The draft with its number, and with a value for whatever was left to Issue. */
export function asIssued(draft: Invoice, parties: Parties, sequence: number, now: ZagrebTime): IssuedInvoice {
  return {
    ...draft,
    parties,
    status: 'issued',
    number: `${sequence}-${draft.series}-1`,
    issue_date: now.day,
    issue_time: now.time,
    due_date: draft.due_date ?? addDays(now.day, DAYS_TO_PAY),
    delivery_date: draft.delivery_date ?? now.day,
    payment_ref: readPaymentRef(draft.payment_ref) ?? `HR00 ${sequence}-${now.year}`,
  };
}

/** A storno is the same invoice with every quantity negated, due at once. */
export function reversalOf(original: Invoice, id: string, today: Day): Invoice {
  return {
    ...original,
    id,
    reverses_id: original.id,
    due_date: today,
    note: `Storno računa ${original.number}`,
    lines: original.lines.map((line) => ({ ...line, quantity: negated(line.quantity) })),
    total_net: negated(original.total_net),
    total_vat: negated(original.total_vat),
  };
}
