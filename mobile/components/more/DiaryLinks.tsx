import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../data/MenuRow';
import { CREW_ICONS } from '../diary/CrewScreen';

export function DiaryLinks(): ReactNode {
  const { t } = useTranslation();
  return (['workers', 'machines'] as const).map((crew) => (
    <MenuRow
      key={crew}
      icon={CREW_ICONS[crew]}
      label={t(`diary.${crew}`)}
      onPress={() => router.push(`/${crew}`)}
    />
  ));
}
