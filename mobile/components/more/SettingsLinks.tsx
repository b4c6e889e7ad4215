import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/hooks/core/useStore';

import { MenuRow } from '../data/MenuRow';
import { Group } from '../layout/Group';

const SETTINGS = [
  { name: 'members', icon: 'groups' },
  { name: 'company', icon: 'business' },
  { name: 'series', icon: 'format-list-numbered' },
  { name: 'units', icon: 'straighten' },
] as const;

export function SettingsLinks(): ReactNode {
  const { t } = useTranslation();
  if (useActor().role !== 'admin') return null;
  return (
    <Group title={t('common.groupCompany')}>
      {SETTINGS.map(({ name, icon }) => (
        <MenuRow
          key={name}
          icon={icon}
          label={t(`team.${name}`)}
          onPress={() => router.push(`/settings/${name}`)}
        />
      ))}
    </Group>
  );
}
