import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, space, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { FieldFrame, type InputProps } from './FieldFrame';

export function CheckBox({ value, onChange, hint, ...frame }: InputProps<boolean>): ReactNode {
  return (
    <FieldFrame {...frame} hideLabel>
      <Tappable
        role="checkbox"
        aria-label={frame.label}
        aria-checked={!!value}
        onPress={() => onChange(!value)}
        style={[layout.row, styles.row]}
      >
        <Icon
          name={value ? 'check-box' : 'check-box-outline-blank'}
          color={value ? palette.primaryDark : palette.textSecondary}
        />
        <View style={layout.fill}>
          <AppText>{frame.label}</AppText>
          {!!hint && (
            <AppText variant="caption" tone="neutral">
              {hint}
            </AppText>
          )}
        </View>
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_SIZE, paddingVertical: space.xs } });
