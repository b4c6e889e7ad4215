import { wordFilter } from '@cbq/domain/text';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, space } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { MenuRow } from '../data/MenuRow';
import { SearchPanel } from '../data/SearchPanel';
import { EmptyState } from '../ui/EmptyState';
import { Sheet } from './Sheet';

export interface Choice {
  id: string;
  label: string;
  detail?: string;
  depth?: number;
}

export interface ChoiceSheetProps {
  title: string;
  choices: readonly Choice[];
  value?: string | null;
  onChoose: (id: string | null) => void;
  onClose: () => void;
  /** Offers to choose nothing, under this name. */
  noneLabel?: string;
  /** Makes a record from the typed name and returns its id, or nothing if it was refused. */
  onCreate?: (name: string) => string | undefined;
  /** Says what may be typed, where that is more than a search. */
  searchLabel?: string;
}

/** Picks one of many, with search. */
export function ChoiceSheet({
  title,
  choices,
  value,
  onChoose,
  onClose,
  noneLabel,
  onCreate,
  searchLabel,
}: ChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const name = query.trim();
  const shown = useMemo(() => {
    const matches = wordFilter(name);
    const none: Choice[] = noneLabel && !name ? [{ id: '', label: noneLabel }] : [];
    return [...none, ...choices.filter(({ label, detail = '' }) => matches(`${label} ${detail}`))];
  }, [choices, name, noneLabel]);

  const choose = (id: string | undefined): void => {
    if (id === undefined) return;
    onClose();
    onChoose(id || null);
  };
  const creatable = onCreate && name !== '' && !choices.some(({ label }) => label === name);

  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={
        creatable && (
          <PushButton
            label={t('common.createNamed', { name })}
            icon="add"
            variant="add"
            onPress={() => choose(onCreate(name))}
          />
        )
      }
    >
      <SearchPanel
        label={searchLabel ?? t(onCreate ? 'common.searchOrCreate' : 'common.search')}
        query={query}
        onQuery={setQuery}
      />
      <View style={layout.fill}>
        <FlashList
          data={shown}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            name ? (
              <EmptyState icon="search-off" title={t('common.noMatches')} />
            ) : (
              <EmptyState
                icon="list"
                title={t('common.emptyList')}
                hint={onCreate && t('common.typeToCreate')}
              />
            )
          }
          renderItem={({ item: { id, ...row } }) => (
            <View style={styles.slot}>
              <MenuRow
                {...row}
                chosen={value !== undefined && id === (value ?? '')}
                onPress={() => choose(id)}
              />
            </View>
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ slot: { paddingHorizontal: space.lg, paddingTop: space.sm } });
