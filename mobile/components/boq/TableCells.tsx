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

const takeFocus = (cell: View | null): void => cell?.focus();

export function TableHeading({ inset }: { inset: number }): ReactNode {
  const { t } = useTranslation();
  const heading = { variant: 'caption', tone: 'neutral', bold: true } as const;
  return (
    <View style={[styles.heading, { paddingLeft: inset }]}>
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

function TableCell({ row, column }: { row: BillRowProps; column: BillColumn }): ReactNode {
  const { node, number, cursor, cells, onEvent } = row;
  const { t } = useTranslation();
  const format = useFormat();
  const label = `${t(LABELS[column])} ${number}`;
  const state = cursor?.column === column ? cursor.state : undefined;
  if (state === 'typing' || state === 'refused')
    return (
      <CellInput
        {...{ node, column, label, cells }}
        key={node.id}
        refusedText={cursor?.refusedText}
        style={[styles[column], isFigure(column) && styles.right]}
      />
    );

  const show = column === 'quantity' ? format.quantity : format.money;
  const text = isFigure(column) ? show(node[column]) : node[column];
  return (
    <Tappable
      ref={state === 'resting' ? takeFocus : undefined}
      aria-label={`${label}: ${text}`}
      style={[styles.cell, styles.target, styles[column]]}
      onPress={() => onEvent(node, column)}
    >
      <AppText
        variant="small"
        numberOfLines={2}
        figure={isFigure(column)}
        tone={isFigure(column) && isZero(node[column]) ? 'warning' : undefined}
      >
        {text}
      </AppText>
      {column === 'quantity' && !!node.formula && (
        <AppText variant="caption" tone="neutral" figure numberOfLines={1}>
          {node.formula}
        </AppText>
      )}
    </Tappable>
  );
}

/** An item on a wide window. */
export function TableCells(row: BillRowProps): ReactNode {
  const format = useFormat();
  return (
    <>
      <Tappable
        onPress={() => row.onEvent(row.node, 'open')}
        style={[styles.cell, styles.target, styles.number]}
      >
        <AppText variant="small" tone="primary" style={styles.link}>
          {row.number}
        </AppText>
      </Tappable>
      {COLUMNS.map((column) => (
        <TableCell key={column} row={row} column={column} />
      ))}
      <AppText variant="small" bold figure style={[styles.cell, styles.amount]}>
        {format.money(row.amount)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    ...layout.row,
    gap: 0,
    paddingVertical: space.sm,
    paddingRight: TOUCH_SIZE,
    backgroundColor: palette.panel,
  },
  cell: { paddingHorizontal: space.sm },
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  right: { textAlign: 'right' },
  number: { width: 84 },
  short_text: { flex: 1, minWidth: 0 },
  unit: { width: 72 },
  quantity: { width: 132 },
  unit_price: { width: 120 },
  amount: { width: 120 },
});
