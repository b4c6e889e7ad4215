import type { Boq } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBasket } from '@/hooks/picker/useBasket';
import { usePickerWarmUp } from '@/hooks/picker/useUsage';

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
  const count = useBasket(boq.id).lines.length;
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
