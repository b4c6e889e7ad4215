// Excel fits a row to its wrapped text on opening, but LibreOffice and the viewers of phones do not.

/** The points of a column's unit of width, less what wrapping at words leaves unused. */
const POINTS_A_UNIT = 4.8;
const LINE_SPACING = 1.2;
const PADDING = 4;
const HIGHEST = 409;

function emsOf(letter: string): number {
  if (/[ iíjlftrI.,:;'()/-]/.test(letter)) return 0.3;
  return /[\p{Lu}mw%]/u.test(letter) ? 0.73 : 0.55;
}

/** Rough widths in Arial, for the letters of Latin scripts. */
const EMS = Float32Array.from({ length: 0x180 }, (_, code) => emsOf(String.fromCharCode(code)));

/** The points that a text needs in a column of this width. */
export function heightOf(text: string, width: number, { size = 10, bold = false } = {}): number {
  const emsALine = (width * POINTS_A_UNIT) / (size * (bold ? 1.08 : 1));
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let ems = 0;
    for (let at = 0; at < paragraph.length; at++) ems += EMS[paragraph.charCodeAt(at)] ?? 0.8;
    lines += Math.ceil(ems / emsALine) || 1;
  }
  return Math.min(HIGHEST, Math.ceil(lines * size * LINE_SPACING) + PADDING);
}
