import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, palette, TOUCH_SIZE } from '@/styles/theme';

import { Tappable } from '../buttons/Tappable';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { FieldFrame, type InputProps } from './FieldFrame';

export function CheckBox({ value, onChange, ...frame }: InputProps<boolean>): ReactNode {
  return (
    <FieldFrame {...frame} hideLabel>
      <Tappable
        role="checkbox"
        aria-checked={!!value}
        onPress={() => onChange(!value)}
        style={[layout.row, styles.row]}
      >
        <Icon
          name={value ? 'check-box' : 'check-box-outline-blank'}
          color={value ? palette.primaryDark : palette.textSecondary}
        />
        <AppText style={layout.fill}>{frame.label}</AppText>
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_SIZE } });
