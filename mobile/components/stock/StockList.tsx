import { sumDecimals } from '@cbq/domain/decimal';
import { QUANTITY_PLACES } from '@cbq/domain/money';
import { byName } from '@cbq/domain/text';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useTable } from '@/hooks/core/useStore';
import { useStoreChoices } from '@/hooks/stock/useStockChoices';
import { type StockedMaterial, useStockList } from '@/hooks/stock/useStockList';
import { layout } from '@/styles/theme';

import type { AddButtonProps } from '../buttons/AddButton';
import { CardList } from '../data/CardList';
import { FigureCard } from '../data/FigureCard';
import { SearchPanel } from '../data/SearchPanel';
import { SummaryStrip } from '../data/SummaryStrip';
import { ChoiceBox } from '../form/ChoiceBox';
import { NotReady } from '../layout/NotReady';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

function StockCard({ material: { name, code, unit, levels } }: { material: StockedMaterial }): ReactNode {
  const format = useFormat();
  const stores = useTable('stores');
  const total = sumDecimals(
    levels.map(({ quantity }) => quantity),
    QUANTITY_PLACES,
  );
  const held = levels
    .map((level) => ({ ...level, name: stores.get(level.store_id)?.name ?? '—' }))
    .sort(byName);
  return (
    <FigureCard title={name} details={[code]} figure={`${format.quantity(total)} ${unit}`}>
      {held.length > 0 &&
        held.map(({ name: store, quantity }, at) => (
          <View key={at} style={layout.row} testID="stock-level">
            <AppText variant="small" tone="neutral" numberOfLines={2} style={layout.fill}>
              {store}
            </AppText>
            <AppText variant="small" figure>{`${format.quantity(quantity)} ${unit}`}</AppText>
          </View>
        ))}
    </FigureCard>
  );
}

export function StockList({ add }: { add: AddButtonProps | false }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [storeId, setStoreId] = useState<string | null>(null);
  const { choices } = useStoreChoices();
  const { materials, total, state, stale } = useStockList(query, storeId);
  if (total === 0)
    return (
      <CardList
        items={[]}
        renderCard={() => null}
        empty={{ icon: 'inventory-2', title: t('stock.noStock'), hint: t('stock.noStockHint') }}
        namesAdd
        add={add && { label: t('stock.addMaterials'), onPress: () => router.navigate('/materials') }}
      />
    );
  if (state !== 'ready') return <NotReady state={state} />;

  const figures = [
    { label: t('stock.materials'), value: format.decimal(materials.length) },
    {
      label: t('stock.inStock'),
      value: format.decimal(materials.filter(({ levels }) => levels.length > 0).length),
    },
  ];
  return (
    <>
      <SearchPanel label={t('stock.searchMaterials')} query={query} onQuery={setQuery} filtering={!!storeId}>
        <ChoiceBox
          label={t('stock.store')}
          noneLabel={t('common.all')}
          choices={choices}
          value={storeId}
          onChange={setStoreId}
        />
      </SearchPanel>
      <CardList
        items={materials}
        header={
          stale ? (
            <Banner tone="warning" icon="cloud-off" message={t('stock.stale')} />
          ) : (
            <SummaryStrip figures={figures} />
          )
        }
        renderCard={(material) => <StockCard material={material} />}
        add={add}
      />
    </>
  );
}
