import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useOpenTender } from '@/hooks/tenders/useComparison';
import { useTenderActions } from '@/hooks/tenders/useTenderActions';
import { palette, space } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';
import { GridCell, type GridFrame, GridLine } from './GridLine';
import { bidPill } from './pills';

/** The grid's last line: each bidder's total, and Award. */
export function ComparedTotals({ frame }: { frame: GridFrame }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { tender, bids } = useOpenTender();
  const { award } = useTenderActions(tender);
  return (
    <GridLine
      frame={frame}
      ground={palette.panel}
      label={<AppText bold>{`${t('common.total')} (€)`}</AppText>}
    >
      {bids.map((bid) => {
        const { partnerId, name, priced, total } = bid;
        const pill = bidPill(t, bid);
        return (
          <GridCell key={partnerId} frame={frame} style={styles.cell}>
            <View testID="bid-total" style={styles.total}>
              <AppText figure bold variant="small" tone="primary">
                {priced > 0 ? format.money(total) : '—'}
              </AppText>
              {pill && <Pill {...pill} />}
            </View>
            {partnerId === tender.awarded_partner_id && <Pill label={t('tenders.winner')} tone="primary" />}
            {tender.status !== 'awarded' && priced > 0 && (
              <PushButton
                label={t('tenders.award')}
                aria-label={t('tenders.awardTo', { name })}
                onPress={() => award(bid)}
              />
            )}
          </GridCell>
        );
      })}
    </GridLine>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'space-between', gap: space.sm },
  total: { alignItems: 'flex-end', gap: space.xs },
});
