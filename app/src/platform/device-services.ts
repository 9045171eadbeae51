import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DataServices } from '@/data/data-services';
import { watchForeground, watchOnline } from './conditions';

/** The device's database, clock and connection. */
export function deviceServices(): Omit<DataServices, 'apiUrl' | 'secrets'> {
  return {
    sqlite: { openDatabaseAsync, deleteDatabaseAsync },
    online: watchOnline(),
    foreground: watchForeground(),
    now: () => Date.now(),
    timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    newId: randomUUID,
  };
}
