import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanRead, useCanWrite } from '@/hooks/core/useStore';
import { CREWS } from '@/hooks/diary/crews';

import { MenuRow } from '../data/MenuRow';
import { Group } from '../layout/Group';

/** The company's lists, for those who work in projects. */
export function RecordLinks(): ReactNode {
  const { t } = useTranslation();
  const readsInvoices = useCanRead('invoices');
  const classifies = useCanWrite('classifications');
  if (!useCanRead('boqs')) return null;
  return (
    <Group title={t('common.groupRecords')}>
      <MenuRow icon="handshake" label={t('partners.title')} onPress={() => router.push('/partners')} />
      {readsInvoices && (
        <MenuRow icon="receipt-long" label={t('invoices.title')} onPress={() => router.push('/invoices')} />
      )}
      {(['workers', 'machines'] as const).map((crew) => (
        <MenuRow
          key={crew}
          icon={CREWS[crew].icon}
          label={t(`diary.${crew}`)}
          onPress={() => router.push(`/${crew}`)}
        />
      ))}
      {classifies && (
        <MenuRow
          icon="account-tree"
          label={t('projects.classifications')}
          onPress={() => router.push('/classifications')}
        />
      )}
    </Group>
  );
}
