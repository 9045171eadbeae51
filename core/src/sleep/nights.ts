import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { rankBy } from '../ranking';
import type { LocalDate } from '../time/days';
import { clusterSpans, overlapOf } from '../time/spans';
import { isTimed, mostDetailedFirst, type Sleep, type TimedSleep } from './detail';
import { joinPieces } from './join';
import { withoutOverlaps } from './overlaps';

/** To resolve a date's night, pass the sessions of this many days on either side as well. */
export const NIGHT_MARGIN_DAYS = 2;

/** The sleep that counts for one date. */
export interface Night {
  date: LocalDate;
  /** Over the main sleep and the naps. */
  asleepMin: number;
  main: Sleep;
  naps: Sleep[];
  /** Other sources' copies, which do not count. */
  setAside: Sleep[];
}

/** A kept session and the copies that it displaced. */
interface Contest {
  winner: TimedSleep;
  losers: TimedSleep[];
}

function contestsOf(sessions: readonly TimedSleep[]): Contest[] {
  return clusterSpans(joinPieces(sessions)).flatMap((cluster) =>
    withoutOverlaps(cluster).map((winner) => ({
      winner,
      losers: cluster.filter((other) => other !== winner && overlapOf(other, winner) > 0),
    })),
  );
}

const longestFirst = rankBy<Sleep>(
  (sleep) => -sleep.asleepMin,
  (sleep) => sleep.start ?? 0,
);

function nightOf(date: LocalDate, contests: Contest[], untimed: Sleep[]): Night | null {
  const timed = contests.map(({ winner }) => winner);
  const timedMin = sumBy(timed, 'asleepMin');
  const [standsAlone] = untimed
    .filter((sleep) => timedMin * 2 < sleep.asleepMin)
    .sort(mostDetailedFirst);
  const kept: Sleep[] = standsAlone ? [standsAlone] : timed;
  const [main] = [...kept].sort(longestFirst);
  if (!main) return null;
  const seen = new Set([...timed, ...untimed, ...contests.flatMap(({ losers }) => losers)]);
  return {
    date,
    asleepMin: sumBy(kept, 'asleepMin'),
    main,
    naps: kept.filter((sleep) => sleep !== main),
    setAside: [...seen].filter((sleep) => !kept.includes(sleep)).sort(mostDetailedFirst),
  };
}

/** Each date's sleep, with every instant counted once, whatever order the sessions come in. */
export function resolveNights(sessions: readonly Sleep[]): Map<LocalDate, Night> {
  const contests = groupBy(contestsOf(sessions.filter(isTimed)), ({ winner }) => winner.date);
  const untimed = groupBy(
    sessions.filter((sleep) => !isTimed(sleep)),
    'date',
  );
  const nights = new Map<LocalDate, Night>();
  for (const date of Object.keys({ ...contests, ...untimed }).sort()) {
    const night = nightOf(date, contests[date] ?? [], untimed[date] ?? []);
    if (night) nights.set(date, night);
  }
  return nights;
}
