import type { NewNode } from '@cbq/domain/boq/operations';
import { isZero } from '@cbq/domain/decimal';
import { type BasketLine, isPercent, sumOfRows } from '@cbq/domain/library/basket';
import { shortTitle } from '@cbq/domain/library/search/preview';
import { canPrice } from '@cbq/domain/roles';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useActor } from '@/hooks/core/useStore';
import type { BasketState } from '@/hooks/picker/useBasket';
import { layout, palette, space } from '@/styles/theme';
import { newId } from '@/utils/ids';

import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { DecimalBox } from '../form/DecimalBox';
import { ResultFrame } from '../library/ResultFrame';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Pill } from '../ui/Pill';

interface BasketLinesProps {
  basket: BasketState;
  openId: string | undefined;
  onEdit: (id: string) => void;
}

function PercentBox({ basket }: { basket: BasketState }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(basket.percent);
  return (
    <DecimalBox
      signed
      label={t('picker.percent')}
      suffix="%"
      value={typed}
      error={typed === null || isPercent(typed) ? undefined : t('picker.percentUnread')}
      onChange={(value) => {
        setTyped(value);
        basket.change({ percent: value !== null && isPercent(value) ? value : null });
      }}
    />
  );
}

function Figures({ row }: { row: NewNode | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={layout.row}>
      <AppText variant="small" tone="neutral" style={layout.fill}>
        {row && `${format.quantity(row.quantity)} ${row.unit} × ${format.money(row.unit_price)}`}
      </AppText>
      {!row || isZero(row.quantity) ? (
        <Pill tone={row ? 'warning' : 'danger'} label={t(row ? 'picker.noQuantity' : 'picker.unreadLine')} />
      ) : (
        <AppText bold figure>
          {format.euro(sumOfRows([row]))}
        </AppText>
      )}
    </View>
  );
}

export function BasketLines({ basket, openId, onEdit }: BasketLinesProps): ReactNode {
  const { t } = useTranslation();
  const { lines, rows } = basket;
  const mayPrice = canPrice(useActor());
  const splice = (from: number, count: number, ...added: BasketLine[]): void =>
    basket.changeLines((now) => [...now.slice(0, from), ...added, ...now.slice(from + count)]);

  const renderLine = ({ item: line, index: at }: { item: BasketLine; index: number }): ReactNode => {
    const [above, below] = [lines[at - 1], lines[at + 1]];
    return (
      <ResultFrame outlined={line.node.id === openId}>
        <Tappable testID="basket-line" onPress={() => onEdit(line.node.id)} style={styles.line}>
          <AppText>{shortTitle(line.node.short_text)}</AppText>
          <Figures row={rows[at]} />
        </Tappable>
        <View style={styles.tools}>
          <IconButton
            icon="arrow-upward"
            label={t('boq.moveUp')}
            disabled={!above}
            onPress={() => above && splice(at - 1, 2, line, above)}
          />
          <IconButton
            icon="arrow-downward"
            label={t('boq.moveDown')}
            disabled={!below}
            onPress={() => below && splice(at, 2, below, line)}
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
        </View>
      </ResultFrame>
    );
  };

  return (
    <View style={layout.fill}>
      <FlashList
        data={lines}
        extraData={[rows, openId]}
        keyExtractor={({ node }) => node.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={mayPrice && lines.length > 0 ? <PercentBox basket={basket} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="shopping-basket"
            title={t('picker.emptyBasket')}
            hint={t('picker.emptyBasketHint')}
          />
        }
        renderItem={(entry) => <View style={styles.slot}>{renderLine(entry)}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.md },
  slot: { paddingTop: space.sm },
  line: { gap: 2, paddingHorizontal: space.md, paddingTop: space.sm },
  tools: { flexDirection: 'row', justifyContent: 'flex-end' },
});
