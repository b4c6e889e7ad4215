import type { Day } from '@cbq/domain/days';
import type { Decimal } from '@cbq/domain/decimal';
import type { Row } from '@cbq/domain/models';
import type { StockDoc } from '@cbq/domain/models/stock';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useItemTitles } from '@/hooks/boq/useItemTitles';
import { useFormat } from '@/hooks/core/useFormat';
import { useCanWrite, useTable } from '@/hooks/core/useStore';
import type { DayMaterials } from '@/hooks/diary/useDayMaterials';

import { CardList } from '../data/CardList';
import { FigureCard } from '../data/FigureCard';
import { TotalLine } from '../data/TotalLine';
import { Group } from '../layout/Group';
import { PostButton } from '../stock/PostButton';
import { UsedMaterialSheet } from './UsedMaterialSheet';

interface UsedMaterialListProps extends DayMaterials {
  day: Day;
  onDay: (day: Day) => void;
}

export function UsedMaterialList({ day, onDay, drafts, posted, totals }: UsedMaterialListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const materials = useTable('materials');
  const stores = useTable('stores');
  const titles = useItemTitles();
  const writes = useCanWrite('stock-docs');
  const [adding, setAdding] = useState(false);
  const nameOf = (id: string): string => materials.get(id)?.name ?? '—';
  const counted = (id: string, quantity: Decimal): string =>
    `${format.quantity(quantity)} ${materials.get(id)?.unit ?? ''}`;

  const draftCard = (draft: StockDoc): ReactNode => {
    const only = draft.lines.length === 1 ? draft.lines[0] : undefined;
    return (
      <FigureCard
        title={draft.lines.map(({ material_id }) => nameOf(material_id)).join(', ') || t('common.noLines')}
        details={[
          t('diary.notPosted'),
          draft.date !== day && format.day(draft.date),
          stores.get(draft.store_from ?? '')?.name,
          only && titles.get(only.node_id),
        ]}
        figure={only && counted(only.material_id, only.quantity)}
        onPress={() => router.push(`/stock-docs/${draft.id}`)}
      >
        {writes && <PostButton key={draft.id} doc={draft} />}
      </FigureCard>
    );
  };
  const postedCard = ({
    doc_id,
    number,
    material_id,
    quantity,
    node_id,
  }: Row<'material-entries'>): ReactNode => (
    <FigureCard
      title={nameOf(material_id)}
      details={[number, titles.get(node_id)]}
      figure={counted(material_id, quantity)}
      onPress={() => router.push(`/stock-docs/${doc_id}`)}
    />
  );
  const sums = Array.from(totals, ([id, quantity]) => (
    <TotalLine key={id} minor label={nameOf(id)} value={counted(id, quantity)} />
  ));
  const close = (shownDay: Day): void => {
    setAdding(false);
    onDay(shownDay);
  };

  return (
    <>
      <CardList
        items={[...drafts, ...posted]}
        // While no material repeats, the cards are the totals.
        header={
          drafts.length + posted.length > sums.length && sums.length > 0 ? (
            <Group title={t('diary.dayTotals')}>{sums}</Group>
          ) : undefined
        }
        renderCard={(row) => ('doc_id' in row ? postedCard(row) : draftCard(row))}
        empty={{
          icon: 'category',
          title: t('diary.noMaterials'),
          hint: writes ? t('diary.noMaterialsHint') : undefined,
        }}
        namesAdd
        add={writes && { label: t('diary.addMaterial'), onPress: () => setAdding(true) }}
      />
      {adding && <UsedMaterialSheet day={day} onClose={close} />}
    </>
  );
}
