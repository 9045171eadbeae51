import { join } from 'node:path';
import type { HealthDrafts } from '@dawnline/core/records/collections';
import type { WorkoutType } from '@dawnline/core/records/workout';
import type { Origin } from '@dawnline/core/sources/providers';
import { MINUTE_MS } from '@dawnline/core/time/days';
import type { UserData } from '@dawnline/server/assistant/data/user-data';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { userDataOf } from '../../replay/assistant';
import { workoutTypeNamed } from '../../replay/workout-names';
import { csvRows, type CsvRow } from '../sample-files';

/** The date that all of PHIA's questions are asked on. */
const TODAY = '2023-10-31';
const ORIGIN: Origin = { source: 'healthStore', writer: 'com.fitbit.app' };

/** PHIA counts "Bike" apart from "Outdoor Bike", so each needs a type of its own. */
const TYPES: Partial<Record<string, WorkoutType>> = {
  Bike: 'indoorRide',
  Eliptical: 'elliptical',
  'Interval Workout': 'hiit',
  Sport: 'team',
};

export function phiaType(name: string): WorkoutType {
  return TYPES[name] ?? workoutTypeNamed(name);
}

function cell(text: string | undefined): number | null {
  return text ? Number(text) : null;
}

/** Its sleep total includes time awake, and is loaded as it is. */
function sleepOf({ date = '', ...row }: CsvRow): HealthDrafts['sleep'] {
  const asleepMin = cell(row.sleep_minutes);
  if (!asleepMin) return [];
  const untimed = { start: null, end: null, startOffsetMin: null, endOffsetMin: null };
  const totals = {
    awakeMin: cell(row.awake_minutes),
    remMin: cell(row.rem_sleep_minutes),
    lightMin: cell(row.light_sleep_minutes),
    deepMin: cell(row.deep_sleep_minutes),
  };
  const absent = { unstagedMin: null, efficiency: null, stages: null };
  return [{ ...ORIGIN, id: date, date, asleepMin, ...untimed, ...totals, ...absent }];
}

function vitalsOf({ date = '', ...row }: CsvRow): HealthDrafts['vitals'] {
  const cells = [
    ['hrv_rmssd_ms', cell(row.heart_rate_variability)],
    ['resting_hr_bpm', cell(row.resting_heart_rate)],
  ] as const;
  const daily = { ...ORIGIN, method: 'daily', date, recordedAt: null, offsetMin: null } as const;
  return cells.flatMap(([type, value]) =>
    value ? [{ ...daily, id: type + date, type, value }] : [],
  );
}

function workoutOf({ date = '', ...row }: CsvRow, index: number): HealthDrafts['workouts'][number] {
  // Its synthetic workouts may overlap, and would then be merged as copies of one another.
  const start = Date.parse(date) + index * MINUTE_MS;
  const metres = cell(row.distance);
  return {
    ...ORIGIN,
    id: String(index),
    externalId: String(index),
    type: phiaType(row.activityName ?? ''),
    date,
    start,
    end: start + MINUTE_MS,
    offsetMin: 0,
    durationMin: Number(row.duration),
    distanceKm: metres && metres / 1000,
    avgHr: cell(row.averageHeartRate),
    maxHr: null,
    kcal: cell(row.calories),
    deviceModel: null,
  };
}

export function phiaUsers(folder: string): Record<string, UserData> {
  const workouts = groupBy(csvRows(join(folder, 'phia-workouts.csv')), 'user');
  return mapValues(groupBy(csvRows(join(folder, 'phia-days.csv')), 'user'), (days, user) => {
    const records = {
      sleep: days.flatMap(sleepOf),
      vitals: days.flatMap(vitalsOf),
      workouts: workouts[user]?.map(workoutOf),
    };
    return userDataOf(records, TODAY);
  });
}
