import type { Boq } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickerWarmUp } from '@/hooks/library/useUsage';
import { useBasketSize } from '@/hooks/picker/useBasket';

import { PriceReviewBanner } from '../library/PriceReviewBanner';
import { Banner } from '../ui/Banner';

/** Above the bill: a basket that is waiting, and prices that differ from the library's. */
export function LibraryBanners({
  boq,
  pickerOpen,
  onOpenPicker,
}: {
  boq: Boq;
  pickerOpen: boolean;
  onOpenPicker: () => void;
}): ReactNode {
  const { t } = useTranslation();
  usePickerWarmUp(pickerOpen);
  const count = useBasketSize(boq.id);
  return (
    <>
      {count > 0 && !pickerOpen && (
        <Banner
          icon="shopping-basket"
          message={t('picker.waiting', { count })}
          action={{ label: t('picker.open'), onPress: onOpenPicker }}
        />
      )}
      <PriceReviewBanner boq={boq} />
    </>
  );
}
