import type { Row } from '@cbq/domain/models';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ComparisonContext, useComparison } from '@/hooks/tenders/useComparison';

export function TenderStack({ tender }: { tender: Row<'tenders'> }): ReactNode {
  return (
    <ComparisonContext value={useComparison(tender)}>
      <Stack screenOptions={{ headerShown: false }} />
    </ComparisonContext>
  );
}
