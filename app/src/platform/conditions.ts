import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Condition } from '@/data/data-services';

export function watchOnline(): Condition {
  const online = createStore(() => true);
  // Its reachability probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return online;
}

export function watchForeground(): Condition {
  const foreground = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => foreground.setState(state !== 'background'));
  return foreground;
}
