import type { Decimal } from '@cbq/domain/decimal';
import {
  type NumberReading,
  type QuantityReading,
  readTypedNumber,
  readTypedQuantity,
} from '@cbq/domain/typed-number';
import { useState } from 'react';

import { useFormat } from '../core/useFormat';
import { useStableCallback } from '../core/useStableCallback';
import type { Measured } from './useMeasuring';

export type PadField = 'quantity' | 'price';

interface Pad {
  /** The field that the keys write in. */
  field: PadField;
  /** The figure that cannot be read, once that is worth saying. */
  unread?: { field: PadField; reading: QuantityReading | NumberReading };
  /** The result, where the quantity is a formula. */
  computed?: Decimal;
  enter: (field: PadField) => void;
  type: (field: PadField, text: string) => void;
  press: (key: string) => void;
  erase: (what: 'last' | 'all') => void;
  next: () => void;
}

/** A formula that is still being typed ends in a sign, or has a bracket open. */
const isUnfinished = (text: string): boolean =>
  /[-+*/×x(=]\s*$/i.test(text) || text.split('(').length > text.split(')').length;

export function usePad(measured: Measured, onNext: () => void): Pad {
  const { language } = useFormat();
  // As on a calculator, the first digit replaces the figure that is there, and a sign continues it.
  const [{ field, untouched, confirmed }, setState] = useState({
    field: 'quantity' as PadField,
    untouched: true,
    confirmed: measured.quantity.text !== '',
  });
  const text = measured[field]?.text ?? '';
  const quantity = readTypedQuantity(measured.quantity.text, language);
  const unread = [
    { field: 'quantity', reading: quantity } as const,
    { field: 'price', reading: readTypedNumber(measured.price?.text ?? '', language) } as const,
  ].find(({ reading }) => reading.kind === 'invalid' || reading.kind === 'ambiguous');

  const type = (into: PadField, typed: string): void => {
    setState({ field: into, untouched: false, confirmed: false });
    measured[into]?.onType(typed);
  };
  return {
    field,
    unread: unread && (confirmed || !isUnfinished(measured[unread.field]?.text ?? '')) ? unread : undefined,
    computed: quantity.kind === 'formula' ? quantity.value : undefined,
    enter: (entered) => entered !== field && setState({ field: entered, untouched: true, confirmed }),
    type,
    press: useStableCallback((key: string) =>
      type(field, untouched && /[\d.,(]/.test(key) ? key : text + key),
    ),
    erase: useStableCallback((what: 'last' | 'all') => type(field, what === 'all' ? '' : text.slice(0, -1))),
    next: useStableCallback(() =>
      unread ? setState({ field, untouched: false, confirmed: true }) : onNext(),
    ),
  };
}
