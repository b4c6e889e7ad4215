import type { Matcher, Searchable } from '.';

export interface Span {
  text: string;
  mark?: 'match' | 'differs';
}

export function previewResults(items: Searchable[], match: Matcher): { title: Span[]; detail: Span[] }[] {
  return items.map((item) => {
    const title: Span[] = [];
    let at = 0;
    for (const [start, end] of match(item.short_text)) {
      title.push(
        { text: item.short_text.slice(at, start) },
        { text: item.short_text.slice(start, end), mark: 'match' },
      );
      at = end;
    }
    title.push({ text: item.short_text.slice(at) });
    return { title, detail: [] };
  });
}
