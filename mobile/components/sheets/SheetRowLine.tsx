import type { ImportTarget } from '@cbq/domain/sheets/mapping';
import type { PreviewRow } from '@cbq/domain/sheets/report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { palette, space, type Tone } from '@/styles/theme';

import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';

const TONES: Record<PreviewRow['kind'], Tone> = {
  section: 'primary',
  item: 'success',
  text: 'neutral',
  skipped: 'neutral',
  rejected: 'danger',
};

export interface SheetRowLineProps extends Partial<PreviewRow> {
  row: number;
  kind: PreviewRow['kind'];
  text: string;
  /** Given where rows of several sheets are listed together. */
  sheet?: string;
  /** Names the row's kind, as the bill or the library will take it. */
  into?: ImportTarget;
}

/** One row of a spreadsheet, as it was read. */
export function SheetRowLine(props: SheetRowLineProps): ReactNode {
  const { row, kind, number, text, unit, quantity, price, written, reason, sheet, into } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const asRead = (figure: string, cell: string | undefined): string =>
    cell && cell !== figure && /\D/.test(cell) ? t('sheets.readAs', { cell, figure }) : figure;
  const measure = [quantity && asRead(format.quantity(quantity), written?.quantity), unit]
    .filter(Boolean)
    .join(' ');
  const figures = [measure, price && asRead(format.money(price), written?.price)].filter(Boolean);
  const isFaint = kind === 'text' || kind === 'skipped';

  return (
    <View testID="sheet-row" style={styles.row}>
      <AppText
        variant="caption"
        tone="neutral"
        figure
        aria-label={t('sheets.row', { row })}
        style={styles.place}
      >
        {row}
      </AppText>
      <View style={styles.content}>
        {!!(number || text) && (
          <AppText
            variant="small"
            bold={kind === 'section'}
            tone={isFaint ? 'neutral' : undefined}
            numberOfLines={2}
          >
            {`${number ?? ''} ${text}`.trim()}
          </AppText>
        )}
        {kind === 'item' && figures.length > 0 && (
          <AppText variant="small" bold tone="primary">
            {figures.join(quantity ? '  ×  ' : '  ·  ')}
          </AppText>
        )}
        {!!reason && (
          <AppText variant="small" tone={kind === 'item' || kind === 'section' ? 'warning' : TONES[kind]}>
            {reason}
          </AppText>
        )}
        {!!sheet && (
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            {t('sheets.onSheet', { sheet })}
          </AppText>
        )}
      </View>
      {into && (
        <Pill
          tone={TONES[kind]}
          label={t(kind === 'section' && into === 'library' ? 'sheets.use_category' : `sheets.kind_${kind}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  place: { minWidth: 24, paddingTop: 2 },
  content: { flex: 1, gap: 2 },
});
