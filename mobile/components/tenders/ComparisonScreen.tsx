import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTender } from '@/hooks/tenders/useComparison';

import { Screen } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';
import { ComparisonGrid } from './ComparisonGrid';

export function ComparisonScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, tender, rows, bids } = useOpenTender();
  const lacking = bids.length === 0 ? 'noBidders' : rows.length === 0 && 'noItems';
  return (
    <Screen title={t('tenders.comparison')} subtitle={tender.title} state={state}>
      {lacking ? (
        <EmptyState icon="gavel" title={t(`tenders.${lacking}`)} hint={t(`tenders.${lacking}Hint`)} />
      ) : (
        <ComparisonGrid rows={rows} bids={bids} />
      )}
    </Screen>
  );
}
