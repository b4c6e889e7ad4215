import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BillView } from '@/hooks/boq/useBillView';
import { useBackButton } from '@/hooks/core/useBackButton';
import { layout, space } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { SearchBox } from '../data/SearchBox';
import { AppText } from '../ui/AppText';

export function FindBar({ view: { query = '', matches, setQuery } }: { view: BillView }): ReactNode {
  const { t } = useTranslation();
  const close = (): void => setQuery(undefined);
  useBackButton(close);
  return (
    <View style={styles.bar}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchBox
            autoFocus
            label={t('boq.find')}
            value={query}
            onChangeText={setQuery}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
          />
        </View>
        <PushButton variant="text" label={t('common.close')} onPress={close} />
      </View>
      {matches && (
        <AppText role="status" variant="caption" tone="neutral" style={styles.count}>
          {t('boq.found', { count: matches.size })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, padding: space.sm },
  count: { paddingLeft: space.sm },
});
