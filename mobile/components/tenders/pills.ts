import type { Row } from '@cbq/domain/models';
import type { TFunction } from 'i18next';

import type { Bid } from '@/hooks/tenders/useComparison';

import type { PillProps } from '../ui/Pill';

const STATUS_TONES = { open: 'success', closed: 'neutral', awarded: 'primary' } as const;

export const statusPill = (t: TFunction, { status }: Row<'tenders'>): PillProps => ({
  label: t(`tenders.status_${status}`),
  tone: STATUS_TONES[status],
});

/** What a bidder's total is worth beside the others. */
export function bidPill(t: TFunction, { priced, missing, lowest }: Bid): PillProps | false {
  if (priced === 0) return { label: t('tenders.noOffer') };
  if (missing > 0) return { label: t('tenders.incomplete'), tone: 'warning' };
  return lowest && { label: t('tenders.lowest'), tone: 'success' };
}
