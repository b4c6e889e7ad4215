import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type Swipe, SWIPE_WIDTH } from '@/hooks/boq/useRowSwipe';
import { layout, palette } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { RowCommand } from './row-props';

interface SwipeActionsProps {
  swipe: Swipe;
  onCommand: (command: RowCommand) => void;
}

const ACTIONS = [
  { command: 'insert', label: 'picker.insert', icon: 'library-add', ground: palette.successDark },
  { command: 'duplicate', label: 'boq.duplicate', icon: 'content-copy', ground: palette.primaryDark },
  { command: 'delete', label: 'common.delete', icon: 'delete', ground: palette.dangerDark },
] as const;

/** A row's commonest actions, which a swipe to the left draws over it. A tap beside them puts them away. */
export function SwipeActions({ swipe: { uncovered, close }, onCommand }: SwipeActionsProps): ReactNode {
  const { t } = useTranslation();
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: SWIPE_WIDTH - uncovered.get() }] }));
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Tappable aria-hidden tabIndex={-1} onPress={close} style={layout.fill} />
      <Animated.View style={[styles.actions, slide]}>
        {ACTIONS.map(({ command, label, icon, ground }) => (
          <Tappable
            key={command}
            style={[styles.action, { backgroundColor: ground }]}
            onPress={() => onCommand(command)}
          >
            <Icon name={icon} size={20} color={palette.ground} />
            <AppText variant="caption" tone="inverse" numberOfLines={1}>
              {t(label)}
            </AppText>
          </Tappable>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', overflow: 'hidden' },
  actions: { width: SWIPE_WIDTH, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
