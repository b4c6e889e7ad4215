import type { Row } from '@cbq/domain/models';
import { useMemo } from 'react';

import { useRows } from '../core/useStore';

export function useBidders(tenderId: string | undefined): Row<'tender-bidders'>[] {
  const all = useRows('tender-bidders');
  return useMemo(() => all.filter((bidder) => bidder.tender_id === tenderId), [all, tenderId]);
}
