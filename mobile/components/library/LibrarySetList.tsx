import { useTranslation } from 'react-i18next';
import { wordFilter } from '@cbq/domain/text';
import { useFormat } from '@/hooks/core/useFormat';
import { useDeleteRow } from '@/hooks/core/useDeleteRow';
import { useRows, useTable, useCanWrite } from '@/hooks/core/useStore';
import { PushButton } from '../buttons/PushButton';
import { CardList } from '../data/CardList';
import { RecordCard } from '../data/RecordCard';
import { TotalLine } from '../data/TotalLine';
import type { ReactNode } from 'react';

export function LibrarySetList({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const sets = useRows('library-sets');
  const items = useTable('library-items');
  const canDelete = useCanWrite('library-sets');
  const remove = useDeleteRow('library-sets');
  const matches = wordFilter(query);

  return (
    <CardList
      items={sets.filter((set) => matches(set.name))}
      empty={
        sets.length === 0
          ? { icon: 'layers', title: t('library.noSets'), hint: t('library.noSetsHint') }
          : undefined
      }
      renderCard={(set) => (
        <RecordCard title={set.name} status={!!set.unit && { label: set.unit }}>
          {set.lines.map(({ library_item_id, factor }, index) => {
            const item = items.get(library_item_id);
            return (
              item && (
                <TotalLine
                  key={index}
                  minor
                  label={item.short_text}
                  value={`${format.decimal(factor)} ${item.unit}`}
                />
              )
            );
          })}
          {canDelete && <PushButton label={t('common.delete')} variant="text" onPress={() => remove(set)} />}
        </RecordCard>
      )}
    />
  );
}
