import { UNIT_CODES, type UnitCode } from '@cbq/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '../form/fields';
import { SettingList } from './SettingList';

export function UnitList(): ReactNode {
  const { t } = useTranslation();
  const meaningOf = (code: UnitCode): string => `${t(`team.unit_${code}`)} (${code})`;
  const options = [
    { value: '', label: t('common.choose') },
    ...UNIT_CODES.map((value) => ({ value, label: meaningOf(value) })),
  ];
  return (
    <SettingList
      resource="units"
      icon="straighten"
      texts={{
        title: t('team.units'),
        hint: t('team.unitsHint'),
        add: t('team.newUnit'),
        edit: t('team.editUnit'),
        afterDelete: t('team.deleteUnit'),
      }}
      detailOf={({ code }) => meaningOf(code)}
      renderFields={(control) => (
        <>
          <TextField
            control={control}
            name="name"
            label={t('common.name')}
            hint={t('team.unitNameHint')}
            required
            autoCapitalize="none"
            autoCorrect={false}
          />
          <SelectField control={control} name="code" label={t('team.unitCode')} required options={options} />
        </>
      )}
    />
  );
}
