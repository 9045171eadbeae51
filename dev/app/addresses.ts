import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { portsFrom } from '../ports';

// A browser has the page's address, and a phone has Metro's.
const { hostname, port } = new URL(
  Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);
const ports = portsFrom(Number(port));

export const apiUrl = `http://${hostname}:${ports.api}`;
export const standInsUrl = `http://${hostname}:${ports.standIns}`;
