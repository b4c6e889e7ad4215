import type { ReactNode } from 'react';

import { AdminOnly } from '@/components/team/AdminOnly';
import { MemberList } from '@/components/team/MemberList';

export default function MembersRoute(): ReactNode {
  return (
    <AdminOnly title="members">
      <MemberList />
    </AdminOnly>
  );
}
