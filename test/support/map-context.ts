import type { HealthDrafts } from '@dawnline/core/records/collections';
import { mapContext } from '@dawnline/server/wearables/provider/map-context';

/** For a user in New York, unless they have travelled. */
export function contextWith(stored: Partial<HealthDrafts> = {}, timeZone = 'America/New_York') {
  return mapContext(timeZone, { sleep: [], vitals: [], workouts: [], ...stored });
}

/** Each vital's value, by date and type. */
export function valuesIn({ vitals }: Pick<HealthDrafts, 'vitals'>) {
  return Object.fromEntries(vitals.map(({ date, type, value }) => [`${date} ${type}`, value]));
}
