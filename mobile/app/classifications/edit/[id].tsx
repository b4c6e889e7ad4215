import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { ClassificationForm } from '@/components/projects/ClassificationForm';

export default function EditClassificationRoute(): ReactNode {
  return <WithRow resource="classifications">{(row) => <ClassificationForm row={row} />}</WithRow>;
}
