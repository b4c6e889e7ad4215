import { type Atom, atomsOf } from './atoms';
import type { Clause } from './query';

export type Range = [start: number, end: number];

/** The ranges of `text` that a query matches, ascending and apart. Words that `besides` has are left out. */
export type Matcher = (text: string, besides?: string) => Range[];

interface Pattern {
  clause: Clause;
  /** What must follow the first atom. */
  rest: Set<string>[];
}

export function highlighter(clauses: Clause[]): Matcher {
  const patterns = new Map<string, Pattern[]>();
  for (const clause of clauses)
    for (const { steps } of clause.readings) {
      const [first = [], ...later] = steps;
      const pattern = { clause, rest: later.map((terms) => new Set(terms.map((term) => term.text))) };
      for (const { text } of first) patterns.set(text, [...(patterns.get(text) ?? []), pattern]);
    }

  const hitsIn = (atoms: Atom[]): { clause: Clause; range: Range }[] =>
    atoms.flatMap((atom, at) =>
      (patterns.get(atom.text) ?? [])
        .filter(({ rest }) => rest.every((step, offset) => step.has(atoms[at + 1 + offset]?.text ?? '')))
        .map(({ clause, rest }) => ({
          clause,
          range: [atom.start, (atoms[at + rest.length] ?? atom).end] as Range,
        })),
    );

  return (text, besides = '') => {
    const had = new Set(hitsIn(atomsOf(besides)).map((hit) => hit.clause));
    const ranges: Range[] = [];
    if (had.size === clauses.length) return ranges;
    for (const { clause, range } of hitsIn(atomsOf(text))) {
      if (had.has(clause)) continue;
      const last = ranges.at(-1);
      if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
      else ranges.push(range);
    }
    return ranges;
  };
}
