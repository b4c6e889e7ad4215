import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { palette, space } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

const TAB_ROOM = 76;

/** Tabs that do not fit end on half of one, which shows that the bar scrolls. */
function useTabWidth(count: number): number {
  const { width } = useWindowDimensions();
  const fitting = Math.floor(width / TAB_ROOM);
  return count > fitting ? width / (fitting + 0.5) : TAB_ROOM;
}

export interface TabSpec {
  /** The route's file name. */
  name: string;
  label: string;
  icon: IconName;
}

/** The bottom tab bar. It shows only `tabs`, and scrolls when they do not fit. */
export function TabStrip({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabSpec[] }): ReactNode {
  const strip = useRef<ScrollView>(null);
  const minWidth = useTabWidth(tabs.length);
  const selectedAt = tabs.findIndex(({ name }) => name === state.routes[state.index]?.name);
  // Two neighbours stay in sight on the left, which also uncovers the tabs on the right.
  const showSelected = (): void =>
    void strip.current?.scrollTo({ x: Math.max(0, selectedAt - 2) * minWidth });
  useEffect(showSelected, [selectedAt, minWidth]);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ScrollView
        ref={strip}
        horizontal
        onContentSizeChange={showSelected}
        keyboardShouldPersistTaps="handled"
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ name, label, icon }, at) => {
          const selected = at === selectedAt;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, { minWidth }, selected && styles.selected]}
            >
              <Icon name={icon} color={selected ? palette.primaryDark : palette.textSecondary} />
              <AppText variant="caption" bold={selected} tone={selected ? 'primary' : 'neutral'}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.ground },
  tabs: { flexGrow: 1, justifyContent: 'center' },
  tab: {
    flexGrow: 1,
    maxWidth: 180,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderTopWidth: 2,
    borderColor: palette.clear,
  },
  selected: { borderColor: palette.primary },
});
