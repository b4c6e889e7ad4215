import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';

import { palette } from '@/styles/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** The root layout loads it. */
export const ICON_FONT = MaterialIcons.font;

/** Decoration: the control around it carries the label. The fixed box keeps rows still while the font loads. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = palette.primary,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  const style = {
    fontFamily: MaterialIcons.getFontFamily(),
    fontSize: size,
    lineHeight: size,
    width: size,
    height: size,
    color,
  };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
});
