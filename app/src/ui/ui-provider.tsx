import type { Settings } from '@dawnline/core/records/settings';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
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
  return (
    <I18nextProvider i18n={i18n}>
      <PaletteContext value={isDark ? DARK : LIGHT}>
        <PaperProvider theme={isDark ? PAPER_THEMES.dark : PAPER_THEMES.light}>
          <SnackbarProvider>{children}</SnackbarProvider>
        </PaperProvider>
      </PaletteContext>
    </I18nextProvider>
  );
}
