import type { DecimalMark } from '@cbq/domain/sheets/mapping';
import type { OfferImportResult } from '@cbq/domain/tenders/offer-import';

import type { Api } from '../core/api';
import { formWith, type PickedFile } from '../device/pickFile';

export const pricesPath = (tenderId: string): string => `/tenders/${tenderId}/prices`;
export const biddersSheetPath = (tenderId: string): string => `/tenders/${tenderId}/sheet.xlsx`;

interface ReturnedSheet {
  tenderId: string;
  partnerId: string;
  file: PickedFile;
  decimalMark?: DecimalMark;
}

export function uploadOffer(api: Api, sheet: ReturnedSheet, key: string): Promise<OfferImportResult> {
  const form = formWith(sheet.file, { mapping: JSON.stringify({ decimal_mark: sheet.decimalMark }) });
  return api.upload(`/tenders/${sheet.tenderId}/offers/${sheet.partnerId}/import`, form, { key });
}
