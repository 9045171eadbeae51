import { MD3DarkTheme, MD3LightTheme, configureFonts, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, type Palette } from './palette';
import { FONT, TYPE } from './tokens';

const interFonts = configureFonts({
  config: { fontFamily: FONT.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function themed(base: MD3Theme, colors: Palette, inverse: Palette): MD3Theme {
  return {
    ...base,
    fonts: { ...interFonts, labelLarge: { ...interFonts.labelLarge, ...TYPE.strong } },
    colors: {
      ...base.colors,
      primary: colors.ink,
      onPrimary: colors.onInk,
      background: colors.surface,
      surface: colors.surface,
      onSurface: colors.ink,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.muted,
      outline: colors.hairline,
      outlineVariant: colors.hairline,
      error: colors.worse,
      backdrop: colors.scrim,
      inverseSurface: colors.ink,
      inverseOnSurface: colors.onInk,
      inversePrimary: inverse.ember,
      elevation: { ...base.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

export const PAPER_THEMES = {
  light: themed(MD3LightTheme, LIGHT, DARK),
  dark: themed(MD3DarkTheme, DARK, LIGHT),
};
