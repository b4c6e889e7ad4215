import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useState, type ReactNode } from 'react';
import { layout } from '@/styles/theme';
import { Chip } from '../buttons/Chip';
import { SearchPanel } from '../data/SearchPanel';
import { LibraryItemList } from './LibraryItemList';
import { LibrarySetList } from './LibrarySetList';

const VIEWS = ['favourites', 'sets', 'archived'] as const;

export function LibraryBrowser(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number] | null>(null);
  return (
    <>
      <SearchPanel label={t('library.search')} query={query} onQuery={setQuery} filtering={view !== null}>
        <View style={layout.wrap}>
          {VIEWS.map((name) => (
            <Chip
              key={name}
              label={t(`library.${name}`)}
              selected={view === name}
              onPress={() => setView(view === name ? null : name)}
            />
          ))}
        </View>
      </SearchPanel>
      {view === 'sets' ? <LibrarySetList query={query} /> : <LibraryItemList query={query} only={view} />}
    </>
  );
}
