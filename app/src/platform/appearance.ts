import type { Settings } from '@dawnline/core/records/settings';
import { AppState, Appearance, type NativeEventSubscription } from 'react-native';

let appStateSubscription: NativeEventSubscription | undefined;

export function setAppearance(appearance: Settings['appearance']): void {
  const colorScheme = appearance === 'system' ? 'unspecified' : appearance;
  Appearance.setColorScheme(colorScheme);

  // iOS applies the scheme only to existing windows, and each scene connection creates a new one.
  appStateSubscription?.remove();
  appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') Appearance.setColorScheme(colorScheme);
  });
}
