import { boqRefusals } from './boq';
import { generalRefusals } from './general';
import { libraryRefusals } from './library';
import { sheetsRefusals } from './sheets';
import { teamRefusals } from './team';

/** Every refusal, with its HTTP status and its text in each language. */
export const REFUSALS = {
  ...generalRefusals,
  ...boqRefusals,
  ...libraryRefusals,
  ...sheetsRefusals,
  ...teamRefusals,
} satisfies Record<string, { status: number; en: string; hr: string }>;

export type RefusalCode = keyof typeof REFUSALS;

export const isRefusalCode = (code: string): code is RefusalCode => Object.hasOwn(REFUSALS, code);
