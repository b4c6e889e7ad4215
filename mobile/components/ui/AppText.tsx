import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { LARGEST_TEXT_SCALE, palette, textStyles, type Tone, tonesAs } from '@/styles/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone | 'inverse';
  bold?: boolean;
  /** Digits of equal width, set to the right. */
  figure?: boolean;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  tone,
  bold,
  figure,
  centred,
  style,
  ...rest
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...rest}
      style={[
        styles[variant],
        inks[tone ?? 'plain'],
        bold && styles.bold,
        figure && styles.figure,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const inks = StyleSheet.create({
  plain: { color: palette.text },
  inverse: { color: palette.ground },
  ...tonesAs(({ ink }) => ({ color: ink })),
});

const styles = StyleSheet.create({
  ...textStyles,
  bold: { fontWeight: '600' },
  figure: { fontVariant: ['tabular-nums'], textAlign: 'right' },
  centred: { textAlign: 'center' },
});
