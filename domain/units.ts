import { foldText } from './text';

/** A new company's units: the name, its UN/ECE code, and the other ways in which bills spell it. */
export const STANDARD_UNITS = [
  { name: 'm', code: 'MTR', spellings: ['m1', "m'", 'm´', 'm’', 'm`', 'm¹', 'metar', 'metara'] },
  { name: 'm²', code: 'MTK', spellings: ['m2', 'sqm'] },
  { name: 'm³', code: 'MTQ', spellings: ['m3', 'cum'] },
  { name: 'kom', code: 'H87', spellings: ['komad', 'komada'] },
  { name: 'kpl', code: 'SET', spellings: ['komp', 'kompl', 'komplet', 'kompleta'] },
  { name: 'kg', code: 'KGM', spellings: [] },
  { name: 't', code: 'TNE', spellings: ['tona'] },
  { name: 'paušal', code: 'LS', spellings: ['pauš', 'paušalno'] },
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
