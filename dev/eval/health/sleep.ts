import type { HealthDrafts } from '@dawnline/core/records/collections';
import type { Sleep } from '@dawnline/core/sleep/detail';
import { resolveNights, type Night } from '@dawnline/core/sleep/nights';
import { MINUTE_MS, dayNumber } from '@dawnline/core/time/days';
import { hrvHistories } from '@dawnline/core/vitals/daily-values';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import type { Score } from '../score';
import { difference, matchScore } from './expected';

export interface ExpectedSession extends Record<
  `${'asleep' | 'deep' | 'rem' | 'light' | 'awake' | 'unspecified'}Min`,
  number
> {
  date: string;
  start: string;
  end: string;
  kept: boolean;
  main: boolean;
  sdnnMean?: number | null;
}

function roleIn(night: Night, sleep: Sleep): string {
  if (sleep === night.main) return 'main';
  return night.naps.includes(sleep) ? 'nap' : 'set aside';
}

function sessionDifferences(expected: ExpectedSession, night: Night | undefined): string[] {
  const label = `${expected.date} from ${expected.start}`;
  const minutesOff = ({ start, end }: Sleep): number =>
    (Math.abs(Number(start) - Date.parse(expected.start)) +
      Math.abs(Number(end) - Date.parse(expected.end))) /
    MINUTE_MS;
  const sessions = night ? [night.main, ...night.naps, ...night.setAside] : [];
  const ours = minBy(
    sessions,
    (sleep) => minutesOff(sleep) + Math.abs(sleep.asleepMin - expected.asleepMin),
  );
  if (!night || !ours || minutesOff(ours) > 1) return [`${label}: no such session`];

  const role = expected.main ? 'main' : expected.kept ? 'nap' : 'set aside';
  return [
    ...(roleIn(night, ours) === role ? [] : [`${label}: ${roleIn(night, ours)}, expected ${role}`]),
    ...difference(`${label} unstaged`, ours.unstagedMin ?? 0, expected.unspecifiedMin, 1),
    ...(['asleepMin', 'deepMin', 'remMin', 'lightMin', 'awakeMin'] as const).flatMap((field) =>
      difference(`${label} ${field}`, ours[field] ?? 0, expected[field], 1),
    ),
  ];
}

export function sleepScores(
  name: string,
  records: HealthDrafts,
  sessions: ExpectedSession[],
): Score[] {
  const nights = resolveNights(records.sleep);
  const sdnn = hrvHistories(records.vitals, nights).filter(
    ({ series }) => series.measure === 'sdnn' && !series.waking,
  );

  const dates = union(
    [...nights.keys()],
    sessions.map(({ date }) => date),
  ).map((date) => {
    const kept = sessions.filter((session) => session.kept && session.date === date);
    return difference(date, nights.get(date)?.asleepMin ?? 0, sumBy(kept, 'asleepMin'), 1);
  });
  const means = sessions
    .filter(({ main, sdnnMean }) => main && sdnnMean !== undefined)
    .map(({ date, sdnnMean }) =>
      difference(
        date,
        sdnn.map(({ values }) => values.get(dayNumber(date))).find(Boolean),
        sdnnMean,
        0.01,
      ),
    );
  return [
    ...matchScore(name, 'dates', dates),
    ...matchScore(
      name,
      'sessions',
      sessions.map((session) => sessionDifferences(session, nights.get(session.date))),
    ),
    ...matchScore(name, 'nightly SDNN means', means),
  ];
}
