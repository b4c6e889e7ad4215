import { isUnpriced, lacksQuantity, rowTitle } from '@cbq/domain/boq/outline';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout, palette, space, TOUCH_SIZE } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { BillRowProps } from './row-props';
import { TableCells } from './TableCells';

function SectionLine(row: BillRowProps): ReactNode {
  const { node, amount, depth, collapsed, onEvent } = row;
  const format = useFormat();
  return (
    <Tappable
      aria-expanded={!collapsed}
      onPress={() => onEvent(node, { type: 'open' })}
      onLongPress={() => onEvent(node, { type: 'select' })}
      style={[layout.row, layout.fill, styles.section, { paddingLeft: Math.min(depth, 4) * space.sm }]}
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

function ItemLines({ node, number, amount, onEvent }: BillRowProps): ReactNode {
  const format = useFormat();
  const select = (): void => onEvent(node, { type: 'select' });
  return (
    <View style={layout.fill}>
      <Tappable
        onPress={() => onEvent(node, { type: 'open' })}
        onLongPress={select}
        style={[styles.line, styles.text]}
      >
        <AppText numberOfLines={2}>
          <AppText bold tone="primary">
            {number}
          </AppText>{' '}
          {node.short_text}
        </AppText>
      </Tappable>
      <Tappable
        onPress={() => onEvent(node, { type: 'edit' })}
        onLongPress={select}
        style={[layout.row, styles.line]}
      >
        <AppText
          variant="small"
          tone={isUnpriced(node) || lacksQuantity(node) ? 'warning' : 'neutral'}
          style={layout.fill}
        >
          {[format.quantity(node.quantity), node.unit, '×', format.money(node.unit_price)]
            .filter(Boolean)
            .join(' ')}
          {!!node.formula && <AppText variant="caption" tone="neutral">{`\n${node.formula}`}</AppText>}
        </AppText>
        <AppText bold figure>
          {format.money(amount)}
        </AppText>
      </Tappable>
    </View>
  );
}

export const BillRow = memo(function BillRow(row: BillRowProps): ReactNode {
  const { node, table, marked, selected, selecting, onEvent } = row;
  const { t } = useTranslation();
  const name = rowTitle(row);
  const section = node.kind === 'section';
  return (
    <View
      style={[styles.row, section && styles.sectionRow, marked && styles.marked, selected && styles.selected]}
    >
      {section ? <SectionLine {...row} /> : table ? <TableCells {...row} /> : <ItemLines {...row} />}
      {selecting ? (
        <IconButton
          role="checkbox"
          aria-checked={selected}
          icon={selected ? 'check-box' : 'check-box-outline-blank'}
          label={name}
          onPress={() => onEvent(node, { type: 'select' })}
        />
      ) : (
        <IconButton
          icon="more-vert"
          color={palette.textSecondary}
          label={t('boq.actionsFor', { name })}
          onPress={() => onEvent(node, { type: 'menu' })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.ground,
  },
  sectionRow: { backgroundColor: palette.primaryTint },
  marked: { backgroundColor: palette.successTint },
  selected: { backgroundColor: palette.warningTint },
  section: { minHeight: TOUCH_SIZE, paddingRight: space.sm },
  line: { minHeight: 44, paddingHorizontal: space.sm },
  text: { justifyContent: 'flex-end', paddingTop: space.sm },
});
