import { isNumber } from './atoms';

const LOOKS_ALIKE = 0.6;

/** A key for each word of a line. A bare number takes the word before it along, as numbers recur in many roles. */
export function comparisonKeys(line: string): string[] {
  const plain = line
    .toLowerCase()
    .replace(/[()"„“]|[.,:;]+(?= |$)/g, '')
    .split(' ');
  return plain.map((word, at) =>
    isNumber(word) && Number(word) >= 0 ? `${plain[at - 1] ?? ''} ${word}` : word,
  );
}

function overlap(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  a.forEach((key) => b.has(key) && shared++);
  return (2 * shared) / (a.size + b.size || 1);
}

/** For each title, given as its keys, the indexes of those that could be taken for it, the most alike first. */
export function lookAlikes(
  titles: Set<string>[],
  description: (at: number) => Set<string>,
  most: number,
): number[][] {
  const found = titles.map((): { at: number; likeness: number }[] => []);
  titles.forEach((one, at) => {
    titles.slice(0, at).forEach((other, otherAt) => {
      const likeness = overlap(one, other);
      if (likeness < LOOKS_ALIKE) return;
      found[at]?.push({ at: otherAt, likeness });
      found[otherAt]?.push({ at, likeness });
    });
  });
  return found.map((list, own) => {
    // Between equal titles, the descriptions decide.
    for (const other of list)
      if (other.likeness === 1) other.likeness += overlap(description(own), description(other.at));
    return list
      .sort((a, b) => b.likeness - a.likeness)
      .slice(0, most)
      .map(({ at }) => at);
  });
}
