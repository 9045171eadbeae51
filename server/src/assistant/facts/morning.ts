import { loadStatus } from '@dawnline/core/load/training-load';
import { isFound } from '@dawnline/core/patterns/clearest';
import { recoveryBand, type RecoveryBand } from '@dawnline/core/recovery/score';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { addDays, lastDays } from '@dawnline/core/time/days';
import { BASELINE_DAYS, MIN_BASELINE_VALUES } from '@dawnline/core/vitals/baseline';
import { METRICS } from '../data/metrics';
import { habitSource, readDays, readHabit, sourceOf } from '../data/readings';
import { historyStart, onlyDay, summaryOn, type UserData } from '../data/user-data';
import { hoursAndMinutes } from '../wording/figures';
import { withoutRepeatedDates } from '../wording/marks';
import { quoted } from '../wording/phrases';
import { findLoad } from './baseline';
import { answered, joined, unavailable, type Finding } from './finding';
import { patternsOf } from './habit-effect';
import { termPhrase } from './recovery';
import { findScoreChange } from './score-change';

const SHORT_NIGHT_MIN = 45;

const ADVICE: Record<RecoveryBand, string> = {
  green: 'A good day for a harder session.',
  amber: 'Train as planned, and keep the effort moderate.',
  red: 'Keep today easy, or rest.',
};

type Part = (data: UserData, today: DailySummary) => Finding | null;

const missingNight: Part = (_, { sleep }) =>
  sleep ? null : unavailable('Last night’s sleep has not arrived yet.');

function findAdvice(data: UserData, today: DailySummary, spikeAdvice: string): Finding | null {
  const { recovery, baselineNights, hrv, sleep } = today;
  if (recovery !== null) {
    const band = recoveryBand(recovery);
    const isSpiking = loadStatus(today, historyStart(data)) === 'spiking';
    return answered({ advice: [band === 'green' && isSpiking ? spikeAdvice : ADVICE[band]] });
  }
  if (hrv === null) return sleep && answered({ advice: ['Without HRV there is no score today.'] });
  const progress = `${baselineNights}/${MIN_BASELINE_VALUES}`;
  return answered({ advice: [`Your baseline is still building (${progress}), so go by feel.`] });
}

const findShortAdvice: Part = (data, today) =>
  findAdvice(data, today, 'Your load has climbed fast, so keep the effort moderate.');

/** Omits the load spike, which `shiftingLoad` already reports in the full briefing. */
const findFullAdvice: Part = (data, today) => findAdvice(data, today, 'Keep the effort moderate.');

const night: Part = (data, { sleepMin, date }) =>
  sleepMin === null
    ? null
    : answered({
        facts: [`You slept ${hoursAndMinutes(sleepMin)} last night.`],
        sources: [sourceOf(data, 'sleep', onlyDay(date))],
      });

const hrvAgainstBaseline: Part = (data, today) => {
  if (today.recovery === null) return null;
  const { text, source } = termPhrase(data, today, 'hrv');
  return answered({ facts: [`Your ${text}.`], sources: [source] });
};

const scoreChange: Part = (data, today) => findScoreChange(data, today) ?? night(data, today);

const shortNight: Part = (data, { sleep, date }) => {
  const shortfall = sleep?.baseline ? sleep.baseline.mean - sleep.asleepMin : 0;
  if (shortfall < SHORT_NIGHT_MIN) return null;
  return answered({
    facts: [`You slept ${hoursAndMinutes(shortfall)} less than usual.`],
    advice: ['Aim for an earlier night.'],
    sources: [sourceOf(data, 'sleep', lastDays(BASELINE_DAYS + 1, date))],
  });
};

/** A habit logged yesterday that has a clear pattern. */
const tellingHabit: Part = (data, { date, sleep }) => {
  const eve = onlyDay(addDays(date, -1));
  if (!sleep || !data.habitEntries.some((entry) => entry.date === eve.to)) return null;
  const pattern = patternsOf(data)
    .filter(isFound)
    .find(({ habit, threshold }) =>
      readHabit(data, habit, eve).points.some(({ value }) => value > (threshold ?? 0)),
    );
  if (!pattern) return null;
  const { habit, metric, verdict, range } = pattern;
  return answered({
    facts: [
      `You logged ${quoted(habit.name)} yesterday, and your ${METRICS[metric].name} tends to be ${verdict} after it.`,
    ],
    sources: [habitSource(habit, eve), readDays(data, metric, range).source],
  });
};

const shiftingLoad: Part = (data, today) =>
  ['easing', 'rising', 'spiking'].includes(loadStatus(today, historyStart(data)))
    ? findLoad(data, today.date)
    : null;

function morningOf(data: UserData, parts: Part[]): Finding {
  const today = summaryOn(data, data.today);
  const found = joined(parts.map((part) => part(data, today)));
  return { ...found, facts: withoutRepeatedDates(found.facts) };
}

export function findShortMorning(data: UserData): Finding {
  return morningOf(data, [missingNight, night, hrvAgainstBaseline, findShortAdvice]);
}

/** What changed overnight, why, and what to do about it. */
export function findMorning(data: UserData): Finding {
  const parts = [missingNight, scoreChange, findFullAdvice, shortNight, tellingHabit, shiftingLoad];
  return morningOf(data, parts);
}
