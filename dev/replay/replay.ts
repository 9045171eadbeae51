import { habitPatterns, type HabitPattern } from '@dawnline/core/patterns/habit-patterns';
import { DEFAULT_SETTINGS } from '@dawnline/core/records/settings';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { deriveSummaries } from '@dawnline/core/summaries/derive';
import { SUMMARY_COLLECTIONS } from '@dawnline/core/summaries/reach';
import { lastDays } from '@dawnline/core/time/days';
import { instantInZone } from '@dawnline/core/time/zones';
import min from 'lodash/min.js';
import { answersOf, type ReportedAnswer } from './answers';
import type { ReplayCase } from './case';
import { recordsOf, type CaseRecords } from './records';

const PATTERN_DAYS = 90;
const LAST_MINUTE = 24 * 60 - 1;

export interface Report {
  days: DailySummary[];
  patterns: (Omit<HabitPattern, 'habitId'> & { habit: string })[];
  answers: ReportedAnswer[];
}

function daysOf(records: CaseRecords, { today, timeZone }: ReplayCase): DailySummary[] {
  const dates = SUMMARY_COLLECTIONS.flatMap((name) => records[name].map(({ date }) => date));
  return deriveSummaries(records, {
    range: { from: min([...dates, today]) ?? today, to: today },
    settings: DEFAULT_SETTINGS,
    now: instantInZone(today, LAST_MINUTE, timeZone),
  });
}

/** Runs a case through the real readers, mappers and rules, with no database. */
export async function replay(given: ReplayCase): Promise<Report> {
  const records = await recordsOf(given);
  const days = daysOf(records, given);
  const names = new Map(records.habits.map(({ id, name }) => [id, name]));
  const patterns = habitPatterns({
    habits: records.habits,
    entries: records.habitEntries,
    summaries: days,
    range: lastDays(PATTERN_DAYS, given.today),
  }).map(({ habitId, ...pattern }) => ({ habit: names.get(habitId) ?? habitId, ...pattern }));
  return { days, patterns, answers: await answersOf(records, given) };
}
