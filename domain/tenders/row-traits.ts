import { roundTo } from '../decimal';
import { QUANTITY_PLACES } from '../money';
import { foldText } from '../text';
import { unifyUnit } from '../units';
import type { ReturnedRow } from './returned-rows';

/** What tells one row from another, in the form in which ours and a bidder's are compared. */
export interface Traits {
  id: string;
  section: string;
  number: string;
  /** The row's own cells, then with the rows around it, then the title alone. */
  own: string;
  readonly whole: string;
  title: string;
  unit: string;
  quantity: string;
}

type Described = Omit<ReturnedRow, 'sheet' | 'row' | 'price' | 'rejected' | 'remarks'>;

/** Less than a cell holds, since a longer text goes on in the rows below. */
const COMPARED_LENGTH = 10_000;

/** Without what a spreadsheet may drop or change unseen. */
const squeezed = (text: string): string =>
  text
    .replace(/[\s\0-\x1f\u200b]+/g, '')
    .normalize()
    .slice(0, COMPARED_LENGTH)
    .toLowerCase();

function remembering(compute: (text: string) => string): (text: string) => string {
  const known = new Map<string, string>();
  return (text) => {
    let result = known.get(text);
    if (result === undefined) known.set(text, (result = compute(text)));
    return result;
  };
}

/** Gives equal texts one short code, since descriptions are long and are compared many times. */
export function traitReader(): (row: Described) => Traits {
  let count = 0;
  const nextCode = remembering(() => String(count++));
  const codeOf = remembering((text) => nextCode(squeezed(text)));
  const unitOf = remembering((unit) => foldText(unifyUnit(unit)).replace(/[\s.]/g, ''));
  return (row) => ({
    id: row.id ?? '',
    section: codeOf(row.section),
    number: squeezed(row.number).replace(/\.$/, ''),
    own: codeOf(row.text),
    // Needed only where the own cells disagree.
    get whole(): string {
      return codeOf(row.title + row.description);
    },
    title: codeOf(row.title),
    unit: unitOf(row.unit),
    quantity: roundTo(row.quantity ?? '0', QUANTITY_PLACES),
  });
}
