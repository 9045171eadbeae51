import startCase from 'lodash/startCase.js';
import { WEARABLE_NAMES, makerOf } from './makers';
import type { Origin } from './providers';

const APP_NAMES: [bundlePrefix: string, name: string][] = [
  ['com.apple.', 'Apple Health'],
  ['com.fitbit.', 'Fitbit'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.google.android.apps.healthdata', 'Health Connect'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.whoop.', 'WHOOP'],
  ['com.strava', 'Strava'],
  ['com.huami.', 'Zepp'],
  ['com.xiaomi.', 'Mi Fitness'],
  ['com.tantsissa.autosleep', 'AutoSleep'],
  ['com.northcube.', 'Sleep Cycle'],
  ['com.lexwarelabs.', 'Sleep Cycle'],
  ['com.urbandroid.sleep', 'Sleep as Android'],
];

/** The brand to credit for a record. It comes from ids alone: a device's name often holds its owner's. */
export function originName(origin: Origin): string {
  const maker = makerOf(origin);
  if (maker) return WEARABLE_NAMES[maker];
  const writer = origin.writer.toLowerCase();
  if (origin.source === 'watch' && writer.startsWith('com.apple.')) return 'Apple Watch';
  const known = APP_NAMES.find(([prefix]) => writer.startsWith(prefix));
  if (known) return known[1];
  const [first = '', publisher = first] = writer.split('.');
  return startCase(publisher) || (origin.source === 'watch' ? 'Watch' : 'Health store');
}
