type FieldKind = 'link' | 'choice' | 'decimal' | 'day' | 'text';

const KINDS: [RegExp, FieldKind][] = [
  [/(^|_)ids?$|^store_(from|to)$/, 'link'],
  [/^(status|kind|role|vat_rate|vat_category)$/, 'choice'],
  [/(^|_)(quantity|qty|price|rate|hours|factor)$/, 'decimal'],
  [/(^|_)(date|deadline|start|end)$|^period_/, 'day'],
];

/** How to show and type a field of any entity. The data model's names say it. */
export const fieldKind = (field: string): FieldKind =>
  KINDS.find(([pattern]) => pattern.test(field))?.[1] ?? 'text';
