import { keepsStock } from '@cbq/domain/stock/drafts';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActor } from '@/hooks/core/useStore';
import { layout, space } from '@/styles/theme';

import { Segments } from '../buttons/Segments';
import { DocList } from './DocList';
import { StockList } from './StockList';
import { StoreList } from './StoreList';

const VIEWS = ['stock', 'documents', 'stores'] as const;

export function WarehouseViews(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('stock');
  const add = keepsStock(useActor()) && {
    label: t('stock.newDoc'),
    onPress: () => router.push('/stock-docs/create'),
  };
  return (
    <>
      <View style={[layout.column, styles.views]}>
        <Segments
          options={VIEWS}
          value={view}
          labelOf={(name) => t(`stock.view_${name}`)}
          onChange={setView}
        />
      </View>
      {view === 'stock' && <StockList add={add} />}
      {view === 'documents' && <DocList add={add} />}
      {view === 'stores' && <StoreList />}
    </>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.lg, paddingTop: space.xs, marginBottom: -space.sm },
});
