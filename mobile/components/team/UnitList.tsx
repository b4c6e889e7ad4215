import { UNIT_CODES, type UnitCode } from '@cbq/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NamedList } from '../data/NamedList';
import { SelectField, TextField } from '../form/fields';
import { Screen } from '../layout/Screen';

export function UnitList(): ReactNode {
  const { t } = useTranslation();
  const meaningOf = (code: UnitCode): string => `${t(`team.unit_${code}`)} (${code})`;
  const options = [
    { value: '', label: t('common.choose') },
    ...UNIT_CODES.map((value) => ({ value, label: meaningOf(value) })),
  ];
  return (
    <Screen title={t('team.units')}>
      <NamedList
        resource="units"
        icon="straighten"
        unique
        texts={{
          about: t('team.unitsHint'),
          add: t('team.newUnit'),
          afterDelete: t('team.deleteUnit'),
        }}
        detailsOf={({ code }) => [meaningOf(code)]}
        renderFields={(control, unit) => (
          <>
            <TextField
              control={control}
              name="name"
              label={t('common.name')}
              hint={t('team.unitNameHint')}
              required
              autoFocus={!unit}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <SelectField
              control={control}
              name="code"
              label={t('team.unitCode')}
              required
              options={options}
            />
          </>
        )}
      />
    </Screen>
  );
}
