import { boqRefusals } from './boq';
import { certificatesRefusals } from './certificates';
import { diaryRefusals } from './diary';
import { documentsRefusals } from './documents';
import { generalRefusals } from './general';
import { invoicesRefusals } from './invoices';
import { libraryRefusals } from './library';
import { sheetsRefusals } from './sheets';
import { stockRefusals } from './stock';
import { teamRefusals } from './team';
import { tendersRefusals } from './tenders';

/** Every refusal, with its HTTP status and its text in each language. */
export const REFUSALS = {
  ...generalRefusals,
  ...boqRefusals,
  ...libraryRefusals,
  ...sheetsRefusals,
  ...teamRefusals,
  ...tendersRefusals,
  ...certificatesRefusals,
  ...invoicesRefusals,
  ...diaryRefusals,
  ...stockRefusals,
  ...documentsRefusals,
} satisfies Record<string, { status: number; en: string; hr: string }>;

export type RefusalCode = keyof typeof REFUSALS;

export const isRefusalCode = (code: string): code is RefusalCode => Object.hasOwn(REFUSALS, code);
