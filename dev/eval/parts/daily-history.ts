import { join } from 'node:path';
import { addDays } from '@dawnline/core/time/days';
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import { sampleCorrelation } from 'simple-statistics';
import { replayCaseSchema, type ReplayCase } from '../../replay/case';
import { replay, type Report } from '../../replay/replay';
import { csvRows, type CsvRow } from '../sample-files';
import type { Evaluate, Score } from '../score';

const VITALS = ['hrv_rmssd_ms', 'resting_hr_bpm'];
const source = 'watch';

/** The files give local times with no offset, so they are all read as UTC. */
function caseOf(nights: CsvRow[], habitRows: CsvRow[]): ReplayCase {
  return replayCaseSchema.parse({
    timeZone: 'UTC',
    today: max(nights.map(({ date }) => date)),
    sleep: nights.map((night) => ({
      source,
      start: `${night.sleep_start}Z`,
      end: `${night.sleep_end}Z`,
      lightMin: Number(night.light_min),
      deepMin: Number(night.deep_min),
      remMin: Number(night.rem_min),
      awakeMin: Number(night.awake_min),
    })),
    vitals: nights.flatMap((night) =>
      VITALS.map((type) => ({
        source,
        type,
        value: Number(night[type]),
        recordedAt: `${night.sleep_end}Z`,
      })),
    ),
    habits: Object.entries(groupBy(habitRows, 'habit')).map(([name, rows]) => ({
      name,
      kind: 'boolean',
      entries: rows.map(({ wake_date = '', done }) => ({
        date: addDays(wake_date, -1),
        done: done === '1',
      })),
    })),
  });
}

function agreement(person: string, nights: CsvRow[], { days }: Report): Score[] {
  const ours = new Map(days.map(({ date, recovery }) => [date, recovery]));
  const pairs = nights.flatMap(({ date = '', vendor_recovery }) => {
    const score = ours.get(date);
    return score != null && vendor_recovery ? [{ score, vendor: Number(vendor_recovery) }] : [];
  });
  if (pairs.length < 3) return [];
  const r = sampleCorrelation(
    pairs.map(({ score }) => score),
    pairs.map(({ vendor }) => vendor),
  );
  const result = `r = ${r.toFixed(2)} over ${pairs.length} days`;
  return [{ name: `${person}, recovery against the vendor's own`, result, passed: null }];
}

function patternsFound(person: string, { patterns }: Report): Score {
  const tally = Object.entries(groupBy(patterns, 'verdict'));
  return {
    name: `${person}, patterns in the last 90 days`,
    result: tally.map(([verdict, { length }]) => `${length} ${verdict}`).join(', ') || 'no habits',
    passed: null,
    details: patterns.flatMap(({ habit, metric, verdict, nightsWith, nightsWithout, effect }) => {
      if (!effect) return [];
      const [difference, low, high] = [effect.difference, ...effect.interval].map((n) =>
        n.toFixed(1),
      );
      const nights = `${nightsWith} nights with, ${nightsWithout} without`;
      return `${habit}, ${metric}: ${verdict}, ${difference} (${low} to ${high}), ${nights}`;
    }),
  };
}

export const evaluate: Evaluate = async (samplesFolder) => {
  const rowsByPerson = (file: string): Partial<Record<string, CsvRow[]>> =>
    groupBy(csvRows(join(samplesFolder, 'daily-history', file)), 'person');
  const habits = rowsByPerson('whoop-habits.csv');
  const scores: Score[] = [];
  for (const [person, rows = []] of Object.entries(rowsByPerson('whoop-nights.csv'))) {
    const nights = rows.filter(({ sleep_start, sleep_end }) => sleep_start && sleep_end);
    const report = await replay(caseOf(nights, habits[person] ?? []));
    scores.push(...agreement(person, nights, report), patternsFound(person, report));
  }
  return scores;
};
