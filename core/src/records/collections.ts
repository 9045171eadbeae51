import type { z } from 'zod';
import { briefingSchema, chatMessageSchema } from './assistant';
import { sourceConnectionSchema } from './connection';
import type { Draft } from './fields';
import { habitEntrySchema, habitSchema } from './habit';
import { mealSchema } from './meal';
import { settingRecordSchema } from './settings';
import { sleepSessionSchema } from './sleep';
import { vitalSampleSchema } from './vital';
import { workoutSchema } from './workout';

/** Everything that syncs. */
export const recordSchemas = {
  settings: settingRecordSchema,
  connections: sourceConnectionSchema,
  sleep: sleepSessionSchema,
  vitals: vitalSampleSchema,
  workouts: workoutSchema,
  meals: mealSchema,
  habits: habitSchema,
  habitEntries: habitEntrySchema,
  briefings: briefingSchema,
  messages: chatMessageSchema,
};

export type Collection = keyof typeof recordSchemas;
export const COLLECTIONS = Object.keys(recordSchemas) as Collection[];

export type RecordOf<C extends Collection> = z.infer<(typeof recordSchemas)[C]>;

/** Stamped records, by collection. */
export type Changes = { [C in Collection]?: RecordOf<C>[] };

/** Unstamped records, by collection. */
export type Drafts = { [C in Collection]?: Draft<RecordOf<C>>[] };

/** What a health store or a wearable service yields. */
export type HealthDrafts = Required<Pick<Drafts, 'sleep' | 'vitals' | 'workouts'>>;
