import { METRICS, TARGETS } from '../data/metrics';
import { recent, resolvePeriod } from '../period';
import { isNightMetric, planOf, type Metric } from '../plan';
import { comparison } from './comparison-rule';
import { count, lastDay, streak } from './day-rules';
import { followUp } from './follow-up-rule';
import { isOneDay, takePeriod, takeScope, type Rule } from './scope';
import { statistic } from './statistic-rule';
import { takeActivity, takeSubject, typeOf } from './subject';

/** "Am I recovered?", "How was my week?" */
const overview: Rule = ({ unread }) => {
  const period = takePeriod(unread) ?? (unread.took('stat', 'weekly') ? recent(7) : null);
  const isAsked = unread.took('ask', 'overview') || (period && unread.took('ask', 'how'));
  return isAsked ? planOf('overview', { period }) : null;
};

/** "Can I go for a long run?", "Should I train or rest today?" */
const readiness: Rule = ({ unread, today }) => {
  const period = takePeriod(unread);
  const options = [
    unread.took('activity'),
    unread.took('cue', 'effort'),
    unread.took('days', 'restDays'),
  ];
  unread.take('joint', 'or');
  unread.take('aspect', 'time');
  unread.take('cue', 'not');
  const isOfToday = !period || resolvePeriod(period, today).from === today;
  const isAsked = unread.took('ask', 'whether') && options.includes(true);
  return isAsked && isOfToday ? planOf('overview', { period }) : null;
};

/** "Why is my recovery low?", "Why did my HRV drop this week?" */
const explanation: Rule = ({ unread, today }) => {
  const period = takePeriod(unread);
  const isJudged = unread.took('cue', 'judged', 'change', 'versus', 'not');
  const isUnusual = unread.took('cue', 'usual') && unread.took('op');
  unread.take('ask', 'how');
  const metric = unread.took('ask', 'why') && takeSubject(unread, false)?.metric;
  if (metric === 'recovery' && (!period || isOneDay(period, today))) {
    return planOf('explainRecovery', { period });
  }
  if (!metric || !(isNightMetric(metric) || metric === 'load')) return null;
  const isAsked = isJudged || isUnusual || metric === 'hrv';
  return isAsked ? planOf('explainMetric', { metric, period }) : null;
};

/** "Does alcohol affect my HRV?", "Which habits hurt my sleep?" */
const habitEffect: Rule = ({ unread }) => {
  const habit = unread.takeOne('habit');
  const isOfAll = unread.took('cue', 'habits') || unread.has('joint', 'pause');
  const isLinked = unread.took('cue', 'link') || (habit !== null && unread.has('cue', 'after'));
  const isCompared =
    habit !== null && unread.has('metric') && unread.took('cue', 'change', 'versus', 'judged');
  if (!(habit ? isLinked || isCompared : isOfAll && isLinked)) return null;
  unread.take('ask', 'how', 'amount');
  unread.take('joint', 'onDays');
  unread.take('cue', 'after');
  unread.take('days', 'withoutHabit');
  if (!habit) unread.take('stat', 'max');
  return planOf('habitEffect', { habit, metric: takeSubject(unread, false)?.metric ?? null });
};

/** "Is my sleep related to my HRV?", "Does running affect my sleep?" */
const relation: Rule = ({ unread }) => {
  const isConditional = unread.took('cue', 'versus') && unread.has('joint', 'where');
  if (!unread.took('cue', 'link') && !isConditional) return null;
  unread.take('ask', 'how');
  const activity = takeActivity(unread);
  const sides: (Metric | undefined)[] = [takeSubject(unread, false)?.metric];
  if (activity) sides.push(activity === 'any' ? 'load' : 'workoutDuration');
  else sides.push(takeSubject(unread, false)?.metric);
  const [metric, otherMetric] = sides;
  const fields = { metric, otherMetric, activity: typeOf(activity), period: takePeriod(unread) };
  return metric && otherMetric ? planOf('relation', fields) : null;
};

/** "Which activities did I do?", "When was my last run?", "Did I train yesterday?" */
const workoutList: Rule = (reading) => {
  const { unread } = reading;
  const { isWorkout, ...scope } = takeScope(reading);
  const end = scope.take ? null : unread.takeOne('order');
  const isOfLast = unread.took('ask', 'how') && !scope.period && !scope.take;
  const take = end || isOfLast ? { end: end ?? 'last', count: 1 } : scope.take;
  const isListed = unread.took('ask', 'list');
  // The list starts with the commonest sport.
  if (isListed && !isWorkout) unread.take('stat', 'max');
  const isAsked = isListed || (isWorkout && (take ?? scope.period ?? scope.conditions[0]));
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
  const isRemainder = unread.has('cue', 'left');
  const period = takePeriod(unread) ?? (isRemainder ? recent(1) : null);
  if (isRemainder || unread.has('op')) unread.take('ask', 'amount', 'count');
  const isJudged =
    unread.took('cue', 'usual', 'target', 'judged', 'left') || unread.has('op', '>=');
  const isOpen = unread.took('ask', 'how') && (!period || isOneDay(period, today));
  if (isJudged) {
    unread.take('cue', 'versus');
    unread.take('op');
    if (period) unread.take('stat', 'mean');
  }
  const subject = takeSubject(unread, false);
  if (!subject || !(isJudged || isOpen)) return null;
  if (isRemainder && !(subject.metric in TARGETS)) return null;
  const isOfNights = unread.has('cue', 'habitual') && METRICS[subject.metric].during === 'night';
  return planOf('baseline', { ...subject, period: period ?? (isOfNights ? recent(7) : null) });
};

/** Tried in this order. */
export const RULES: Rule[] = [
  followUp,
  overview,
  readiness,
  explanation,
  relation,
  habitEffect,
  count,
  streak,
  workoutList,
  lastDay,
  statistic,
  breakdown,
  usual,
  baseline,
  comparison,
];
