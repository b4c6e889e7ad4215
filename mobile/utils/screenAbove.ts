/** The first pattern that fits an address gives the screen that leads to it. */
const ABOVE: [RegExp, string][] = [
  [/^(\/projects\/[^/]+\/tenders\/[^/]+)\/(?:compare|offers\/.+)$/, '$1'],
  [/^(\/projects\/[^/]+\/boqs)\/recap(\/.+)$/, '$1$2'],
  [/^(\/projects\/[^/]+)\/log-entries\/.+$/, '$1/log-book'],
  [/^(\/projects\/[^/]+\/(?:tenders|certificates))\/.+$/, '$1'],
  [/^(\/projects\/[^/]+)\/(?:boqs|items)\/.+$/, '$1'],
  [/^(\/(?:partners|invoices|library|classifications|settings\/members))\/.+$/, '$1'],
  [/^\/stock-docs\/.+$/, '/warehouse'],
  [/^\/(?:partners|invoices|classifications|workers|machines|settings\/.+)$/, '/more'],
];

export function screenAbove(path: string): string {
  const rule = ABOVE.find(([pattern]) => pattern.test(path));
  return rule ? path.replace(...rule) : '/';
}
