import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsKeeper } from '@/hooks/stock/useIsKeeper';

import { MenuRow } from '../data/MenuRow';
import { Group } from '../layout/Group';

/** The keeper has these two as tabs. */
export function StockLinks(): ReactNode {
  const { t } = useTranslation();
  if (useIsKeeper()) return null;
  return (
    <Group title={t('stock.view_stock')}>
      <MenuRow icon="warehouse" label={t('stock.warehouse')} onPress={() => router.navigate('/warehouse')} />
      <MenuRow icon="category" label={t('stock.materials')} onPress={() => router.navigate('/materials')} />
    </Group>
  );
}
