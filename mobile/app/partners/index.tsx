import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { PartnerList } from '@/components/partners/PartnerList';

export default function PartnersRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('partners.title')}>
      <PartnerList />
    </Screen>
  );
}
