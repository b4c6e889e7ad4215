/** An item's words, as keys to compare by. */
export interface Wording {
  title: Set<string>;
  all: Set<string>;
}

const LOOKS_ALIKE = 0.6;

/** A number is compared along with the word before it, since texts hold the same numbers in many roles. */
export function comparisonKeys(words: string[]): string[] {
  const plain = words.map((word) => word.toLowerCase().replace(/^[("„]+|[)"“.,:;]+$/g, ''));
  return plain.map((word, at) => (/^\d+$/.test(word) ? `${plain[at - 1] ?? ''} ${word}` : word));
}

function overlap(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  a.forEach((key) => b.has(key) && shared++);
  return (2 * shared) / (a.size + b.size || 1);
}

/** For each wording, the others that could be taken for it, the most alike first. */
export function lookAlikes(wordings: Wording[]): Wording[][] {
  const found = wordings.map((): { other: Wording; likeness: number }[] => []);
  wordings.forEach((one, at) => {
    wordings.slice(0, at).forEach((other, otherAt) => {
      const byTitle = overlap(one.title, other.title);
      if (byTitle < LOOKS_ALIKE) return;
      const likeness = byTitle + overlap(one.all, other.all);
      found[at]?.push({ other, likeness });
      found[otherAt]?.push({ other: one, likeness });
    });
  });
  return found.map((list) => list.sort((a, b) => b.likeness - a.likeness).map(({ other }) => other));
}
