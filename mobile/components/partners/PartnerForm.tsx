import type { Row } from '@cbq/domain/models';
import { PARTNER_KINDS } from '@cbq/domain/models/partner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRowForm } from '@/hooks/core/useRowForm';
import { layout } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { AddressFields } from '../form/AddressFields';
import { FieldFrame, type InputProps } from '../form/FieldFrame';
import { bind, CheckField, TextField } from '../form/fields';
import { FormScreen } from '../form/FormScreen';
import { Group } from '../layout/Group';

function KindBox({ value, onChange, ...frame }: InputProps<Row<'partners'>['kind']>): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={frame.label} style={layout.wrap}>
        {PARTNER_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`partners.kind_${kind}`)}
            selected={value.includes(kind)}
            onPress={() => onChange(PARTNER_KINDS.filter((each) => value.includes(each) !== (each === kind)))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
const KindField = bind(KindBox);

export function PartnerForm({ partner }: { partner?: Row<'partners'> }): ReactNode {
  const { t } = useTranslation();
  const form = useRowForm('partners', partner);
  const { control } = form;
  return (
    <FormScreen title={t(partner ? 'partners.edit' : 'partners.new')} form={form}>
      <TextField control={control} name="name" label={t('common.name')} required autoFocus={!partner} />
      <KindField control={control} name="kind" label={t('partners.kind')} />
      <TextField
        control={control}
        name="oib"
        label={t('common.oib')}
        hint={t('partners.oibHint')}
        inputMode="numeric"
      />
      <CheckField control={control} name="vat_payer" label={t('common.vatPayer')} />
      <CheckField control={control} name="private_person" label={t('partners.privatePerson')} />
      <AddressFields control={control} />
      <TextField
        control={control}
        name="country"
        label={t('partners.country')}
        hint={t('partners.countryHint')}
        autoCapitalize="characters"
      />
      <Group title={t('partners.contact')}>
        <TextField
          control={control}
          name="email"
          label={t('common.email')}
          inputMode="email"
          autoCapitalize="none"
        />
        <TextField control={control} name="phone" label={t('partners.phone')} inputMode="tel" />
      </Group>
    </FormScreen>
  );
}
