import type { WorkoutCopy } from '@dawnline/core/load/merge-workouts';
import { nameKey } from '@dawnline/core/name-key';
import type { Drafts, HealthDrafts } from '@dawnline/core/records/collections';
import { habitEntryId } from '@dawnline/core/records/habit';
import type { StageSpan } from '@dawnline/core/records/sleep';
import type { TimedSleep } from '@dawnline/core/sleep/detail';
import { efficiencyOf } from '@dawnline/core/sleep/stitch';
import { flattenStages, stageTotals, type StageTotals } from '@dawnline/core/sleep/timeline';
import { MINUTE_MS, type LocalDate } from '@dawnline/core/time/days';
import { lengthOf } from '@dawnline/core/time/spans';
import { localDateAt, offsetInZone, type Instant } from '@dawnline/core/time/zones';
import keyBy from 'lodash/keyBy.js';
import type { ReplayCase } from './case';
import { workoutTypeNamed } from './workout-names';

type GivenSleep = ReplayCase['sleep'][number];
export type LogDrafts = Required<Pick<Drafts, 'meals' | 'habits' | 'habitEntries'>>;

/** `Z` names an instant and no place, so it is read in the user's zone. */
function momentOf(time: string, zone: string): { at: Instant; offsetMin: number; date: LocalDate } {
  const at = Date.parse(time);
  const offsetMin = time.endsWith('Z')
    ? offsetInZone(at, zone)
    : (Date.parse(`${time.slice(0, -6)}Z`) - at) / MINUTE_MS;
  return { at, offsetMin, date: localDateAt(at, offsetMin) };
}

function timelineOf({ stages }: GivenSleep): StageSpan[] | null {
  if (stages.length === 0) return null;
  const spans = stages.flatMap(({ stage, start, end }): StageSpan[] => {
    const span = { start: Date.parse(start), end: Date.parse(end) };
    return stage === 'inbed' ? [] : [{ stage, ...span }];
  });
  return flattenStages(spans);
}

function givenTotals(
  { awakeMin, remMin, lightMin, deepMin }: GivenSleep,
  spanMin: number,
): StageTotals {
  const asleepMin = (remMin ?? 0) + (lightMin ?? 0) + (deepMin ?? 0);
  if (asleepMin > 0) return { asleepMin, awakeMin, remMin, lightMin, deepMin, unstagedMin: null };
  const unstagedMin = spanMin - (awakeMin ?? 0);
  return { ...stageTotals([]), asleepMin: unstagedMin, awakeMin, unstagedMin };
}

function sleepOf(given: GivenSleep, zone: string): TimedSleep {
  const [from, to] = [momentOf(given.start, zone), momentOf(given.end, zone)];
  const span = { start: from.at, end: to.at };
  const stages = timelineOf(given);
  const totals = stages ? stageTotals(stages) : givenTotals(given, (to.at - from.at) / MINUTE_MS);
  return {
    id: [given.source, given.writer, from.at, to.at, ...Object.values(totals)].join(':'),
    source: given.source,
    writer: given.writer,
    date: to.date,
    ...span,
    startOffsetMin: from.offsetMin,
    endOffsetMin: to.offsetMin,
    ...totals,
    efficiency: efficiencyOf(totals.asleepMin, span),
    stages,
  };
}

/** A later record replaces an earlier one of the same id, as it would in a store. */
export function latestById<T extends { id: string }>(records: T[]): T[] {
  return Object.values(keyBy(records, 'id'));
}

/** The readers and mappers pass over such a record too, and real exports hold them. */
function lasting<T>(name: string, records: T[], minutesOf: (record: T) => number): T[] {
  return records.filter((record, index) => {
    if (minutesOf(record) <= 0) console.error(`${name}[${index}] is skipped: it has no length`);
    return minutesOf(record) > 0;
  });
}

function workoutOf(given: ReplayCase['workouts'][number], zone: string): WorkoutCopy {
  const { at: start, ...place } = momentOf(given.start, zone);
  // Without an id, only a copy that is the same in every field replaces another.
  const externalId = given.externalId || Object.values(given).join();
  return {
    ...given,
    ...place,
    id: [given.source, given.writer, externalId].join(':'),
    externalId,
    start,
    end: start + Math.round(given.durationMin * MINUTE_MS),
    type: workoutTypeNamed(given.type),
    deviceModel: null,
  };
}

export function plainHealthRecords({
  sleep,
  vitals,
  workouts,
  timeZone,
}: ReplayCase): HealthDrafts {
  const sessions = sleep.map((given) => sleepOf(given, timeZone));
  const copies = workouts.map((given) => workoutOf(given, timeZone));
  return {
    sleep: lasting('sleep', sessions, (session) =>
      Math.min(session.asleepMin, lengthOf(session) / MINUTE_MS),
    ),
    vitals: vitals.map((vital) => {
      const { at, ...place } = momentOf(vital.recordedAt, timeZone);
      const id = [vital.source, vital.writer, vital.type, at, vital.value].join(':');
      return { ...vital, ...place, id, method: 'reading', recordedAt: at };
    }),
    workouts: lasting('workouts', copies, ({ durationMin }) => durationMin),
  };
}

export function plainLogRecords({ meals, habits, timeZone, today }: ReplayCase): LogDrafts {
  const identified = habits.map((habit) => ({
    ...habit,
    id: `${encodeURIComponent(nameKey(habit.name))}-${habit.kind}`,
  }));
  const createdAt = Date.parse(today);
  return {
    meals: meals.map((meal, index) => {
      const { at, ...place } = momentOf(meal.eatenAt, timeZone);
      return { ...meal, ...place, id: `meal-${index}`, eatenAt: at, photoKey: null };
    }),
    habits: latestById(
      identified.map(({ entries, ...habit }) => ({
        ...habit,
        archived: false,
        createdAt,
        mergedInto: null,
      })),
    ),
    habitEntries: latestById(
      identified.flatMap(({ id: habitId, entries }) =>
        entries.map((entry) => ({ ...entry, habitId, id: habitEntryId(habitId, entry.date) })),
      ),
    ),
  };
}
