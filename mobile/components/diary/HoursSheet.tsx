import type { Day } from '@cbq/domain/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNamedRows } from '@/hooks/core/useNamedRows';
import { type Crew, CREWS, type HoursEntry } from '@/hooks/diary/crews';
import { useHoursForm } from '@/hooks/diary/useHoursForm';
import { useQuickCreate } from '@/hooks/projects/useChoices';
import { layout } from '@/styles/theme';

import { BillItemField } from '../form/BillItemBox';
import { DeleteRow } from '../form/DeleteRow';
import { ChoiceField, DayField, DecimalField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

interface HoursSheetProps {
  crew: Crew;
  entry: HoursEntry | undefined;
  day: Day;
  /** A new entry starts with this one's hours and item. */
  like: HoursEntry | undefined;
  /** Gives the day that the entry is on. */
  onClose: (day: Day) => void;
}

export function HoursSheet({ crew, entry, day, like, onClose }: HoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useHoursForm(crew, entry, day, like);
  const { control } = form;
  const { resource, field } = CREWS[crew];
  const choices = useNamedRows(crew).map(({ id, name }) => ({ id, label: name }));
  const half = { control, required: true, style: layout.fill };
  const close = (): void => onClose(day);
  return (
    <FormSheet
      title={t(`diary.hours_${crew}`)}
      form={form}
      onClose={close}
      onSaved={() => onClose(form.getValues('date'))}
    >
      <ChoiceField
        control={control}
        name={field}
        label={t(`diary.one_${crew}`)}
        required
        choices={choices}
        onCreate={useQuickCreate(crew)}
      />
      <View style={layout.columns}>
        <DecimalField {...half} name="hours" label={t('diary.hours')} suffix="h" />
        <DayField {...half} name="date" label={t('common.date')} />
      </View>
      <BillItemField control={control} name="node_id" label={t('diary.item')} noneLabel={t('common.none')} />
      <DeleteRow resource={resource} row={entry} onDeleted={close} />
    </FormSheet>
  );
}
