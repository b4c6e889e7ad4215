/** Lower case without diacritics. Unicode decomposition leaves đ alone, so it is folded by hand. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u200b-\u200d\u00ad\ufeff]/g, '')
    .replace(/đ/g, 'd');
}

/** A test for short lists: the text has every word of the query, in any order. */
export function wordFilter(query: string): (text: string) => boolean {
  const fold = (text: string): string => foldText(text).replaceAll('dj', 'd');
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (text) => {
    if (words.length === 0) return true;
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}

const collator = new Intl.Collator('hr', { numeric: true });
export const compareText = (a: string, b: string): number => collator.compare(a, b);
export const byName = (a: { name: string }, b: { name: string }): number => compareText(a.name, b.name);
