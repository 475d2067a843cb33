import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = {
  key: 8,
  field: 12,
  largeButton: 16,
  card: 20,
  sheet: 28,
  full: 999,
};

export const MIN_TOUCH_SIZE = 48;
export const DISABLED_OPACITY = 0.38;
export const CODE_LINE_HEIGHT_RATIO = 1.55;
/** Text in the fixed bars stops growing here, so that every control stays on screen. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Keeps a column readable on tablets and in landscape. */
export const contentColumn = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} satisfies ViewStyle;

/** The font's PostScript name on iOS, and its file name on Android. */
export const CODE_FONT_FAMILY = 'JetBrainsMono-Regular';

export const typography = {
  screenTitle: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  dialogTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  fileName: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  itemTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  item: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  smallLabel: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  code: { fontFamily: CODE_FONT_FAMILY, fontSize: 14, lineHeight: 22 },
} satisfies Record<string, TextStyle>;
