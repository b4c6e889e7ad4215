import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRowForm } from '@/hooks/core/useRowForm';
import { useActor, useRow } from '@/hooks/core/useStore';

import { FormScreen } from '../form/FormScreen';
import { Banner } from '../ui/Banner';
import { ProfileFields } from './ProfileFields';

export function ProfileForm(): ReactNode {
  const { t } = useTranslation();
  const self = useRow('members', useActor().member_id);
  const form = useRowForm('members', self);
  return (
    <FormScreen title={t('team.profile')} subtitle={self?.email} form={form}>
      <Banner message={t('team.profileHint')} />
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}
