import type { ReactNode } from 'react';

import { AdminOnly } from '@/components/team/AdminOnly';
import { CompanyForm } from '@/components/team/CompanyForm';

export default function CompanySettingsRoute(): ReactNode {
  return (
    <AdminOnly title="company">
      <CompanyForm />
    </AdminOnly>
  );
}
