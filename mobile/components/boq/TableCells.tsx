import { type BillColumn, COLUMNS } from '@cbq/domain/boq/cells';
import { isZero } from '@cbq/domain/decimal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout, palette, space, TOUCH_SIZE } from '@/styles/theme';

import { steady } from '../buttons/steady';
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

export const TableHeading = memo(function TableHeading({ inset }: { inset: number }): ReactNode {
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
});

interface ClosedCellProps {
  number: string;
  column: BillColumn;
  value: string;
  formula: string;
  focused: boolean;
  onPress: () => void;
}

const ClosedCell = steady(function ClosedCell({
  column,
  number,
  value,
  formula,
  focused,
  onPress,
}: ClosedCellProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const show = column === 'quantity' ? format.quantity : format.money;
  const text = isFigure(column) ? show(value) : value;
  return (
    <Tappable
      ref={focused ? takeFocus : undefined}
      aria-label={`${t(LABELS[column])} ${number}: ${text}`}
      style={[styles.cell, styles.target, styles[column]]}
      onPress={onPress}
    >
      <AppText
        variant="small"
        numberOfLines={2}
        figure={isFigure(column)}
        tone={isFigure(column) && isZero(value) ? 'warning' : undefined}
      >
        {text}
      </AppText>
      {!!formula && (
        <AppText variant="caption" tone="neutral" figure numberOfLines={1}>
          {formula}
        </AppText>
      )}
    </Tappable>
  );
});

/** An item on a wide window. */
export function TableCells({ node, number, amount, cursor, cells, onEvent }: BillRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Tappable onPress={() => onEvent(node, 'open')} style={[styles.cell, styles.target, styles.number]}>
        <AppText variant="small" tone="primary" style={styles.link}>
          {number}
        </AppText>
      </Tappable>
      {COLUMNS.map((column) =>
        cursor?.column === column && cursor.state !== 'resting' ? (
          <CellInput
            {...{ node, column, cells }}
            key={node.id}
            label={`${t(LABELS[column])} ${number}`}
            refusedText={cursor.refusedText}
            style={[styles[column], isFigure(column) && styles.right]}
          />
        ) : (
          <ClosedCell
            {...{ number, column }}
            key={column}
            value={node[column]}
            formula={column === 'quantity' ? node.formula : ''}
            focused={cursor?.column === column}
            onPress={() => onEvent(node, column)}
          />
        ),
      )}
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
