import { addMonths, showMonth, today } from '@cbq/domain/days';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useDocList } from '@/hooks/stock/useDocList';
import { layout } from '@/styles/theme';

import type { AddButtonProps } from '../buttons/AddButton';
import { CardList } from '../data/CardList';
import { SearchPanel } from '../data/SearchPanel';
import { Stepper } from '../data/Stepper';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { DocFacts } from './DocFacts';

export function DocList({ add }: { add: AddButtonProps | false }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [day, setDay] = useState(today);
  const [query, setQuery] = useState('');
  const { docs, state, stale } = useDocList(day.slice(0, 7), query);
  const unreachable = state === 'unreachable';

  const header = (
    <View style={layout.tightStack}>
      <Stepper
        labels={{ previous: t('stock.previousMonth'), next: t('stock.nextMonth') }}
        onStep={(by) => setDay(addMonths(day, by))}
      >
        <AppText bold centred>
          {showMonth(day, language)}
        </AppText>
      </Stepper>
      {(stale || unreachable) && (
        <Banner tone="warning" icon="cloud-off" message={t(stale ? 'stock.stale' : 'stock.onlyDrafts')} />
      )}
    </View>
  );
  const title = t(state === 'loading' ? 'common.loading' : unreachable ? 'stock.noDrafts' : 'stock.noDocs');

  return (
    <>
      <SearchPanel label={t('stock.searchDocs')} query={query} onQuery={setQuery} />
      <CardList
        items={docs}
        header={header}
        renderCard={(doc) => <DocFacts doc={doc} onPress={() => router.push(`/stock-docs/${doc.id}`)} />}
        empty={query ? undefined : { icon: 'swap-vert', title, hint: t('stock.noDocsHint') }}
        namesAdd
        add={add}
      />
    </>
  );
}
