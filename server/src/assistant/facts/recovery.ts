import { NEUTRAL_SCORE, REFERENCE_SLEEP_MIN, recoveryBand } from '@dawnline/core/recovery/score';
import type { RecoveryTerms } from '@dawnline/core/recovery/score';
import { wholePoints } from '@dawnline/core/recovery/whole-points';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { lastDays, type LocalDate } from '@dawnline/core/time/days';
import { BASELINE_DAYS } from '@dawnline/core/vitals/baseline';
import upperFirst from 'lodash/upperFirst.js';
import { METRICS } from '../data/metrics';
import { readDays, sourceOf, type Source } from '../data/readings';
import { onlyDay, summaryOn, type UserData } from '../data/user-data';
import { planOf } from '../plan';
import { whenText } from '../wording/dates';
import { counted, figuresFor, hoursAndMinutes, listed } from '../wording/figures';
import { answered, type Finding } from './finding';
import { noData } from './missing';

export type Term = keyof RecoveryTerms;
export const TERMS: Term[] = ['hrv', 'rhr', 'sleep'];

/** "HRV was 64 ms, 7 ms above your baseline", with the rows behind it. */
export function termPhrase(
  data: UserData,
  summary: DailySummary,
  term: Term,
): { text: string; source: Source } {
  const { brief } = figuresFor({ metric: term }, data.settings);
  const day = onlyDay(summary.date);
  const reading = term === 'sleep' ? null : summary[`${term}Readings`][0];
  const value = reading?.value ?? summary.sleepMin ?? 0;
  const gap = value - (reading?.baseline?.mean ?? REFERENCE_SLEEP_MIN);
  const side = gap > 0 ? 'above' : 'below';
  const place = Math.abs(gap) < 0.5 ? 'the same as' : `${brief(Math.abs(gap))} ${side}`;
  const yardstick = reading ? 'your baseline' : `the ${hoursAndMinutes(REFERENCE_SLEEP_MIN)} mark`;
  const range = reading ? lastDays(BASELINE_DAYS + 1, summary.date) : day;
  return {
    text: `${METRICS[term].name} was ${brief(value)}, ${place} ${yardstick}`,
    source: readDays(data, term, range, day).source,
  };
}

function effectOf(points: number): string {
  if (points === 0) return 'made no difference';
  return `${points > 0 ? 'added' : 'took off'} ${counted(Math.abs(points), 'point')}`;
}

/** The score's own terms, as the recovery card shows them. */
export function explainRecovery(data: UserData, date: LocalDate): Finding {
  const summary = summaryOn(data, date);
  const { recovery, recoveryTerms } = summary;
  if (recovery === null || !recoveryTerms) {
    return noData(data, { ...planOf('statistic'), metric: 'recovery', period: onlyDay(date) });
  }
  const points = wholePoints(recoveryTerms);
  const terms = TERMS.flatMap((term) => {
    const earned = points[term];
    return earned === null ? [] : [{ ...termPhrase(data, summary, term), earned }];
  });
  const leftOut = TERMS.filter((term) => points[term] === null).map((term) => METRICS[term].name);
  return answered({
    facts: [
      `Your recovery score ${date === data.today ? 'is' : 'was'} ${recovery} ${whenText(onlyDay(date), data.today)}, in the ${recoveryBand(recovery)} band.`,
      ...terms.map(({ text, earned }) => `${upperFirst(text)}, which ${effectOf(earned)}.`),
    ],
    notes: [
      `Every score starts from ${NEUTRAL_SCORE}.`,
      ...(leftOut.length > 0 ? [`Left out for lack of data: ${listed(leftOut)}.`] : []),
    ],
    sources: [sourceOf(data, 'recovery', onlyDay(date)), ...terms.map(({ source }) => source)],
  });
}
