import codes from './kpd-codes.json';

export interface KpdCode {
  code: string;
  name_hr: string;
  name_en: string;
}

/** Divisions 41 to 43 of KPD 2025 and a contractor's other usual sales, the most used first. The labels are ours. */
export const BUILT_IN_KPD: KpdCode[] = codes.map(([code = '', name_hr = '', name_en = '']) => ({
  code,
  name_hr,
  name_en,
}));
