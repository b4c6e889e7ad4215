/** The days to pay when an invoice names no due date. */
export const DAYS_TO_PAY = 30;

const REFERENCE = /^(?:(HR\d\d)-?)?(\d{1,12}(?:-\d{1,12}){0,2})$/;
const REFERENCE_LENGTH = 22;
const WITHOUT_REFERENCE = 'HR99';

/** A payment reference as banks take it: the model, one space, the reference. Undefined if it is not one. */
export function readPaymentRef(typed: string): string | undefined {
  const compact = typed.replace(/\s/g, '').toUpperCase();
  if (compact === WITHOUT_REFERENCE) return compact;
  const [, model = 'HR00', reference] = REFERENCE.exec(compact) ?? [];
  const fits = reference && reference.length <= REFERENCE_LENGTH && model !== WITHOUT_REFERENCE;
  return fits ? `${model} ${reference}` : undefined;
}
