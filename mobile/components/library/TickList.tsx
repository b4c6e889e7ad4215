import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Ticks } from '@/hooks/library/useTicks';
import { layout, space } from '@/styles/theme';

import { CheckBox } from '../form/CheckBox';

interface TickListProps {
  rows: { id: string; label: string; hint: string }[];
  ticks: Ticks;
}

export function TickList({ rows, ticks }: TickListProps): ReactNode {
  const { t } = useTranslation();
  const all = rows.length > 1 && (
    <CheckBox
      style={styles.row}
      label={t('common.all')}
      value={rows.every(({ id }) => ticks.has(id))}
      onChange={ticks.setAll}
    />
  );
  return (
    <FlashList
      data={rows}
      keyboardShouldPersistTaps="handled"
      extraData={ticks}
      ListHeaderComponent={all || null}
      keyExtractor={({ id }) => id}
      contentContainerStyle={layout.padded}
      renderItem={({ item: { id, label, hint } }) => (
        <CheckBox
          style={styles.row}
          label={label}
          hint={hint}
          value={ticks.has(id)}
          onChange={() => ticks.toggle(id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: 0, paddingBottom: space.lg } });
