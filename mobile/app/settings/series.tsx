import type { ReactNode } from 'react';

import { AdminOnly } from '@/components/team/AdminOnly';
import { SeriesList } from '@/components/team/SeriesList';

export default function SeriesRoute(): ReactNode {
  return (
    <AdminOnly title="series">
      <SeriesList />
    </AdminOnly>
  );
}
