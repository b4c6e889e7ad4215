import { Platform, StyleSheet, type TextStyle } from 'react-native';

/** A plain name is for icons and outlines; its `Dark` shade passes WCAG AA as text, and under white text. */
export const palette = {
  primary: '#0a7ea4',
  primaryDark: '#065d7a',
  primaryLight: '#88c8d8',
  primaryTint: '#E9F4F8',
  primaryFaint: '#F3F9FB',
  success: '#4CAF50',
  successDark: '#2E7D32',
  successTint: '#EDF7ED',
  warning: '#FFC107',
  warningDark: '#8A5A00',
  warningTint: '#FFF6DA',
  danger: '#F44336',
  dangerDark: '#C62828',
  dangerTint: '#FDECEA',
  info: '#2196F3',
  text: '#11181C',
  textSecondary: '#5F676D',
  border: '#E1E3E5',
  fieldBorder: '#C4C9CD',
  panel: '#F5F5F5',
  field: '#F9F9F9',
  ground: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
} as const;

export const tones = {
  primary: { ink: palette.primaryDark, tint: palette.primaryTint },
  success: { ink: palette.successDark, tint: palette.successTint },
  warning: { ink: palette.warningDark, tint: palette.warningTint },
  danger: { ink: palette.dangerDark, tint: palette.dangerTint },
  neutral: { ink: palette.textSecondary, tint: palette.panel },
} as const;
export type Tone = keyof typeof tones;

/** A style for each tone, for `StyleSheet.create`. A browser works an inline style out again at every render. */
export const tonesAs = <Style>(style: (tone: (typeof tones)[Tone]) => Style): Record<Tone, Style> =>
  Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, style(tone)])) as Record<Tone, Style>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { field: 8, card: 12, round: 999 } as const;

export const TOUCH_SIZE = 48;
/** From this window width, bills are tables and the picker sits beside them. */
export const WIDE_WINDOW = 900;
/** Lists and forms stay this narrow on a wide window. */
const COLUMN_WIDTH = 760;

/** How far beyond its window a long list draws rows. The web's default is twice a phone's. */
export const DRAWN_AHEAD = 250;

/** How far the system's large text setting may enlarge text. */
export const LARGEST_TEXT_SCALE = 1.6;

export const textStyles = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 19 },
  body: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  total: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export const elevation = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)' },
} as const;

/** Arrangements that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.sm },
  /** Fields side by side; give each child `fill`. */
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stack: { gap: space.lg },
  tightStack: { gap: space.sm },
  padded: { padding: space.lg },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  card: {
    backgroundColor: palette.ground,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.sm,
    ...elevation.card,
  },
  field: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: palette.field,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radius.field,
  },
  /** A text input inside `field`, whose border shows the focus instead of the browser's outline. */
  bareInput: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE - 2,
    fontSize: 16,
    color: palette.text,
    ...Platform.select({ web: { outlineStyle: 'solid', outlineWidth: 0 } as const }),
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.dangerDark, boxShadow: `0 0 0 1px ${palette.dangerDark}` },
});
