import { type ReactNode, use } from 'react';

import { WorkspaceContext } from '@/context/WorkspaceContext';
import { useStoreNotices } from '@/hooks/sync/useStoreNotices';

function Listener(): ReactNode {
  useStoreNotices();
  return null;
}

/** Shows the open company's conflicts, refusals and storage problems as notices. */
export function StoreNotices(): ReactNode {
  return use(WorkspaceContext) && <Listener />;
}
