import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../form/fields';
import { SettingList } from './SettingList';

export function SeriesList(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingList
      resource="invoice-series"
      icon="format-list-numbered"
      keepOne
      texts={{
        title: t('team.series'),
        hint: t('team.seriesHint'),
        add: t('team.newSeries'),
        edit: t('team.editSeries'),
        afterDelete: t('team.deleteSeries'),
      }}
      detailOf={({ name }) => t('team.seriesNumbers', { name })}
      renderFields={(control) => (
        <TextField
          control={control}
          name="name"
          label={t('team.seriesName')}
          hint={t('team.seriesNameHint')}
          required
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    />
  );
}
