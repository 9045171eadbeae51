import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useSessionState } from '@/data/hooks/use-session';
import { useColors } from '@/ui/theme';
import { linkingFrom } from './linking';
import { RootNavigator } from './root-navigator';

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { canvas } = useColors();
  const isSignedIn = useSessionState(({ status }) => status === 'signedIn');
  useEffect(() => void setBackgroundColorAsync(canvas), [canvas]);

  return (
    <NavigationContainer
      linking={linkingFrom(isSignedIn ? 'Tabs' : 'Welcome')}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: canvas } }}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <RootNavigator />
    </NavigationContainer>
  );
}
