import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { LibraryItemForm } from '@/components/library/LibraryItemForm';

export default function EditLibraryItemRoute(): ReactNode {
  return <WithRow resource="library-items">{(row) => <LibraryItemForm row={row} />}</WithRow>;
}
