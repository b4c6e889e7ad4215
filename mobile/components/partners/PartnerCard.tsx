import type { Row } from '@cbq/domain/models';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';

export const kindsText = (t: TFunction, { kind }: Row<'partners'>): string =>
  kind.map((name) => t(`partners.kind_${name}`)).join(' · ');

export function PartnerCard({ partner }: { partner: Row<'partners'> }): ReactNode {
  const { t } = useTranslation();
  const { id, name, oib, city, archived } = partner;
  return (
    <RecordCard
      title={name}
      status={archived && { label: t('partners.archived') }}
      onPress={() => router.push(`/partners/${id}`)}
    >
      <InfoLine icon="handshake" text={kindsText(t, partner)} />
      <InfoLine icon="badge" text={oib && `${t('common.oib')} ${oib}`} />
      <InfoLine icon="place" text={city} />
    </RecordCard>
  );
}
