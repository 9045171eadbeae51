import type { Instant } from '@dawnline/core/time/zones';
import type { BaseSample } from '@kingstinct/react-native-healthkit';
import groupBy from 'lodash/groupBy.js';
import { IDENTIFIERS } from '@/health/healthkit/library';
import { Contents, filedSpan, type HealthFile } from '../contents';
import type { Entry } from '../sample-log';

/** A sample as JSON holds it. */
export interface SampleJson extends Partial<Omit<BaseSample, 'startDate' | 'endDate'>> {
  startDate: string;
  endDate: string;
  quantityType?: string;
  categoryType?: string;
  quantity?: number;
  unit?: string;
}

const HEALTHKIT_KINDS: Record<string, string> = {
  sleep: IDENTIFIERS.sleep,
  hrvRmssd: IDENTIFIERS.rmssd,
  heartbeatSeries: IDENTIFIERS.beats,
  hrvSdnn: IDENTIFIERS.sdnn,
  restingHeartRate: IDENTIFIERS.restingHr,
  workouts: IDENTIFIERS.workouts,
  heartRate: IDENTIFIERS.heartRate,
  activeEnergy: IDENTIFIERS.energy,
};

/** Each unit in ms, beats a minute or kcal, and the unit that this phone's owner prefers for it. */
const UNITS: Record<string, { size: number; preferred: string }> = {
  ms: { size: 1, preferred: 's' },
  s: { size: 1000, preferred: 's' },
  'count/min': { size: 1, preferred: 'count/s' },
  'count/s': { size: 60, preferred: 'count/s' },
  kcal: { size: 1, preferred: 'kJ' },
  kJ: { size: 1 / 4.184, preferred: 'kJ' },
};

export function quantityIn(
  asked: string | undefined,
  sample: SampleJson,
): { quantity: number; unit: string } {
  const own = UNITS[sample.unit ?? ''];
  const unit = asked ?? own?.preferred ?? '';
  return {
    unit,
    quantity: ((sample.quantity ?? NaN) * (own?.size ?? 1)) / (UNITS[unit]?.size ?? 1),
  };
}

/** A sample as the library hands it over. */
export function revived({ id, start, end, item }: Entry<SampleJson>, unit?: string): BaseSample {
  // One with a malformed time is filed as an instant, so any other's times need no second parsing.
  const isSpan = start !== end;
  const sample = {
    ...item,
    uuid: id,
    startDate: new Date(isSpan ? start : item.startDate),
    endDate: new Date(isSpan ? end : item.endDate),
  };
  sample.metadata ??= {};
  return (
    'quantity' in item ? Object.assign(sample, quantityIn(unit, item)) : sample
  ) as BaseSample;
}

function typeOf(kind: string, item: SampleJson): string | undefined {
  return (
    item.quantityType ?? item.categoryType ?? HEALTHKIT_KINDS[kind] ?? item.sampleType?.identifier
  );
}

/** The keys whose items cannot be read, because neither key nor item names a type. */
export function unknownKinds(file: HealthFile): string[] {
  return Object.keys(file).filter((kind) =>
    file[kind]?.some((item) => !typeOf(kind, item as SampleJson)),
  );
}

/** The library gives every sample a source. One with no bundle id is read, and skipped. */
function withSource(item: SampleJson): SampleJson {
  return item.sourceRevision?.source
    ? item
    : ({ ...item, sourceRevision: { source: {} } } as SampleJson);
}

export function healthKitContents(now: () => Instant): Contents<SampleJson> {
  return new Contents((file) => {
    const entries = Object.entries(file).flatMap(([kind, items]) =>
      (items as SampleJson[]).map((item, index) => {
        const { start, end } = filedSpan(item.startDate, item.endDate, now());
        const id = item.uuid?.length ? item.uuid : `${kind}-${index}`;
        return { type: typeOf(kind, item), id, start, end, item: withSource(item) };
      }),
    );
    return Object.entries(groupBy(entries, 'type'));
  });
}
