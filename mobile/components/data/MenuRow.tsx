import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, radius, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

export interface MenuRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  detail?: string;
  danger?: boolean;
  /** Shows a tick. */
  chosen?: boolean;
  /** Its level in a tree. */
  depth?: number;
}

/** A row of the More tab, a menu or a list of choices. */
export function MenuRow({
  label,
  onPress,
  icon,
  detail,
  danger,
  chosen,
  depth = 0,
}: MenuRowProps): ReactNode {
  return (
    <Tappable onPress={() => onPress()} style={[styles.row, { marginLeft: Math.min(depth, 6) * space.lg }]}>
      {icon && <Icon name={icon} color={danger ? palette.dangerDark : palette.primary} />}
      <View style={layout.fill}>
        <AppText tone={danger ? 'danger' : undefined} bold={chosen} numberOfLines={2}>
          {label}
        </AppText>
        {!!detail && (
          <AppText variant="caption" tone="neutral" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      {chosen && <Icon name="check" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.primaryFaint,
  },
});
