import type { Day } from '@cbq/domain/days';
import { costOf } from '@cbq/domain/diary/cost';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useItemTitles } from '@/hooks/boq/useItemTitles';
import { useFormat } from '@/hooks/core/useFormat';
import { useCanWrite } from '@/hooks/core/useStore';
import { type Crew, CREWS, type HoursEntry } from '@/hooks/diary/crews';
import type { DayHours } from '@/hooks/diary/useDayHours';

import { CardList } from '../data/CardList';
import { FigureCard } from '../data/FigureCard';
import { TotalLine } from '../data/TotalLine';
import { HoursSheet } from './HoursSheet';

interface HoursListProps extends DayHours {
  crew: Crew;
  day: Day;
  onDay: (day: Day) => void;
}

export function HoursList({ crew, day, onDay, entries, latest }: HoursListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const titles = useItemTitles();
  const writes = useCanWrite(CREWS[crew].resource);
  const [open, setOpen] = useState<{ entry?: HoursEntry }>();
  const cost = costOf(entries);
  const close = (shownDay: Day): void => {
    setOpen(undefined);
    onDay(shownDay);
  };
  return (
    <>
      <CardList
        items={entries}
        header={
          cost && (
            <TotalLine
              minor
              label={t(cost.partial ? 'diary.partialCost' : 'diary.cost')}
              value={format.euro(cost.amount)}
            />
          )
        }
        renderCard={(entry) => (
          <FigureCard
            title={entry.name}
            details={[titles.get(entry.node_id)]}
            figure={`${format.decimal(entry.hours)} h`}
            onPress={writes ? () => setOpen({ entry }) : undefined}
          />
        )}
        empty={{
          icon: CREWS[crew].icon,
          title: t('diary.noHours'),
          hint: writes ? t('diary.noHoursHint') : undefined,
        }}
        namesAdd
        add={writes && { label: t('diary.addHours'), onPress: () => setOpen({}) }}
      />
      {open && <HoursSheet crew={crew} entry={open.entry} day={day} like={latest} onClose={close} />}
    </>
  );
}
