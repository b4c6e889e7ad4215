import type { ReactNode } from 'react';

import { LibraryItemForm } from '@/components/library/LibraryItemForm';

export default function CreateLibraryItemRoute(): ReactNode {
  return <LibraryItemForm />;
}
