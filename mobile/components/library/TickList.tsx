import { FlashList } from '@shopify/flash-list';
import { layout, space } from '@/styles/theme';
import { CheckBox } from '../form/CheckBox';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Ticks } from '@/hooks/library/useTicks';

interface TickListProps {
  rows: { id: string; label: string; hint: string }[];
  ticks: Ticks;
}

export function TickList({ rows, ticks }: TickListProps): ReactNode {
  return (
    <FlashList
      data={rows}
      extraData={ticks}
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
