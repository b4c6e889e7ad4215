import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/hooks/core/useStore';

import { Screen } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';

interface AdminOnlyProps {
  title: 'company' | 'members' | 'units' | 'series';
  children: ReactNode;
}

/** Other roles can reach a setting by its address, or from an invoice that lacks it, and learn whom to ask. */
export function AdminOnly({ title, children }: AdminOnlyProps): ReactNode {
  const { t } = useTranslation();
  if (useActor().role === 'admin') return children;
  return (
    <Screen title={t(`team.${title}`)}>
      <EmptyState icon="lock-outline" title={t('team.adminOnly')} hint={t('team.adminOnlyHint')} />
    </Screen>
  );
}
