import { METRICS, TARGETS } from '../data/metrics';
import { recent, resolvePeriod } from '../period';
import { isNightMetric, planOf } from '../plan';
import { readComparison } from './comparison-rule';
import { readCount, readLastDay, readCoverage, streak } from './day-rules';
import { readConditionEffect, readHabitEffect, readRatio, readRelation } from './effect-rules';
import { followUp } from './follow-up-rule';
import { readLargestChange, readValueList } from './list-rules';
import { isOneDay, takePeriod, takeScope, type Rule } from './scope';
import { readStatistic } from './statistic-rule';
import { takeMeal, takeSubject } from './subject';
import { COMPARISON_CUES, CHANGE_CUES } from './tokens';

/** "Am I recovered?", "How was my week?" */
const readOverview: Rule = ({ unread, mentionsRecords }) => {
  const period = takePeriod(unread) ?? (unread.took('stat', 'weekly') ? recent(7) : null);
  const subject =
    unread.has('ask', 'overview') && unread.has('metric') ? takeSubject(unread, false) : null;
  const isAsked =
    unread.took('ask', 'overview') || (period && (unread.took('ask', 'how') || mentionsRecords));
  return isAsked ? planOf('overview', { ...subject, period }) : null;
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
  const isJudged = unread.took('cue', 'judged', ...CHANGE_CUES, ...COMPARISON_CUES, 'not');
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

/** "Which activities did I do?", "When was my last run?", "Did I train yesterday?" */
const workoutList: Rule = (reading) => {
  const { unread } = reading;
  const { isWorkout, ...scope } = takeScope(reading);
  const end = scope.take ? null : unread.takeOne('order');
  const isOfLast = unread.took('ask', 'how') && !scope.period && !scope.take;
  const take = end || isOfLast ? { end: end ?? 'last', count: 1 } : scope.take;
  const isListed =
    unread.took('ask', 'list') ||
    unread.took('group', 'sport') ||
    (isWorkout && (unread.took('ask', 'overview') || unread.has('cue', 'parts')));
  if (isListed) unread.take('cue', 'parts');
  // The list starts with the commonest sport.
  if (isListed && !isWorkout) unread.take('stat', 'max');
  const isAsked = isListed || (isWorkout && (take ?? scope.period ?? scope.conditions[0]));
  unread.take('ask', 'when');
  return isAsked ? planOf('listWorkouts', { ...scope, take }) : null;
};

/** "My sleep stages last night", "Macros this week" */
const readBreakdown: Rule = ({ unread }) => {
  const subject = unread.took('cue', 'parts') && takeSubject(unread, false);
  const period = takePeriod(unread) ?? (unread.has('stat', 'mean') ? null : recent(1));
  unread.take('stat', 'mean');
  unread.take('ask', 'how', 'amount');
  const hasParts = subject && (subject.metric === 'sleep' || subject.metric === 'caloriesEaten');
  return hasParts ? planOf('breakdown', { ...subject, period }) : null;
};

/** "What did I have for lunch?" is answered with its totals, since meal names are never read. */
const readMeal: Rule = ({ unread, today }) => {
  const meal = takeMeal(unread);
  const isAverage = unread.took('cue', 'parts') && unread.took('stat', 'mean');
  const period = takePeriod(unread) ?? (isAverage ? null : recent(1));
  if (!meal || unread.has('cue', 'habitual') || !(isAverage || isOneDay(period, today)))
    return null;
  return planOf('breakdown', { metric: 'caloriesEaten', meal, period });
};

/** "What is my HRV baseline?", "What's my usual bedtime?" */
const usual: Rule = ({ unread }) => {
  const [cue] = unread.take('cue', 'usual', 'target');
  const subject = takeSubject(unread, false);
  if (!cue || !subject || !unread.has('joint', 'pause')) return null;
  unread.take('ask', 'amount');
  const hasTarget = subject.metric in TARGETS;
  if (cue === 'target') return hasTarget ? planOf('usual', subject) : null;
  return hasTarget ? planOf('statistic', { ...subject, stat: 'mean' }) : planOf('usual', subject);
};

/** "Is my HRV above my baseline?", "Is my load too high?", "How did I sleep?" */
const readBaseline: Rule = ({ unread, today }) => {
  const isRemainder = unread.has('cue', 'left');
  const namesTarget = unread.has('cue', 'target');
  const asksForGap = namesTarget && unread.has('ask', 'amount', 'count');
  const period = takePeriod(unread) ?? (isRemainder || asksForGap ? recent(1) : null);
  if (isRemainder || unread.has('op') || unread.has('cue', 'usual', 'target'))
    unread.take('ask', 'amount', 'count');
  const isJudged =
    unread.took('cue', 'usual', 'target', 'judged', 'left') || unread.has('op', '>=');
  const isOpen = unread.took('ask', 'how') && (!period || isOneDay(period, today));
  if (isJudged) {
    unread.take('cue', ...COMPARISON_CUES);
    unread.take('op');
    if (period) unread.take('stat', 'mean');
  }
  const subject = takeSubject(unread, false);
  if (!subject || !(isJudged || isOpen)) return null;
  // The load verdict already says whether training is rising or easing.
  if (isJudged && subject.metric === 'load') unread.take('cue', ...CHANGE_CUES);
  if ((isRemainder || namesTarget) && !(subject.metric in TARGETS)) return null;
  const isOfNights = unread.has('cue', 'habitual') && METRICS[subject.metric].during === 'night';
  return planOf('baseline', { ...subject, period: period ?? (isOfNights ? recent(7) : null) });
};

/** Tried in this order. */
export const RULES: Rule[] = [
  followUp,
  readOverview,
  readiness,
  explanation,
  readRelation,
  readHabitEffect,
  readConditionEffect,
  readRatio,
  readCount,
  readCoverage,
  streak,
  workoutList,
  readLastDay,
  readValueList,
  readLargestChange,
  readStatistic,
  readMeal,
  readBreakdown,
  usual,
  readBaseline,
  readComparison,
];
