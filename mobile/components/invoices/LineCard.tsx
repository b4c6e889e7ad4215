import { vatKindOf } from '@cbq/domain/invoices/vat';
import type { InvoiceLine } from '@cbq/domain/models/invoice';
import { lineAmount } from '@cbq/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';

interface LineCardProps {
  line: InvoiceLine;
  index: number;
  /** Left out when the line cannot be edited. */
  onPress?: () => void;
}

export function LineCard({ line, index, onPress }: LineCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { text, unit, quantity, unit_price, classification_code: kpd } = line;
  const Frame = onPress ? Tappable : View;
  return (
    <Frame style={layout.card} {...(onPress && { onPress })}>
      <AppText bold numberOfLines={onPress && 4}>
        {text}
      </AppText>
      <View style={layout.row}>
        <AppText variant="small" tone="neutral" style={layout.fill}>
          {`${format.quantity(quantity)} ${unit} × ${format.euro(unit_price)}`}
        </AppText>
        <AppText figure bold>
          {format.euro(lineAmount(quantity, unit_price))}
        </AppText>
      </View>
      <View style={layout.wrap}>
        <Pill label={`#${index + 1}`} />
        <Pill label={t(`invoices.vat_${vatKindOf(line)}`)} />
        <Pill label={kpd || t('invoices.noKpd')} tone={kpd ? 'neutral' : 'warning'} />
      </View>
    </Frame>
  );
}
