import { workoutLoad } from '@dawnline/core/load/training-load';
import { DEFAULT_SETTINGS } from '@dawnline/core/records/settings';
import { VITAL_METRICS } from '@dawnline/core/records/vital';
import type { Sleep } from '@dawnline/core/sleep/detail';
import { stageTotals } from '@dawnline/core/sleep/timeline';
import type { Instant } from '@dawnline/core/time/zones';
import type { Reading } from '@dawnline/server/wearables/provider/reading';
import { workoutTypeNamed } from '@dawnline/server/wearables/provider/sport-names';
import minBy from 'lodash/minBy.js';
import sum from 'lodash/sum.js';
import { agrees, type Figure, type Statement } from './stated-values';

/** Something that a row can be about: a workout, or a date with its vitals and one of its sleeps. */
interface Subject extends Partial<Record<Figure, number | null>> {
  date: string;
  instants: (Instant | null)[];
  externalId?: string;
  type?: string;
}

function dayOf({ vitals }: Reading, date: string): Subject {
  const ofDate = vitals.filter((vital) => vital.date === date && vital.type !== 'hrv_sdnn_ms');
  const values = Object.fromEntries(ofDate.map(({ type, value }) => [VITAL_METRICS[type], value]));
  return { ...values, date, instants: ofDate.map(({ recordedAt }) => recordedAt) };
}

function nightOf(reading: Reading, sleep: Sleep, isTimeline: boolean): Subject {
  const day = dayOf(reading, sleep.date);
  const stages = sleep.stages ?? [];
  const gapsMs = stages.map(({ start }, index) => start - (stages[index - 1]?.end ?? start));
  const shape = { segments: stages.length, gapSeconds: sum(gapsMs) / 1000 || null };
  return isTimeline
    ? {
        ...day,
        ...shape,
        ...stageTotals(stages),
        instants: stages.flatMap(({ start, end }) => [start, end]),
      }
    : { ...day, ...shape, ...sleep, instants: [sleep.start, sleep.end, ...day.instants] };
}

function subjectsIn(reading: Reading, isTimeline: boolean): Subject[] {
  return [
    ...reading.sleep.map((sleep) => nightOf(reading, sleep, isTimeline)),
    ...reading.vitals.map(({ date }) => dayOf(reading, date)),
    ...reading.workouts.map((workout) => ({
      ...workout,
      load: workoutLoad(workout, DEFAULT_SETTINGS.maxHr),
      instants: [workout.start],
    })),
  ];
}

function differencesFrom(subject: Subject, statement: Statement): string[] {
  const { figures, times, date, externalId, sportName } = statement;
  const actualTimes = subject.instants.flatMap((at) => (at ? new Date(at).toISOString() : []));
  const words = { date, externalId, type: sportName && workoutTypeNamed(sportName) };
  return [
    ...figures
      .filter(([figure, stated]) => !agrees(stated, subject[figure]))
      .map(([figure, stated]) => `${figure} is ${subject[figure] ?? 'none'}, not ${stated}`),
    ...times
      .filter((time) => !actualTimes.some((actual) => actual.includes(time)))
      .map((time) => `nothing is at ${time}`),
    ...(['date', 'externalId', 'type'] as const)
      .filter((field) => words[field] && words[field] !== subject[field])
      .map((field) => `${field} is ${subject[field]}, not ${words[field]}`),
  ];
}

/** How the mapped record that comes closest to a row differs from it. */
export function differences(reading: Reading, statement: Statement): string[] {
  const { about, externalId } = statement;
  const subjects = subjectsIn(reading, about === 'timeline');
  if (about === 'nothing')
    return subjects.length + reading.malformed > 0 ? ['it is not passed over'] : [];
  if (about === 'removal') {
    return reading.removed.some((id) => id.endsWith(`:${externalId}`)) ? [] : ['it is not removed'];
  }
  return (
    minBy(
      subjects.map((subject) => differencesFrom(subject, statement)),
      'length',
    ) ?? ['there is no record']
  );
}
