import { atomsOf } from './atoms';
import type { Clause } from './query';

export type Range = [start: number, end: number];
export type Matcher = (text: string) => Range[];

/** Finds the clauses in any text. Its ranges ascend and do not overlap. */
export function highlighter(clauses: Clause[]): Matcher {
  const restsByFirstAtom = new Map<string, Set<string>[][]>();
  for (const { steps } of clauses.flatMap((clause) => clause.readings)) {
    const [first = [], ...later] = steps;
    const rest = later.map((terms) => new Set(terms.map((term) => term.text)));
    for (const { text } of first) restsByFirstAtom.set(text, [...(restsByFirstAtom.get(text) ?? []), rest]);
  }

  return (text) => {
    const ranges: Range[] = [];
    if (restsByFirstAtom.size === 0) return ranges;
    const atoms = atomsOf(text);
    atoms.forEach((atom, at) => {
      for (const rest of restsByFirstAtom.get(atom.text) ?? []) {
        if (!rest.every((step, offset) => step.has(atoms[at + 1 + offset]?.text ?? ''))) continue;
        const { end } = atoms[at + rest.length] ?? atom;
        const last = ranges.at(-1);
        if (last && atom.start <= last[1]) last[1] = Math.max(last[1], end);
        else ranges.push([atom.start, end]);
      }
    });
    return ranges;
  };
}
