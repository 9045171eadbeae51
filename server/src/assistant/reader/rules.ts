import { METRICS, TARGETS } from '../data/metrics';
import { recent } from '../period';
import { planOf, type Metric } from '../plan';
import { comparison } from './comparison-rule';
import { followUp } from './follow-up-rule';
import { isOneDay, takePeriod, takeScope, type Rule } from './scope';
import { statistic } from './statistic-rule';
import { takeActivity, takeSubject, typeOf } from './subject';

/** "Should I train hard today?", "How was my week?" */
const overview: Rule = ({ unread }) => {
  const period = takePeriod(unread);
  const isAsked = unread.took('ask', 'overview') || (period && unread.took('ask', 'how'));
  return isAsked ? planOf('overview', { period }) : null;
};

/** "Why is my recovery low?" */
const explanation: Rule = ({ unread, today }) => {
  const period = takePeriod(unread);
  unread.take('cue', 'judged', 'change', 'versus');
  unread.take('ask', 'how');
  const isAsked = unread.took('ask', 'why') && unread.took('metric', 'recovery');
  return isAsked && (!period || isOneDay(period, today))
    ? planOf('explainRecovery', { period })
    : null;
};

/** "Does alcohol affect my HRV?", "Which habits hurt my sleep?" */
const habitEffect: Rule = ({ unread }) => {
  const habit = unread.takeOne('habit');
  const isOfAll = unread.took('cue', 'habits') || unread.has('joint', 'pause');
  const isLinked = unread.took('cue', 'link');
  const isCompared =
    habit !== null && unread.has('metric') && unread.took('cue', 'change', 'versus', 'judged');
  if (!(habit ? isLinked || isCompared : isOfAll && isLinked)) return null;
  unread.take('ask', 'how', 'amount');
  unread.take('joint', 'onDays');
  return planOf('habitEffect', { habit, metric: takeSubject(unread, false)?.metric ?? null });
};

/** "Is my sleep related to my HRV?", "Does running affect my sleep?" */
const relation: Rule = ({ unread }) => {
  if (!unread.took('cue', 'link')) return null;
  unread.take('ask', 'how');
  const activity = takeActivity(unread);
  const sides: (Metric | undefined)[] = [takeSubject(unread, false)?.metric];
  if (activity) sides.push(activity === 'any' ? 'load' : 'workoutDuration');
  else sides.push(takeSubject(unread, false)?.metric);
  const [metric, otherMetric] = sides;
  const fields = { metric, otherMetric, activity: typeOf(activity), period: takePeriod(unread) };
  return metric && otherMetric ? planOf('relation', fields) : null;
};

/** "How many nights did I sleep under 7 hours?", "How often did I run?" */
const count: Rule = (reading) => {
  const { unread } = reading;
  const { isWorkout, ...scope } = takeScope(reading);
  const [ask, second] = unread.take('ask', 'days', 'times', 'count', 'when');
  const habit = unread.takeOne('habit');
  const countsDays = scope.days === 'restDays' || scope.days === 'workoutDays';
  if (!ask || second || !(isWorkout || habit || countsDays || scope.conditions[0])) return null;
  // "How many coffees" asks for an amount.
  if (ask === 'count' && habit) return null;
  unread.take('stat', 'sum');
  const countsWorkouts =
    isWorkout && (ask === 'times' || ask === 'count') && !unread.has('cue', 'day');
  return planOf(countsWorkouts ? 'countWorkouts' : 'countDays', { ...scope, habit });
};

/** "Which activities did I do?", "When was my last run?", "Did I train yesterday?" */
const workoutList: Rule = (reading) => {
  const { unread } = reading;
  const { isWorkout, ...scope } = takeScope(reading);
  const end = scope.take ? null : unread.takeOne('order');
  const isOfLast = unread.took('ask', 'how') && !scope.period && !scope.take;
  const take = end || isOfLast ? { end: end ?? 'last', count: 1 } : scope.take;
  const isAsked = unread.took('ask', 'list') || (isWorkout && (take ?? scope.period));
  unread.take('ask', 'when');
  return isAsked ? planOf('listWorkouts', { ...scope, take }) : null;
};

/** "My sleep stages last night", "Macros this week" */
const breakdown: Rule = ({ unread }) => {
  const subject = unread.took('cue', 'parts') && takeSubject(unread, false);
  const period = takePeriod(unread) ?? (unread.has('stat', 'mean') ? null : recent(1));
  unread.take('stat', 'mean');
  unread.take('ask', 'how');
  return subject ? planOf('breakdown', { ...subject, period }) : null;
};

/** "What is my HRV baseline?", "What's my usual bedtime?" */
const usual: Rule = ({ unread }) => {
  const [cue] = unread.take('cue', 'usual', 'target');
  const subject = takeSubject(unread, false);
  if (!cue || !subject || !unread.has('joint', 'pause')) return null;
  const hasTarget = subject.metric in TARGETS;
  if (cue === 'target') return hasTarget ? planOf('usual', subject) : null;
  return hasTarget ? planOf('statistic', { ...subject, stat: 'mean' }) : planOf('usual', subject);
};

/** "Is my HRV above my baseline?", "Is my load too high?", "How did I sleep?" */
const baseline: Rule = ({ unread, today }) => {
  const period = takePeriod(unread);
  const isJudged = unread.took('cue', 'usual', 'target', 'judged');
  const isOpen = unread.took('ask', 'how') && (!period || isOneDay(period, today));
  if (isJudged) {
    unread.take('cue', 'versus');
    unread.take('op');
    if (period) unread.take('stat', 'mean');
  }
  const subject = takeSubject(unread, false);
  if (!subject || !(isJudged || isOpen)) return null;
  const isOfNights = unread.has('cue', 'habitual') && METRICS[subject.metric].during === 'night';
  return planOf('baseline', { ...subject, period: period ?? (isOfNights ? recent(7) : null) });
};

/** Tried in this order. */
export const RULES: Rule[] = [
  followUp,
  overview,
  explanation,
  relation,
  habitEffect,
  count,
  workoutList,
  statistic,
  breakdown,
  usual,
  baseline,
  comparison,
];
