import { isFiltering, type LibraryFilter } from '@cbq/domain/library/filter';
import type { LibraryItem, LibrarySet } from '@cbq/domain/models';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanWrite, useTable } from '@/hooks/core/useStore';
import { useLibraryResults } from '@/hooks/library/useLibraryResults';

import { CardList } from '../data/CardList';
import { SearchPanel } from '../data/SearchPanel';
import type { EmptyStateProps } from '../ui/EmptyState';
import { EmptyLibraryActions } from './EmptyLibraryActions';
import { FilterChips } from './FilterChips';
import { ResultRow } from './ResultRow';
import { SearchNote } from './SearchNote';
import { SetRow } from './SetRow';
import { SetSheet } from './SetSheet';

const VIEWS = ['favourites', 'sets', 'archived'] as const;
const PAGE = 24;

const edit = ({ id }: LibraryItem): void => router.push(`/library/edit/${id}`);

export function LibraryBrowser(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LibraryFilter>({});
  const [editedSet, editSet] = useState<LibrarySet>();
  const editable = useCanWrite('library-items');
  const results = useLibraryResults(query, filter, PAGE);
  const ofSets = filter.only === 'sets';
  const isEmpty = useTable(ofSets ? 'library-sets' : 'library-items').size === 0;
  const empty: EmptyStateProps = ofSets
    ? { icon: 'layers', title: t('library.noSets'), hint: t('library.noSetsHint') }
    : {
        icon: 'menu-book',
        title: t('library.empty'),
        hint: t('library.emptyHint'),
        children: <EmptyLibraryActions withImport />,
      };
  const noted = !isEmpty && (results.progress < 1 || !results.complete);

  return (
    <>
      <SearchPanel
        label={t('library.search')}
        query={query}
        onQuery={setQuery}
        filtering={isFiltering(filter)}
      >
        <FilterChips filter={filter} views={VIEWS} onChange={setFilter} />
      </SearchPanel>
      <CardList
        items={results.listed}
        renderCard={(row) =>
          'lines' in row ? (
            <SetRow set={row} withParts={ofSets} onPick={editable ? editSet : undefined} />
          ) : (
            <ResultRow
              item={row}
              preview={results.previews.get(row.id)}
              onPick={editable ? edit : undefined}
            />
          )
        }
        header={noted ? <SearchNote results={results} /> : undefined}
        empty={isEmpty ? empty : undefined}
        add={
          editable && !ofSets && { label: t('library.new'), onPress: () => router.push('/library/create') }
        }
        onEndReached={results.showMore}
      />
      {editedSet && <SetSheet set={editedSet} onClose={() => editSet(undefined)} />}
    </>
  );
}
