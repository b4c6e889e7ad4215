import type { ReactNode } from 'react';

import { BillEditor } from '@/components/boq/BillEditor';
import { WithRow } from '@/components/layout/WithRow';

export default function BillRoute(): ReactNode {
  return <WithRow resource="boqs">{(boq) => <BillEditor boq={boq} />}</WithRow>;
}
