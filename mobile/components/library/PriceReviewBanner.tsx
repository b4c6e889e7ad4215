import type { Boq } from '@cbq/domain/models';
import type { ReactNode } from 'react';

export function PriceReviewBanner(_props: { boq: Boq }): ReactNode {
  return null;
}
