import type { RowInput } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../form/fields';

export function ProfileFields({ control }: { control: Control<RowInput<'members'>> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t('team.fullName')} autoCapitalize="words" />
      <TextField
        control={control}
        name="oib"
        label={t('team.personalOib')}
        hint={t('team.personalOibHint')}
        inputMode="numeric"
      />
    </>
  );
}
