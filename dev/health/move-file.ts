import { DAY_MS, daysBetween, type LocalDate } from '@dawnline/core/time/days';
import { clockTimeOfMinute, offsetInZone } from '@dawnline/core/time/zones';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import mapValues from 'lodash/mapValues.js';
import max from 'lodash/max.js';
import { zoneNamed } from '@/health/healthkit/map';
import { offsetAt, type Zone } from '@/health/samples';
import type { HealthStore } from '@/health/source';
import type { HealthFile } from './contents';
import { readHealthFile } from './read-file';
import { iso } from './writers';

type Item = Record<string, unknown> & { metadata?: { HKTimeZone?: string } };

const TIME_KEYS: unknown[] = ['startDate', 'endDate', 'startTime', 'endTime', 'time'];
const OFFSET_KEYS = { time: 'zoneOffset', startTime: 'startZoneOffset', endTime: 'endZoneOffset' };

function zoneNamedIn({ metadata }: Item): Zone {
  return zoneNamed(metadata?.HKTimeZone);
}

/** A summer night moved into winter would otherwise slip by an hour, perhaps to another date. */
function withFixedOffsets(item: Item, timeZone: string): Item {
  const fixed = { ...item };
  const end = Date.parse(String(item.endDate));
  if (end) {
    const offsetMin = offsetAt(end, zoneNamedIn(item) ?? timeZone);
    const HKTimeZone = (offsetMin < 0 ? '-' : '+') + clockTimeOfMinute(Math.abs(offsetMin));
    fixed.metadata = { ...item.metadata, HKTimeZone };
  }
  for (const [timeKey, offsetKey] of Object.entries(OFFSET_KEYS)) {
    const at = Date.parse(String(item[timeKey]));
    if (at) fixed[offsetKey] ??= { totalSeconds: offsetInZone(at, timeZone) * 60 };
  }
  return fixed;
}

export function storeOfFile(file: HealthFile): HealthStore {
  return Object.values(file)
    .flat()
    .some((item) => 'startDate' in item)
    ? 'healthKit'
    : 'healthConnect';
}

/** Moves a file by whole days, so that its last night ends on `today` at the same time of day. */
export async function endingOn(
  today: LocalDate,
  file: Record<string, Item[]>,
  deviceZone: string,
): Promise<HealthFile> {
  const items = Object.values(file).flat();
  const timeZone = items.map(zoneNamedIn).find((zone) => typeof zone === 'string') ?? deviceZone;
  const { sleep, vitals, workouts } = (await readHealthFile(storeOfFile(file), file, timeZone))
    .records;
  const last = max((sleep.length > 0 ? sleep : [...vitals, ...workouts]).map(({ date }) => date));
  if (!last) throw new Error('The file holds nothing that Dawnline reads');
  const shiftMs = daysBetween(last, today) * DAY_MS;

  const moved = (value: unknown, key: unknown): string | undefined => {
    const at = TIME_KEYS.includes(key) && Date.parse(String(value));
    return at ? iso(at + shiftMs) : undefined;
  };
  return mapValues(file, (ofKind) =>
    ofKind.map((item) => cloneDeepWith(withFixedOffsets(item, timeZone), moved) as Item),
  );
}
