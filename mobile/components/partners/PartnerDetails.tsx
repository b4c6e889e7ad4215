import type { Row } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { InfoLine } from '../data/InfoLine';
import { MenuRow } from '../data/MenuRow';
import { RecordCard } from '../data/RecordCard';
import { Group } from '../layout/Group';
import { kindsText } from './PartnerCard';

/** A tablet may have no app that calls, which is no error. */
const reach = (url: string): void => void Linking.openURL(url).catch(() => undefined);

export function PartnerDetails({ partner }: { partner: Row<'partners'> }): ReactNode {
  const { t } = useTranslation();
  const { oib, vat_payer, address, postal_code, city, country, email, phone } = partner;
  const place = [address, `${postal_code} ${city}`.trim(), country !== 'HR' && country];
  return (
    <>
      <RecordCard title={partner.name}>
        <InfoLine icon="handshake" text={kindsText(t, partner)} />
        <InfoLine icon="badge" text={oib && `${t('common.oib')} ${oib}`} />
        <InfoLine icon="percent" text={t(vat_payer ? 'common.vatPayer' : 'partners.notVatPayer')} />
        <InfoLine icon="place" text={place.filter(Boolean).join(', ')} />
      </RecordCard>
      {!!(phone || email) && (
        <Group title={t('partners.contact')}>
          {!!phone && (
            <MenuRow icon="call" label={phone} onPress={() => reach(`tel:${phone.replace(/[^\d+]/g, '')}`)} />
          )}
          {!!email && <MenuRow icon="mail-outline" label={email} onPress={() => reach(`mailto:${email}`)} />}
        </Group>
      )}
    </>
  );
}
