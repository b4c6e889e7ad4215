import { lineAmount } from '@cbq/domain/money';
import { lowestPrices } from '@cbq/domain/tenders/comparison';
import type { BriefRow } from '@cbq/domain/tenders/rows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import type { Bid } from '@/hooks/tenders/useComparison';
import { layout, palette, space } from '@/styles/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { GridCell, type GridFrame, GridLine } from './GridLine';
import { RowLabel } from './RowLabel';

/** Each bidder's unit price for an item, over its amount. */
export function ComparedRow({
  row,
  bids,
  frame,
}: {
  row: BriefRow;
  bids: Bid[];
  frame: GridFrame;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const label = <RowLabel row={row} />;
  if (row.kind === 'section') return <GridLine frame={frame} label={label} ground={palette.primaryTint} />;

  const prices = bids.map(({ priceOf }) => priceOf(row.id));
  const lowest = lowestPrices(prices);
  const words = { noPrice: t('tenders.noPrice'), lowest: t('tenders.lowest') };
  return (
    <GridLine frame={frame} label={label}>
      {bids.map(({ partnerId, name }, at) => {
        const price = prices[at];
        const figure = price && format.money(price);
        const spoken = `${name}: ${figure ?? words.noPrice}${lowest[at] ? `, ${words.lowest}` : ''}`;
        return (
          <GridCell key={partnerId} frame={frame} spoken={spoken} style={lowest[at] && styles.lowest}>
            <View style={[layout.row, styles.price]}>
              {lowest[at] && <Icon name="check" size={16} color={palette.successDark} />}
              <AppText figure variant="small" bold={lowest[at]} tone={lowest[at] ? 'success' : undefined}>
                {figure ?? '—'}
              </AppText>
            </View>
            {price && (
              <AppText figure variant="caption" tone="neutral">
                {format.money(lineAmount(row.quantity, price))}
              </AppText>
            )}
          </GridCell>
        );
      })}
    </GridLine>
  );
}

const styles = StyleSheet.create({
  lowest: { backgroundColor: palette.successTint },
  price: { gap: space.xs },
});
