import { DECIMAL_PATTERN, isZero } from '@cbq/domain/decimal';
import { amountOfRow } from '@cbq/domain/library/basket';
import { canPrice } from '@cbq/domain/roles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useActor } from '@/hooks/core/useStore';
import type { BasketState } from '@/hooks/picker/useBasket';
import { layout, palette } from '@/styles/theme';
import { newId } from '@/utils/ids';

import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { DecimalBox } from '../form/DecimalBox';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';

export function BasketLines({
  basket,
  onEdit,
}: {
  basket: BasketState;
  onEdit: (id: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [percent, setPercent] = useState(basket.percent ?? null);
  const unreadable = (value: string | null): boolean => value !== null && !DECIMAL_PATTERN.test(value);
  const splice = (from: number, count: number, ...added: BasketState['lines']): void =>
    basket.changeLines((lines) => [...lines.slice(0, from), ...added, ...lines.slice(from + count)]);

  return (
    <>
      {basket.lines.map((line, at) => {
        const row = basket.rows[at];
        const above = basket.lines[at - 1];
        return (
          <View key={line.node.id} style={layout.card}>
            <Tappable onPress={() => onEdit(line.node.id)}>
              <AppText numberOfLines={2}>{line.node.short_text}</AppText>
              {row && (
                <AppText
                  variant="small"
                  tone="neutral"
                >{`${format.quantity(row.quantity)} ${row.unit} × ${format.money(row.unit_price)}`}</AppText>
              )}
            </Tappable>
            <View style={layout.row}>
              <IconButton
                icon="arrow-upward"
                label={t('picker.moveUp')}
                disabled={!above}
                onPress={() => above && splice(at - 1, 2, line, above)}
              />
              <IconButton
                icon="content-copy"
                label={t('picker.repeat')}
                onPress={() => splice(at + 1, 0, { ...line, node: { ...line.node, id: newId() } })}
              />
              <IconButton
                icon="delete-outline"
                label={t('common.remove')}
                color={palette.dangerDark}
                onPress={() => splice(at, 1)}
              />
              <View style={layout.fill} />
              {row && !isZero(row.quantity) ? (
                <AppText bold figure>
                  {format.euro(amountOfRow(row))}
                </AppText>
              ) : (
                <Pill tone="warning" label={t('picker.noQuantity')} />
              )}
            </View>
          </View>
        );
      })}
      {canPrice(useActor()) && (
        <DecimalBox
          signed
          label={t('picker.percent')}
          suffix="%"
          value={percent}
          error={unreadable(percent) ? t('picker.percentUnread') : undefined}
          onChange={(value) => {
            setPercent(value);
            basket.change({ percent: unreadable(value) ? null : value });
          }}
        />
      )}
    </>
  );
}
