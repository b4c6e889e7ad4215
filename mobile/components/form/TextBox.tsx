import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { layout, palette, space } from '@/styles/theme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { BareInput } from './BareInput';
import { FieldFrame, type InputProps } from './FieldFrame';

export interface TextBoxProps
  extends InputProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  icon?: IconName;
  /** A unit or currency after the text. */
  suffix?: string;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  /** Shown between the box and its error. */
  children?: ReactNode;
  /** Outlined as if focused, while keys of the app's own write in it. */
  active?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  required,
  hint,
  error,
  hideLabel,
  style,
  value,
  onChange,
  icon,
  suffix,
  trailing,
  children,
  active,
  ...input
}: TextBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, required, hint, error, hideLabel, style }}>
      <View
        style={[
          layout.field,
          (active ?? focused) && layout.focused,
          !!error && layout.invalid,
          !!error && (active ?? focused) && styles.focusedInvalid,
          input.readOnly && styles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={palette.textSecondary} />}
        <BareInput
          aria-label={label}
          placeholderTextColor={palette.textSecondary}
          {...input}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[layout.bareInput, input.multiline && styles.multiline]}
        />
        {!!suffix && (
          <AppText selectable={false} tone="neutral">
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
  focusedInvalid: { boxShadow: `0 0 0 1px ${palette.dangerDark}` },
  readOnly: { borderColor: palette.panel, backgroundColor: palette.panel },
});
