import { date, doublePrecision, integer, json, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { recordTable } from '../record-table';

export const sleepSessions = recordTable('sleep_sessions', {
  source: text().notNull(),
  writer: text().notNull(),
  date: date().notNull(),
  start: instant(),
  end: instant(),
  startOffsetMin: smallint(),
  endOffsetMin: smallint(),
  asleepMin: doublePrecision().notNull(),
  awakeMin: doublePrecision(),
  remMin: doublePrecision(),
  lightMin: doublePrecision(),
  deepMin: doublePrecision(),
  unstagedMin: doublePrecision(),
  efficiency: doublePrecision(),
  stages: json(),
});

export const vitalSamples = recordTable('vital_samples', {
  source: text().notNull(),
  writer: text().notNull(),
  type: text().notNull(),
  method: text().notNull(),
  value: doublePrecision().notNull(),
  date: date().notNull(),
  recordedAt: instant(),
  offsetMin: smallint(),
});

export const workouts = recordTable('workouts', {
  source: text().notNull(),
  writer: text().notNull(),
  externalId: text().notNull(),
  type: text().notNull(),
  date: date().notNull(),
  start: instant().notNull(),
  end: instant().notNull(),
  offsetMin: smallint().notNull(),
  durationMin: doublePrecision().notNull(),
  distanceKm: doublePrecision(),
  avgHr: smallint(),
  maxHr: smallint(),
  kcal: integer(),
  deviceModel: text(),
});
