import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { addDays, lastDays } from '@dawnline/core/time/days';
import maxBy from 'lodash/maxBy.js';
import { METRICS } from '../data/metrics';
import { readDays, sourceOf } from '../data/readings';
import { onlyDay, summaryOn, type UserData } from '../data/user-data';
import { whenText } from '../wording/dates';
import { counted, figuresFor } from '../wording/figures';
import { answered, joined, type Finding } from './finding';
import { TERMS, termPhrase, type Term } from './recovery';

/** The term that moved furthest with the score, if one series has both days' values. */
function mainMover(data: UserData, today: DailySummary, before: DailySummary): Finding | null {
  const moved = Math.sign((today.recovery ?? NaN) - (before.recovery ?? NaN));
  const pull = (term: Term): number =>
    moved * ((today.recoveryTerms?.[term] ?? 0) - (before.recoveryTerms?.[term] ?? 0));
  const term = moved ? maxBy(TERMS, pull) : undefined;
  if (!term) return null;
  const { points, source } = readDays(data, term, lastDays(2, today.date), onlyDay(today.date));
  const [was, is] = points.map(({ value }) =>
    figuresFor({ metric: term }, data.settings).brief(value),
  );
  if (!is || was === is) return null;
  const facts = [`The biggest change was your ${METRICS[term].name}, from ${was} to ${is}.`];
  return answered({ facts, sources: [source] });
}

function mainTerm(data: UserData, today: DailySummary): Finding {
  const term = maxBy(TERMS, (each) => Math.abs(today.recoveryTerms?.[each] ?? 0)) ?? 'hrv';
  const { text, source } = termPhrase(data, today, term);
  return answered({ facts: [`Your ${text}.`], sources: [source] });
}

/** Today's score against yesterday's, and what moved it. Null without a score. */
export function findScoreChange(data: UserData, today: DailySummary): Finding | null {
  const { recovery, date } = today;
  if (recovery === null) return null;
  const before = summaryOn(data, addDays(date, -1));
  const moved = recovery - (before.recovery ?? recovery);
  const change = `, ${moved > 0 ? 'up' : 'down'} ${counted(Math.abs(moved), 'point')} from yesterday`;
  const score = answered({
    facts: [
      `Your recovery score is ${recovery} ${whenText(onlyDay(date), data.today)}${moved ? change : ''}.`,
    ],
    sources: [sourceOf(data, 'recovery', lastDays(moved ? 2 : 1, date))],
  });
  return joined([score, mainMover(data, today, before) ?? mainTerm(data, today)]);
}
