import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '@/context/WorkspaceContext';
import { DRAWN_AHEAD, layout, space } from '@/styles/theme';

import { ADD_BUTTON_CLEARANCE, AddButton, type AddButtonProps } from '../buttons/AddButton';
import { PushButton } from '../buttons/PushButton';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';

interface CardListProps<T> {
  items: readonly T[];
  renderCard: (item: T) => ReactNode;
  /** Scrolls with the cards, as a summary strip does. */
  header?: ReactElement;
  /** For a list with nothing in it. Leave it out while a search is on, to say that nothing matches. */
  empty?: EmptyStateProps;
  /** The round add button; an empty list shows it as a Create button instead. */
  add?: AddButtonProps | false;
  /** That button keeps the label of `add`, where Create would not say what it does. */
  namesAdd?: boolean;
  onEndReached?: () => void;
}

/** The list of every entity. */
export function CardList<T extends { id: string }>({
  items,
  renderCard,
  header,
  empty,
  add,
  namesAdd,
  onEndReached,
}: CardListProps<T>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void sync.run().finally(() => setRefreshing(false));
  };

  const nothing = empty ? (
    <EmptyState {...empty}>
      {add && (
        <PushButton
          label={namesAdd ? add.label : t('common.create')}
          icon="add"
          variant="add"
          onPress={add.onPress}
        />
      )}
      {empty.children}
    </EmptyState>
  ) : (
    <EmptyState icon="search-off" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
  );

  return (
    <View style={[layout.fill, layout.column]}>
      <FlashList
        data={items}
        drawDistance={DRAWN_AHEAD}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.slot}>{renderCard(item)}</View>}
        ListHeaderComponent={header && <View style={styles.slot}>{header}</View>}
        ListEmptyComponent={nothing}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshing={refreshing}
        onRefresh={refresh}
        onEndReached={onEndReached}
      />
      {add && (items.length > 0 || !empty) && <AddButton {...add} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.lg, paddingTop: space.md },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
