import { type Day, dayOf, startOfDay, today } from '@cbq/domain/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';

import { PushButton } from '../buttons/PushButton';
import { Sheet } from '../dialogs/Sheet';
import type { InputProps } from './FieldFrame';
import { OpenerBox } from './OpenerBox';

export function DayBox({ value, onChange, ...frame }: InputProps<Day | null>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState<Date>();
  const start = startOfDay(value ?? today());
  const choose = (date: Date | undefined): void => {
    setDraft(undefined);
    onChange(date ? dayOf(date) : null);
  };

  const open = (): void => {
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      value: start,
      mode: 'date',
      neutralButton: frame.required ? undefined : { label: t('common.clear') },
      onChange: ({ type }, date) => type !== 'dismissed' && choose(type === 'set' ? date : undefined),
    });
  };

  return (
    <>
      <OpenerBox {...frame} text={value ? format.day(value) : undefined} icon="event" onPress={open} />
      {draft && (
        <Sheet
          title={frame.label}
          onClose={() => setDraft(undefined)}
          footer={<PushButton label={t('common.done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            value={draft}
            mode="date"
            display="inline"
            locale={format.language}
            onChange={(_event, date) => setDraft(date)}
          />
          {!frame.required && (
            <PushButton label={t('common.clear')} variant="text" onPress={() => choose(undefined)} />
          )}
        </Sheet>
      )}
    </>
  );
}
