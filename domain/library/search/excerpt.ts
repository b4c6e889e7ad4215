export interface Span {
  text: string;
  mark?: 'match' | 'differs';
}

/** A stretch between spaces. */
export interface Word {
  text: string;
  /** Its matched ranges, counted from its own start. */
  matches: [start: number, end: number][];
  differs: boolean;
  /** How much it is worth showing. Its neighbours get some of that, so that excerpts read as phrases. */
  worth: number;
}

const GAP = '…';
const FADE_AFTER = 1;
const FADE_BEFORE = 1.6;

/** Which words fit in `room` characters, the worthiest first. */
function chosenWords(words: Word[], room: number): boolean[] {
  const worths = words.map((word) => word.worth);
  const worthAt = (at: number): number => worths[at] ?? -Infinity;
  for (let at = 1; at < words.length; at++) worths[at] = Math.max(worthAt(at), worthAt(at - 1) - FADE_AFTER);
  for (let at = words.length - 2; at >= 0; at--)
    worths[at] = Math.max(worthAt(at), worthAt(at + 1) - FADE_BEFORE);

  const chosen = words.map(() => false);
  // Each word and each gap counts with a space after it. At first everything is one gap.
  let length = GAP.length;
  for (const at of words.map((_, place) => place).sort((a, b) => worthAt(b) - worthAt(a) || a - b)) {
    const gapsMade = Number(chosen[at - 1] === false) + Number(chosen[at + 1] === false) - 1;
    const longer = length + (words[at]?.text.length ?? 0) + 1 + gapsMade * (GAP.length + 1);
    if (longer > room) break;
    chosen[at] = true;
    length = longer;
  }
  return chosen;
}

function spansOf({ text, matches, differs }: Word): Span[] {
  const unmatched = (start: number, end?: number): Span => ({
    text: text.slice(start, end),
    ...(differs && { mark: 'differs' }),
  });
  const spans = matches.flatMap(([start, end], at): Span[] => [
    unmatched(matches[at - 1]?.[1] ?? 0, start),
    { text: text.slice(start, end), mark: 'match' },
  ]);
  return [...spans, unmatched(matches.at(-1)?.[1] ?? 0)].filter((span) => span.text !== '');
}

/** The words in at most `room` characters, with "…" wherever some are left out. */
export function excerpt(words: Word[], room: number): Span[] {
  const fits = words.reduce((length, word) => length + word.text.length + 1, -1) <= room;
  const chosen = fits ? words.map(() => true) : chosenWords(words, room);
  const spans: Span[] = [];
  const append = (span: Span): void => {
    const last = spans.at(-1);
    if (last && last.mark === span.mark) last.text += span.text;
    else spans.push(span);
  };
  words.forEach((word, at) => {
    if (!chosen[at] && chosen[at - 1] === false) return;
    const own = chosen[at] ? spansOf(word) : [{ text: GAP }];
    const mark = spans.at(-1)?.mark;
    // A closing gap stays with its word, and never takes a line of its own.
    const space = chosen.includes(true, at) ? ' ' : '\u00a0';
    if (at > 0) append({ text: space, ...(mark && mark === own[0]?.mark && { mark }) });
    own.forEach(append);
  });
  return spans;
}
