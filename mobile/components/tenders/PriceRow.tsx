import { lineAmount } from '@cbq/domain/money';
import { type BriefRow, titleOf } from '@cbq/domain/tenders/rows';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { type Bid, useOpenTender } from '@/hooks/tenders/useComparison';
import { usePriceEntry } from '@/hooks/tenders/usePriceEntry';
import type { OnTyped } from '@/hooks/tenders/useTypedBid';
import { layout, palette, space } from '@/styles/theme';

import { DecimalBox } from '../form/DecimalBox';
import { AppText } from '../ui/AppText';
import { RowLabel } from './RowLabel';

interface PriceRowProps {
  item: BriefRow;
  bid: Bid;
  inputRef: Ref<TextInput>;
  onTyped: OnTyped;
  onNext: () => void;
}

export function PriceRow({ item, bid, inputRef, onTyped, onNext }: PriceRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { tender } = useOpenTender();
  const { value, price, error, type, save } = usePriceEntry(tender.id, bid, item, onTyped);
  return (
    <View style={[layout.columns, styles.row]}>
      <View style={layout.fill}>
        <RowLabel row={item} />
        {price !== null && (
          <AppText variant="caption" bold tone="primary">
            {format.euro(lineAmount(item.quantity, price))}
          </AppText>
        )}
      </View>
      <DecimalBox
        ref={inputRef}
        hideLabel
        label={t('tenders.priceFor', { item: titleOf(item) })}
        placeholder="—"
        suffix="€"
        readOnly={tender.status === 'awarded'}
        returnKeyType="next"
        blurOnSubmit={false}
        value={value}
        error={error}
        onChange={type}
        onBlur={save}
        onSubmitEditing={() => save() && onNext()}
        style={styles.price}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  price: { width: 136 },
});
