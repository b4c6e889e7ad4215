import type { RowInput } from '@cbq/domain/models';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '../form/AddressFields';
import { CheckField, TextField } from '../form/fields';

export function CompanyFields({
  control,
  isNew,
}: {
  control: Control<RowInput<'companies'>>;
  isNew?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t('account.companyName')} required autoFocus={isNew} />
      <TextField control={control} name="oib" label={t('common.oib')} required inputMode="numeric" />
      <AddressFields control={control} required />
      <TextField
        control={control}
        name="iban"
        label={t('team.iban')}
        hint={t('team.ibanHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CheckField control={control} name="vat_payer" label={t('common.vatPayer')} />
    </>
  );
}
