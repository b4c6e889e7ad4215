import { type ReactNode, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { palette } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { RowCommand } from './row-props';

interface SwipeActionsProps {
  rowId: string;
  onCommand: (command: RowCommand) => void;
  /** A swiped row must ignore presses, since a mouse ends its swipe with a click. */
  children: (swiped: boolean) => ReactNode;
}

const ACTIONS = [
  { command: 'insert', label: 'picker.insert', icon: 'library-add', ground: palette.successDark },
  { command: 'duplicate', label: 'boq.duplicate', icon: 'content-copy', ground: palette.primaryDark },
  { command: 'delete', label: 'common.delete', icon: 'delete', ground: palette.dangerDark },
] as const;
const ACTION_WIDTH = 76;

/** Opening one row closes the last. */
let lastOpened: SwipeableMethods | null = null;

/** A swipe to the left uncovers a row's commonest actions. */
export function SwipeActions({ rowId, onCommand, children }: SwipeActionsProps): ReactNode {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string>();
  const swiped = swipedId === rowId;

  // The list recycles this view for other rows, which must not arrive open.
  useLayoutEffect(() => {
    const view = swipeable.current;
    if (swiped) return () => view?.close();
  }, [swiped]);

  const begin = useCallback(() => {
    if (lastOpened !== swipeable.current) lastOpened?.close();
    lastOpened = swipeable.current;
    setSwipedId(rowId);
  }, [rowId]);
  const end = useCallback(() => setSwipedId(undefined), []);

  const renderActions = (): ReactNode => (
    <View style={styles.actions}>
      {swiped &&
        ACTIONS.map(({ command, label, icon, ground }) => (
          <Tappable
            key={command}
            style={[styles.action, { backgroundColor: ground }]}
            onPress={() => {
              swipeable.current?.close();
              onCommand(command);
            }}
          >
            <Icon name={icon} size={20} color={palette.ground} />
            <AppText variant="caption" tone="inverse" numberOfLines={1}>
              {t(label)}
            </AppText>
          </Tappable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={begin}
      onSwipeableClose={end}
    >
      {children(swiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { width: ACTION_WIDTH * ACTIONS.length, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
