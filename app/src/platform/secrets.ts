import * as SecureStore from 'expo-secure-store';
import type { Secrets } from '@/data/data-services';

// A background sync runs while the phone is locked, and a backup must not clone the device's id.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
