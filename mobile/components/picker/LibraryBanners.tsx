import type { Boq } from '@cbq/domain/models';
import type { ReactNode } from 'react';

/** Above the bill: a basket that is waiting, and prices that differ from the library's. */
export function LibraryBanners(_props: {
  boq: Boq;
  pickerOpen: boolean;
  onOpenPicker: () => void;
}): ReactNode {
  return null;
}
