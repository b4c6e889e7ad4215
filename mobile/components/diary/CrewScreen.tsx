import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/core/useFormat';
import { useActor } from '@/hooks/core/useStore';
import { type Crew, CREWS } from '@/hooks/diary/crews';

import { NamedList } from '../data/NamedList';
import { DecimalField, TextField } from '../form/fields';
import { Screen } from '../layout/Screen';

/** The company's workers, or its machines. */
export function CrewScreen({ crew }: { crew: Crew }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const seesRates = useActor().role !== 'site';
  return (
    <Screen title={t(`diary.${crew}`)}>
      <NamedList
        resource={crew}
        icon={CREWS[crew].icon}
        texts={{
          add: t(`diary.new_${crew}`),
          empty: t(`diary.no_${crew}`),
          emptyHint: t('diary.noCrewHint'),
        }}
        detailsOf={({ hourly_rate }) => [hourly_rate && `${format.euro(hourly_rate)}/h`]}
        renderFields={(control, member) => (
          <>
            <TextField
              control={control}
              name="name"
              label={t(`diary.name_${crew}`)}
              required
              autoFocus={!member}
            />
            {seesRates && (
              <DecimalField control={control} name="hourly_rate" label={t('diary.hourlyRate')} suffix="€/h" />
            )}
          </>
        )}
      />
    </Screen>
  );
}
