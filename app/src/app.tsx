import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSessionState } from './data/hooks/use-session';
import { Navigation } from './navigation/navigation';
import { ErrorBoundary } from './ui/error-boundary';
import { UiProvider } from './ui/ui-provider';
import { useAppFonts } from './ui/use-app-fonts';

void preventAutoHideAsync();

/** `children` are drawn over every screen. */
export function App({ children }: { children?: ReactNode }): ReactNode {
  const appearance = useSessionState(({ settings }) => settings.appearance);
  const isRestored = useSessionState(({ status }) => status !== 'restoring');
  const isReady = useAppFonts() && isRestored;
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <SafeAreaProvider>
      <UiProvider appearance={appearance}>
        <ErrorBoundary>
          <Navigation />
        </ErrorBoundary>
        {children}
      </UiProvider>
    </SafeAreaProvider>
  );
}
