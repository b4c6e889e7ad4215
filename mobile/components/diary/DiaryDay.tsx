import { addDays, isDay, today } from '@cbq/domain/days';
import { totalHours } from '@cbq/domain/diary/hours';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/hooks/core/useFormat';
import { useDayHours } from '@/hooks/diary/useDayHours';
import { useDayMaterials } from '@/hooks/diary/useDayMaterials';
import { layout, space } from '@/styles/theme';

import { Segments } from '../buttons/Segments';
import { Stepper } from '../data/Stepper';
import { SummaryStrip } from '../data/SummaryStrip';
import { DayBox } from '../form/DayBox';
import { HoursList } from './HoursList';
import { UsedMaterialList } from './UsedMaterialList';

const PARTS = ['workers', 'materials', 'machines'] as const;
type Part = (typeof PARTS)[number];

/** One day of the active project: its totals, and one of its three lists. */
export function DiaryDay(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [day, setDay] = useState(today);
  const [part, setPart] = useState<Part>('workers');
  const hours = { workers: useDayHours('workers', day), machines: useDayHours('machines', day) };
  const used = useDayMaterials(day);

  const figures = [
    { label: t('diary.hours_workers'), value: format.decimal(totalHours(hours.workers.entries)) },
    { label: t('diary.materialCount'), value: used.totals.size },
    { label: t('diary.hours_machines'), value: format.decimal(totalHours(hours.machines.entries)) },
  ];
  const labelOf = (name: Part): string =>
    t(`diary.part_${name}`) +
    (name === 'materials' && used.drafts.length > 0 ? ` (${used.drafts.length})` : '');

  return (
    <>
      <View style={[layout.column, styles.top]}>
        <Stepper
          labels={{ previous: t('diary.previousDay'), next: t('diary.nextDay') }}
          onStep={(by) => setDay(addDays(day, by))}
        >
          <DayBox
            label={t('diary.day')}
            hideLabel
            required
            value={day}
            onChange={(chosen) => chosen && isDay(chosen) && setDay(chosen)}
          />
        </Stepper>
        <SummaryStrip figures={figures} />
        <Segments options={PARTS} value={part} labelOf={labelOf} onChange={setPart} />
      </View>
      {part === 'materials' ? (
        <UsedMaterialList day={day} onDay={setDay} {...used} />
      ) : (
        <HoursList key={part} crew={part} day={day} onDay={setDay} {...hours[part]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
