import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useOpenTender } from '@/hooks/tenders/useComparison';
import { layout } from '@/styles/theme';

import { TotalLine } from '../data/TotalLine';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Pill } from '../ui/Pill';
import { OfferImporter } from './OfferImporter';
import { bidPill } from './pills';
import { PriceList } from './PriceList';

export function OfferScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { partnerId } = useLocalSearchParams<{ partnerId: string }>();
  const { state, tender, rows, bids } = useOpenTender();
  const bid = bids.find((each) => each.partnerId === partnerId);
  if (!bid) return <Screen title={tender.title} state="missing" />;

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
      {tender.status !== 'awarded' && <OfferImporter tenderId={tender.id} bid={bid} />}
      <PriceList rows={rows} bid={bid} />
    </Screen>
  );
}
