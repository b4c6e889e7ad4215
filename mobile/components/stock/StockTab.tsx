import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsKeeper } from '@/hooks/stock/useIsKeeper';
import { useStockExport } from '@/hooks/stock/useStockExport';

import { IconButton } from '../buttons/IconButton';
import { Screen } from '../layout/Screen';

/** The frame of Warehouse and Materials: the keeper's tabs, which others reach from More. */
export function StockTab({
  shows,
  children,
}: {
  shows: 'stock' | 'materials';
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { busy, share } = useStockExport(shows);
  return (
    <Screen
      title={t(shows === 'stock' ? 'stock.warehouse' : 'stock.materials')}
      onBack={useIsKeeper() ? null : () => router.navigate('/more')}
      actions={
        <IconButton icon="ios-share" label={t(`stock.export_${shows}`)} disabled={busy} onPress={share} />
      }
      overTabs
    >
      {children}
    </Screen>
  );
}
