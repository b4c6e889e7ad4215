import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { AdminOnly } from '@/components/team/AdminOnly';
import { MemberForm } from '@/components/team/MemberForm';

export default function EditMemberRoute(): ReactNode {
  return (
    <AdminOnly title="members">
      <WithRow resource="members">{(member) => <MemberForm member={member} />}</WithRow>
    </AdminOnly>
  );
}
