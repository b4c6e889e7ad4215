/** A number as its last counter and what surrounds it: `2.4a.` is `2.4`, `a` and `.`. */
const PARTS = /^(.*?)(\d+|[A-Z]+|[a-z]+)([^\dA-Za-z]*)$/;

const ROMAN_ONES = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];
const ROMANS = Array.from({ length: 40 }, (_, value) => 'X'.repeat(value / 10) + ROMAN_ONES[value % 10]);

const shiftLetter = (letter: string, by: number): string => String.fromCharCode(letter.charCodeAt(0) + by);
const shiftDigits = (digits: string, by: bigint): string =>
  String(BigInt(digits) + by).padStart(digits.startsWith('0') ? digits.length : 1, '0');

function following(number: string, taken: ReadonlySet<string>): string | undefined {
  const [, head, counter = '', tail] = PARTS.exec(number) ?? [];
  if (/^\d/.test(counter)) return head + shiftDigits(counter, 1n) + tail;
  // I, V and X are letters only where the letter before them is in use.
  const inAlphabet = counter.length === 1 && taken.has(head + shiftLetter(counter, -1) + tail);
  const roman = ROMANS.indexOf(counter);
  if (roman > 0 && roman < ROMANS.length - 1 && !inAlphabet) return `${head}${ROMANS[roman + 1]}${tail}`;
  return /^[a-y]$/i.test(counter) ? head + shiftLetter(counter, 1) + tail : undefined;
}

/** One level finer: `2.4.` gives `2.4a.`, and `b)` gives `b1)`. */
function finer(number: string): string {
  const [, head = number, counter = '', tail = ''] = PARTS.exec(number) ?? [];
  return head + counter + (/^\d/.test(counter) ? 'a' : '1') + tail;
}

/** A free number in the pattern of the row above. */
export function numberAfter(previous: string, taken: ReadonlySet<string>): string {
  const next = following(previous, taken);
  if (next && !taken.has(next)) return next;
  let candidate = finer(previous);
  while (taken.has(candidate)) candidate = following(candidate, taken) ?? finer(candidate);
  return candidate;
}

/** A free number in the pattern of the row below, for a row that has none above it. */
export function numberBefore(next: string, taken: ReadonlySet<string>): string {
  const [, head = next, counter = '', tail = ''] = PARTS.exec(next) ?? [];
  const lower = head + (/^\d*[1-9]\d*$/.test(counter) ? shiftDigits(counter, -1n) : `${counter}0`) + tail;
  return taken.has(lower) ? numberAfter(lower, taken) : lower;
}

/** The number that each sibling shows: its own if it has one, else its count under the parent's. */
export function shownNumbers(parentNumber: string, siblings: readonly { number: string }[]): string[] {
  const prefix = parentNumber && parentNumber.replace(/[.)]?$/, '.');
  const taken = new Set<string>();
  for (const { number } of siblings) if (number) taken.add(number.replace(/\.?$/, '.'));

  return siblings.map(({ number }, index) => {
    if (number) return number;
    const counted = `${prefix}${index + 1}.`;
    if (!taken.has(counted)) return counted;
    let candidate = finer(counted);
    while (taken.has(candidate)) candidate = numberAfter(candidate, taken);
    return candidate;
  });
}
