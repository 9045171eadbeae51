import type { Drafts } from '@dawnline/core/records/collections';
import type { HabitEntry } from '@dawnline/core/records/habit';
import { addDays, lastDays, type LocalDate } from '@dawnline/core/time/days';
import { sql } from 'drizzle-orm';
import unionBy from 'lodash/unionBy.js';
import type { Executor } from '../db/database';
import type { ServerServices } from '../services';
import { readRecords, readRecordsWhere, readUserSettings } from '../sync/read-records';
import { readSummaries } from '../sync/summaries';
import { habitEntries } from '../sync/tables/log-tables';
import { dataRange, userDataFrom, type UserData } from './data/user-data';
import { ANSWER_DAYS } from './period';
import type { Assistant } from './reply';
import { assistantFrom } from './settings';

export function assistantOf({ settings, log }: ServerServices): Assistant {
  return assistantFrom(settings, (err) => log.warn({ err }, 'The model did not answer'));
}

/** An entry's id is its habit and date, so each habit's first is one step into the primary key. */
function readFirstEntries(db: Executor, userId: string, habitIds: string[]): Promise<HabitEntry[]> {
  const firstIds = sql`array(
    select (
      select min(entry.id) from ${habitEntries} entry
      where entry.user_id = ${userId} and not entry.deleted
        and entry.id between habit || ':' and habit || ';'
    ) from unnest(${sql.param(habitIds)}::text[]) habit)`;
  return readRecordsWhere(db, userId, 'habitEntries', sql`id = any(${firstIds})`);
}

async function readHabits(db: Executor, userId: string, today: LocalDate): Promise<Drafts> {
  const habits = await readRecords(db, userId, 'habits');
  if (habits.length === 0) return {};
  const habitIds = habits.map(({ id }) => id);
  const [latest, first] = await Promise.all([
    readRecords(db, userId, 'habitEntries', lastDays(ANSWER_DAYS + 1, today)),
    readFirstEntries(db, userId, habitIds),
  ]);
  return { habits, habitEntries: unionBy(latest, first, 'id') };
}

/** The cost does not grow with the user's history. */
export async function loadUserData(
  { database, now }: ServerServices,
  userId: string,
  today: LocalDate,
): Promise<UserData> {
  const range = dataRange(today);
  // Two copies of one workout can start on either side of midnight.
  const withMargin = { from: addDays(range.from, -1), to: addDays(today, 1) };
  const [summaries, settings, workouts, meals, connections, habits] = await Promise.all([
    readSummaries(database, userId, range, now()),
    readUserSettings(database, userId),
    readRecords(database, userId, 'workouts', withMargin),
    readRecords(database, userId, 'meals', lastDays(ANSWER_DAYS, today)),
    readRecords(database, userId, 'connections'),
    readHabits(database, userId, today),
  ]);
  return userDataFrom({ ...habits, workouts, meals, connections }, { today, settings, summaries });
}
