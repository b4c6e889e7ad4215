import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NamedList } from '../data/NamedList';
import { TextField } from '../form/fields';
import { Screen } from '../layout/Screen';

export function SeriesList(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('team.series')}>
      <NamedList
        resource="invoice-series"
        icon="format-list-numbered"
        keepOne
        unique
        texts={{
          about: t('team.seriesHint'),
          add: t('team.newSeries'),
          afterDelete: t('team.deleteSeries'),
        }}
        detailsOf={({ name }) => [t('team.seriesNumbers', { name })]}
        renderFields={(control, series) => (
          <TextField
            control={control}
            name="name"
            label={t('team.seriesName')}
            hint={t('team.seriesNameHint')}
            required
            autoFocus={!series}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      />
    </Screen>
  );
}
