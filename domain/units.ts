import { foldText } from './text';

/** The UN/ECE Recommendation 20 and 21 codes that a unit may have. The e-invoice rules accept each (BR-CL-23). */
// prettier-ignore
export const UNIT_CODES = [
  'H87', 'SET', 'PR', 'LS', 'C62', 'E48', 'P1',
  'MMT', 'CMT', 'MTR', 'KMT', 'MTK', 'H18', 'KMK', 'LTR', 'DMQ', 'MTQ', 'GRM', 'KGM', 'TNE', 'TKM',
  'MIN', 'HUR', 'DAY', 'WEE', 'MON', 'ANN', 'KWH', 'XPK', 'XBG', 'XRO', 'XPX',
] as const;
export type UnitCode = (typeof UNIT_CODES)[number];

/** A new company's units: the name, its UN/ECE code, and the other ways in which bills spell it. */
export const STANDARD_UNITS: { name: string; code: UnitCode; spellings: string[] }[] = [
  { name: 'm', code: 'MTR', spellings: ['m1', "m'", 'm´', 'm’', 'm`', 'm¹', 'metar', 'metara', 'm′'] },
  { name: 'm²', code: 'MTK', spellings: ['m2', 'sqm', 'm^2'] },
  { name: 'm³', code: 'MTQ', spellings: ['m3', 'cum', 'm^3'] },
  { name: 'kom', code: 'H87', spellings: ['komad', 'komada', 'komadi'] },
  { name: 'kpl', code: 'SET', spellings: ['komp', 'kompl', 'komplet', 'kompleta', 'kmpl', 'kplt'] },
  { name: 'kg', code: 'KGM', spellings: [] },
  { name: 't', code: 'TNE', spellings: ['tona', 'tone'] },
  { name: 'paušal', code: 'LS', spellings: ['pauš', 'paušalno', 'paušala'] },
  { name: 'h', code: 'HUR', spellings: ['sat', 'sati', 'radnih sati'] },
  { name: 'dan', code: 'DAY', spellings: ['dana'] },
  { name: 'l', code: 'LTR', spellings: ['lit', 'litara'] },
  { name: 'km', code: 'KMT', spellings: [] },
];

const spellingKey = (unit: string): string => foldText(unit).replace(/[\s.]/g, '');

const BY_SPELLING = new Map(
  STANDARD_UNITS.flatMap(({ name, spellings }) =>
    [name, ...spellings].map((text) => [spellingKey(text), name]),
  ),
);

/** The standard name of a known unit (m2 is m²), and any other unit as written. */
export const unifyUnit = (unit: string): string => BY_SPELLING.get(spellingKey(unit)) ?? unit.trim();

/** Units that keep their spelling, but still mark a row of a spreadsheet as an item. */
const OTHER_UNITS = new Set(
  `% ha ar cm mm g par pari set garnitura gar grt kos mj mjesec mjeseci tjedan km2 dm3 kwh pak rola vreca
  pcs pc piece pieces no nos nr each ea item unit ls sum lumpsum job lot ton tonne hr hrs day days month sqft rm rmt ml u ens`.split(
    /\s+/,
  ),
);

export function isKnownUnit(text: string): boolean {
  if (text.length > 14) return false;
  // Doors are counted as "kom L" and "kom D".
  const key = spellingKey(text.replace(/^(kom)\.? [LD]$/i, '$1'));
  return BY_SPELLING.has(key) || OTHER_UNITS.has(key);
}
