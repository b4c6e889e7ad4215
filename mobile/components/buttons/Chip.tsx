import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, radius, space, TOUCH_SIZE } from '@/styles/theme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { steady } from './steady';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
}

/** A small choice. It is drawn lower than it is to the touch. */
export const Chip = steady(function Chip({ label, onPress, selected, icon }: ChipProps): ReactNode {
  return (
    <Tappable
      onPress={onPress}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={styles.target}
    >
      <View style={[layout.row, styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={selected ? palette.ground : palette.primaryDark} />}
        <AppText
          variant="small"
          bold
          tone={selected ? 'inverse' : 'primary'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, maxWidth: 260, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: TOUCH_SIZE,
    gap: space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.primaryTint,
  },
  selected: { backgroundColor: palette.primaryDark },
  label: { flexShrink: 1 },
});
