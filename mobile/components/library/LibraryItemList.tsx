import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTable, useCanWrite } from '@/hooks/core/useStore';
import { useFavourites } from '@/hooks/library/useFavourites';
import { useLibrarySearch } from '@/hooks/library/useLibrarySearch';
import { CardList } from '../data/CardList';
import { Banner } from '../ui/Banner';
import { StarterSetButton } from './StarterSetButton';
import { LibraryItemCard } from './LibraryItemCard';
import type { LibraryItem } from '@cbq/domain/models';

const SHOWN = 300;

interface LibraryItemListProps {
  query: string;
  only: 'favourites' | 'archived' | null;
}

export function LibraryItemList({ query, only }: LibraryItemListProps): ReactNode {
  const { t } = useTranslation();
  const canCreate = useCanWrite('library-items');
  const isEmpty = useTable('library-items').size === 0;
  const { ids } = useFavourites();
  const filter = useCallback(
    (item: LibraryItem) =>
      item.archived === (only === 'archived') && (only !== 'favourites' || ids.has(item.id)),
    [only, ids],
  );
  const { items, total, complete, progress } = useLibrarySearch(query, { limit: SHOWN, filter });
  const note =
    (progress < 1 && t('common.loading')) ||
    (!complete && items.length > 0 && t('library.nearest')) ||
    (total > items.length && t('library.firstOf', { shown: items.length, total }));
  const empty = {
    icon: 'menu-book',
    title: t('library.empty'),
    hint: t('library.emptyHint'),
    children: <StarterSetButton />,
  } as const;

  return (
    <CardList
      items={items}
      renderCard={(item) => <LibraryItemCard item={item} />}
      header={note ? <Banner message={note} /> : undefined}
      empty={isEmpty ? empty : undefined}
      add={canCreate && { label: t('library.new'), onPress: () => router.push('/library/create') }}
    />
  );
}
