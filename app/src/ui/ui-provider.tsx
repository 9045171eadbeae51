import type { Settings } from '@dawnline/core/records/settings';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { i18n } from '@/i18n/i18n';
import { DARK, LIGHT } from './palette';
import { PAPER_THEMES } from './paper-theme';
import { SnackbarProvider } from './snackbar';
import { PaletteContext } from './theme';

interface Props {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function UiProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? PAPER_THEMES.dark : PAPER_THEMES.light;
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  return (
    <I18nextProvider i18n={i18n}>
      <PaletteContext value={isDark ? DARK : LIGHT}>
        <PaperProvider theme={theme}>
          {/* PaperProvider resets a custom theme's `animation.scale` to 1. */}
          <ThemeProvider theme={{ ...theme, animation }}>
            <SnackbarProvider>{children}</SnackbarProvider>
          </ThemeProvider>
        </PaperProvider>
      </PaletteContext>
    </I18nextProvider>
  );
}
