import type { Row } from '../models';
import { foldText } from '../text';
import { STANDARD_UNITS, unifyUnit, type UnitCode } from '../units';

/** UN/ECE codes of units that bills use but a new company's list lacks. A line without a unit counts ones. */
const OTHER_CODES: Partial<Record<UnitCode, string[]>> = {
  C62: [''],
  H87: ['kom L', 'kom D', 'kos', 'pcs', 'pc', 'piece', 'pieces', 'each', 'ea'],
  SET: ['set', 'garnitura', 'gar', 'grt'],
  LS: ['ls'],
  PR: ['par', 'pari'],
  MMT: ['mm'],
  CMT: ['cm'],
  H18: ['ha'],
  GRM: ['g'],
  KWH: ['kwh'],
  P1: ['%'],
  HUR: ['hr', 'hrs', 'hour', 'hours'],
  DAY: ['day', 'days'],
  WEE: ['tjedan', 'week'],
  MON: ['mj', 'mjesec', 'mjeseci', 'month'],
  ANN: ['god', 'godina', 'year'],
  XPK: ['pak', 'paket'],
  XRO: ['rola'],
  XBG: ['vreća'],
  XPX: ['paleta'],
};

const keyOf = (unit: string): string => foldText(unifyUnit(unit)).replace(/\.( |$)/g, '$1');

/** Finds the code of a unit however it is spelt. The company's list comes first. */
export function unitCoder(
  units: readonly Pick<Row<'units'>, 'name' | 'code'>[],
): (unit: string) => string | undefined {
  const others = Object.entries(OTHER_CODES).flatMap(([code, names]) =>
    names.map((name) => ({ name, code })),
  );
  const codes = new Map(
    [...others, ...STANDARD_UNITS, ...units].map(({ name, code }) => [keyOf(name), code]),
  );
  return (unit) => codes.get(keyOf(unit));
}
