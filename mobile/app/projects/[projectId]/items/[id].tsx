import type { ReactNode } from 'react';

import { ItemScreen } from '@/components/detail/ItemScreen';
import { WithRow } from '@/components/layout/WithRow';

export default function ItemRoute(): ReactNode {
  return <WithRow resource="boq-nodes">{(node) => <ItemScreen node={node} />}</WithRow>;
}
