import type { ReactNode } from 'react';

import { RecapScreen } from '@/components/bills/RecapScreen';
import { WithRow } from '@/components/layout/WithRow';

export default function RecapRoute(): ReactNode {
  return <WithRow resource="boqs">{(bill) => <RecapScreen bill={bill} />}</WithRow>;
}
