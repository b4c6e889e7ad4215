import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../data/MenuRow';

export function PartnerLinks(): ReactNode {
  const { t } = useTranslation();
  return <MenuRow icon="handshake" label={t('partners.title')} onPress={() => router.push('/partners')} />;
}
