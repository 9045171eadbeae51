import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import partition from 'lodash/partition.js';
import sortedIndex from 'lodash/sortedIndex.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { rankBy } from '../ranking';
import type { Draft } from '../records/fields';
import type { VitalSample } from '../records/vital';
import { isTimed } from '../sleep/detail';
import type { Night } from '../sleep/nights';
import { originKey } from '../sources/providers';
import { dayNumber, type LocalDate } from '../time/days';
import type { Span } from '../time/spans';
import { minuteOfDayAt } from '../time/zones';
import type { Series, SeriesHistory } from './series';

export type Vital = Draft<VitalSample>;
type DayValue = [day: number, value: number];
type SleepTimes = ReadonlyMap<LocalDate, Span>;

const NOON = 12 * 60;

const oldestFirst = rankBy<Vital>(
  (vital) => vital.recordedAt ?? 0,
  (vital) => vital.id,
);

function measureOf({ type, method }: Vital): Series['measure'] {
  if (type === 'resting_hr_bpm') return 'restingHr';
  if (type === 'hrv_sdnn_ms') return 'sdnn';
  return method === 'beats' ? 'beatsRmssd' : 'rmssd';
}

/** Each series' samples, oldest first. A value of 0 is a missing reading. */
function bySeries(vitals: readonly Vital[]): { series: Series; samples: Vital[] }[] {
  const groups = new Map<string, { series: Series; samples: Vital[] }>();
  for (const vital of vitals.filter(({ value }) => value > 0).sort(oldestFirst)) {
    const measure = measureOf(vital);
    const key = `${measure}|${originKey(vital)}`;
    const group = groups.get(key) ?? {
      series: { source: vital.source, writer: vital.writer, measure, waking: false },
      samples: [],
    };
    group.samples.push(vital);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function latestPerDate(samples: Vital[]): DayValue[] {
  const latest = new Map(samples.map(({ date, value }) => [date, value]));
  return [...latest].map(([date, value]) => [dayNumber(date), value]);
}

function meansInSleep(readings: Vital[], sleepTimes: SleepTimes): DayValue[] {
  const times = readings.map(({ recordedAt }) => recordedAt ?? 0);
  return [...sleepTimes].flatMap(([date, { start, end }]): DayValue[] => {
    const inside = readings.slice(sortedIndex(times, start), sortedLastIndex(times, end));
    return inside.length > 0 ? [[dayNumber(date), meanBy(inside, 'value')]] : [];
  });
}

function isBeforeNoon({ recordedAt, offsetMin }: Vital): boolean {
  return recordedAt !== null && minuteOfDayAt(recordedAt, offsetMin ?? 0) < NOON;
}

function morningMeans(readings: Vital[], sleepTimes: SleepTimes): DayValue[] {
  const mornings = readings.filter((vital) => !sleepTimes.has(vital.date) && isBeforeNoon(vital));
  return Object.entries(groupBy(mornings, 'date')).map(([date, ofDate]) => [
    dayNumber(date),
    meanBy(ofDate, 'value'),
  ]);
}

export function hrvHistories(
  vitals: readonly Vital[],
  nights: ReadonlyMap<LocalDate, Night>,
): SeriesHistory[] {
  const sleepTimes = new Map<LocalDate, Span>();
  for (const [date, { main }] of nights) if (isTimed(main)) sleepTimes.set(date, main);

  const hrv = vitals.filter(({ type }) => type === 'hrv_rmssd_ms' || type === 'hrv_sdnn_ms');
  return bySeries(hrv).flatMap(({ series, samples }) => {
    const [nightly, readings] = partition(samples, ({ method }) => method === 'daily');
    // The source's own nightly value comes last, so that it replaces our mean.
    const sleeping = [...meansInSleep(readings, sleepTimes), ...latestPerDate(nightly)];
    return [
      { series, values: new Map(sleeping) },
      { series: { ...series, waking: true }, values: new Map(morningMeans(readings, sleepTimes)) },
    ];
  });
}

export function restingHrHistories(vitals: readonly Vital[]): SeriesHistory[] {
  return bySeries(vitals.filter(({ type }) => type === 'resting_hr_bpm')).map(
    ({ series, samples }) => ({ series, values: new Map(latestPerDate(samples)) }),
  );
}

/** Sources measure the same movement, so a date takes its highest total and never their sum. */
export function activeEnergyByDate(vitals: readonly Vital[]): Map<LocalDate, Vital> {
  const lowestFirst = vitals
    .filter(({ type, value }) => type === 'active_energy_kcal' && value > 0)
    .sort(rankBy<Vital>(({ value }) => value, originKey));
  return new Map(lowestFirst.map((vital) => [vital.date, vital]));
}
