import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { type Bid, useOpenTender } from '@/hooks/tenders/useComparison';
import { useTypedBid } from '@/hooks/tenders/useTypedBid';
import { layout, space } from '@/styles/theme';

import { TotalLine } from '../data/TotalLine';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Pill } from '../ui/Pill';
import { OfferImporter } from './OfferImporter';
import { bidPill } from './pills';
import { PriceList } from './PriceList';

function Offer({ saved }: { saved: Bid }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, tender, rows } = useOpenTender();
  const { bid, onTyped } = useTypedBid(saved);
  const { name, priced, missing, total } = bid;
  const pill = bidPill(t, bid);
  const footer = (
    <>
      <View style={layout.row}>
        <AppText variant="small" tone="neutral" style={layout.fill}>
          {t('tenders.pricedOf', { priced, count: priced + missing })}
        </AppText>
        {pill && <Pill {...pill} />}
      </View>
      <TotalLine label={t('common.total')} value={format.euro(total)} />
    </>
  );
  return (
    <Screen title={name} subtitle={tender.title} state={state} footer={footer}>
      <View style={[layout.column, layout.tightStack, styles.head]}>
        {tender.status === 'awarded' ? (
          <Banner icon="lock-outline" message={t('tenders.frozen')} />
        ) : (
          <OfferImporter tenderId={tender.id} bid={saved} />
        )}
      </View>
      <PriceList rows={rows} bid={saved} onTyped={onTyped} />
    </Screen>
  );
}

export function OfferScreen(): ReactNode {
  const { partnerId } = useLocalSearchParams<{ partnerId: string }>();
  const { tender, bids } = useOpenTender();
  const bid = bids.find((each) => each.partnerId === partnerId);
  return bid ? <Offer saved={bid} /> : <Screen title={tender.title} state="missing" />;
}

const styles = StyleSheet.create({ head: { paddingHorizontal: space.lg, paddingTop: space.md } });
