import type { Boq } from '../models';
import { compareText } from '../text';

/** By title, with a bill's newest version first. */
export const compareBills = (a: Boq, b: Boq): number =>
  compareText(a.title, b.title) || b.version - a.version;
