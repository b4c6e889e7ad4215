import { type BillColumn, COLUMNS } from '@cbq/domain/boq/cells';
import { isZero } from '@cbq/domain/decimal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout, palette, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { CellInput } from './CellInput';
import type { BillRowProps } from './row-props';

const LABELS = {
  short_text: 'common.shortText',
  unit: 'common.unit',
  quantity: 'common.quantity',
  unit_price: 'common.unitPrice',
} as const;
const isFigure = (column: BillColumn): boolean => column === 'quantity' || column === 'unit_price';

export function TableHeading(): ReactNode {
  const { t } = useTranslation();
  const heading = { variant: 'caption', tone: 'neutral', bold: true } as const;
  return (
    <View style={styles.heading}>
      <AppText {...heading} style={[styles.cell, styles.number]}>
        {t('boq.numberShort')}
      </AppText>
      {COLUMNS.map((column) => (
        <AppText key={column} {...heading} figure={isFigure(column)} style={[styles.cell, styles[column]]}>
          {t(LABELS[column])}
        </AppText>
      ))}
      <AppText {...heading} figure style={[styles.cell, styles.amount]}>
        {t('common.amount')}
      </AppText>
    </View>
  );
}

/** An item on a wide window. */
export function TableCells({
  node,
  number,
  amount,
  editing,
  editable,
  mayPrice,
  selecting,
  onEvent,
  onSave,
}: BillRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const texts = {
    short_text: node.short_text,
    unit: node.unit,
    quantity: format.quantity(node.quantity),
    unit_price: format.money(node.unit_price),
  };
  return (
    <>
      <Tappable
        onPress={() => onEvent(node, { type: 'open' })}
        style={[styles.cell, styles.target, styles.number]}
      >
        <AppText variant="small" tone="primary">
          {number}
        </AppText>
      </Tappable>
      {COLUMNS.map((column) => {
        const label = `${t(LABELS[column])} ${number}`;
        const typable = editable && !selecting && (mayPrice || column !== 'unit_price');
        return editing === column ? (
          <CellInput
            key={`${node.id} ${column}`}
            node={node}
            column={column}
            label={label}
            style={[styles[column], isFigure(column) && styles.right]}
            onSave={(fields) => onSave(node, fields)}
            onLeave={(by) => onEvent(node, { type: 'leave', column, by })}
          />
        ) : (
          <Tappable
            key={column}
            aria-label={`${label}: ${texts[column]}`}
            style={[styles.cell, styles.target, styles[column]]}
            onPress={() => onEvent(node, typable ? { type: 'cell', column } : { type: 'open' })}
          >
            <AppText
              variant="small"
              numberOfLines={2}
              figure={isFigure(column)}
              tone={isFigure(column) && isZero(node[column]) ? 'warning' : undefined}
            >
              {texts[column]}
            </AppText>
            {column === 'quantity' && !!node.formula && (
              <AppText variant="caption" tone="neutral" figure numberOfLines={1}>
                {node.formula}
              </AppText>
            )}
          </Tappable>
        );
      })}
      <AppText variant="small" bold figure style={[styles.cell, styles.amount]}>
        {format.money(amount)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...layout.row,
    gap: 0,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: TOUCH_SIZE,
    backgroundColor: palette.panel,
  },
  cell: { paddingHorizontal: space.sm },
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  right: { textAlign: 'right' },
  number: { width: 76 },
  short_text: { flex: 1, minWidth: 0 },
  unit: { width: 72 },
  quantity: { width: 104 },
  unit_price: { width: 112 },
  amount: { width: 120 },
});
