import type { TextStyle } from 'react-native';

export const GUTTER = 20;
export const GAP = 10;
/** The least height and width of anything that can be pressed. */
export const TARGET = 44;

export const RADIUS = { hero: 26, card: 20, button: 16, tile: 13, sheet: 28, pill: 999 };

export const SHADOW = {
  // Falls only downward, since a list would clip it at the sides.
  hero: '0 14px 14px -12px rgba(17, 17, 19, 0.3)',
  raised: '0 1px 3px rgba(17, 17, 19, 0.14)',
};

/** Each weight is a family of its own, since Android cannot pick a weight from a loaded font. */
export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const TYPE = {
  display: { fontFamily: FONT.heavy, fontSize: 44, lineHeight: 48, letterSpacing: -1.5 },
  hero: { fontFamily: FONT.heavy, fontSize: 38, lineHeight: 44, letterSpacing: -1.4 },
  title: { fontFamily: FONT.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  value: { fontFamily: FONT.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.7 },
  headline: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  small: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 19, letterSpacing: 0 },
  smallStrong: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 17, letterSpacing: 0 },
  captionStrong: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 17, letterSpacing: 0 },
  tiny: { fontFamily: FONT.regular, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  label: {
    fontFamily: FONT.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
