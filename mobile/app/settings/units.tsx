import type { ReactNode } from 'react';

import { AdminOnly } from '@/components/team/AdminOnly';
import { UnitList } from '@/components/team/UnitList';

export default function UnitsRoute(): ReactNode {
  return (
    <AdminOnly title="units">
      <UnitList />
    </AdminOnly>
  );
}
