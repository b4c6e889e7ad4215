import { isUnpriced, lacksQuantity, rowTitle } from '@cbq/domain/boq/outline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { BillRowProps } from './row-props';

export function SectionLine(row: BillRowProps): ReactNode {
  const { node, amount, depth, collapsed, onEvent } = row;
  const format = useFormat();
  return (
    <Tappable
      aria-expanded={!collapsed}
      onPress={() => onEvent(node, 'open')}
      onLongPress={() => onEvent(node, 'select')}
      style={[layout.row, layout.fill, styles.section, { paddingLeft: Math.min(depth, 4) * space.md }]}
    >
      <Icon name={collapsed ? 'chevron-right' : 'expand-more'} size={20} />
      <AppText variant="small" bold numberOfLines={2} style={layout.fill}>
        {rowTitle(row)}
      </AppText>
      <AppText variant="small" bold figure tone="primary">
        {format.money(amount)}
      </AppText>
    </Tappable>
  );
}

/** An item on a phone: its text opens the details, and its figures open for editing. */
export function ItemLines({ node, number, amount, onEvent }: BillRowProps): ReactNode {
  const format = useFormat();
  const select = (): void => onEvent(node, 'select');
  return (
    <View style={layout.fill}>
      <Tappable onPress={() => onEvent(node, 'open')} onLongPress={select} style={[styles.line, styles.text]}>
        <AppText numberOfLines={3}>
          <AppText bold tone="primary">
            {number}
          </AppText>{' '}
          {node.short_text}
        </AppText>
      </Tappable>
      <Tappable
        onPress={() => onEvent(node, 'edit')}
        onLongPress={select}
        style={[styles.line, styles.figures]}
      >
        <View style={layout.row}>
          <AppText
            variant="small"
            tone={isUnpriced(node) || lacksQuantity(node) ? 'warning' : 'neutral'}
            style={layout.fill}
          >
            {[format.quantity(node.quantity), node.unit, '×', format.money(node.unit_price)]
              .filter(Boolean)
              .join(' ')}
          </AppText>
          <AppText bold figure>
            {format.money(amount)}
          </AppText>
        </View>
        {!!node.formula && (
          <AppText variant="caption" tone="neutral" numberOfLines={2}>
            {`= ${node.formula}`}
          </AppText>
        )}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { minHeight: TOUCH_SIZE, paddingRight: space.sm },
  line: { minHeight: 44, paddingHorizontal: space.sm },
  text: { justifyContent: 'flex-end', paddingTop: space.sm },
  figures: { paddingTop: space.xs, paddingBottom: space.sm },
});
