import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { layout } from '@/styles/theme';

import { TotalLine } from '../data/TotalLine';
import { AppText } from '../ui/AppText';

export function ItemFigures({ row: { node, amount } }: { row: OutlineRow }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isItem = node.kind === 'item';
  return (
    <View style={layout.card}>
      {isItem && (
        <>
          <TotalLine
            minor
            label={t('common.quantity')}
            value={`${format.quantity(node.quantity)} ${node.unit}`}
          />
          {!!node.formula && (
            <AppText variant="small" tone="neutral" figure>
              {node.formula}
            </AppText>
          )}
          <TotalLine minor label={t('common.unitPrice')} value={format.euro(node.unit_price)} />
        </>
      )}
      <TotalLine ruled={isItem} label={t('common.amount')} value={format.euro(amount)} />
    </View>
  );
}
