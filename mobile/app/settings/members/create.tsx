import type { ReactNode } from 'react';

import { AdminOnly } from '@/components/team/AdminOnly';
import { MemberForm } from '@/components/team/MemberForm';

export default function InviteMemberRoute(): ReactNode {
  return (
    <AdminOnly title="members">
      <MemberForm />
    </AdminOnly>
  );
}
