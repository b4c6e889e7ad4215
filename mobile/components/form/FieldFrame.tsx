import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { space } from '@/styles/theme';

import { AppText } from '../ui/AppText';

export interface Labelled {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
  /** Keeps the label for screen readers only, as in a table's cell. */
  hideLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An input holds no state of a form. `bind` turns one into a field. */
export interface InputProps<T> extends Labelled {
  value: T;
  onChange: (value: T) => void;
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({
  label,
  required,
  hint,
  error,
  hideLabel,
  style,
  children,
}: Labelled & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.frame, style]}>
      {!hideLabel && (
        <AppText variant="small" bold>
          {required ? `${label} *` : label}
        </AppText>
      )}
      {children}
      {!!(error || hint) && (
        <AppText variant="caption" tone={error ? 'danger' : 'neutral'} role={error ? 'alert' : undefined}>
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.xs } });
