import { METRICS } from '../data/metrics';
import { ANSWER_DAYS, dayCount, resolvePeriod } from '../period';
import { isDayMetric, isNightMetric, isWorkoutCondition, planOf, type Metric } from '../plan';
import { takeMeasure } from './measure';
import { takePeriod, type Rule } from './scope';
import { takeActivity, takeSubject, typeOf } from './subject';
import { COMPARISON_CUES, CHANGE_CUES, LINK_CUES, is, type Token } from './tokens';

/** "Does alcohol affect my HRV?", "Which habits hurt my sleep?", "Sleep with and without coffee" */
export const readHabitEffect: Rule = ({ unread, today }) => {
  const habit = unread.takeOne('habit');
  const coversAllHabits = unread.took('cue', 'habits') || unread.has('joint', 'pause');
  const isLinked = unread.took('cue', ...LINK_CUES);
  const metric = takeSubject(unread, false)?.metric ?? null;
  const isCompared =
    habit !== null &&
    metric !== null &&
    unread.took('cue', ...CHANGE_CUES, ...COMPARISON_CUES, 'judged');
  const isAverage = (isLinked || isCompared) && unread.took('stat', 'mean');
  const isAfter = unread.took('cue', 'after');
  if (!(habit ? isLinked || isCompared || isAfter : coversAllHabits && isLinked)) return null;
  if (isAfter && metric && !isNightMetric(metric)) return null;
  unread.take('ask', 'how', 'amount');
  unread.take('joint', 'onDays');
  if (!habit) unread.take('stat', 'max');
  const namesAbsence = unread.took('days', 'withoutHabit');
  const namesComplement = unread.took('cue', 'complement');
  const namesWithout = namesAbsence || namesComplement;
  const period = takePeriod(unread);
  const periodDays = dayCount(resolvePeriod(period, today));
  const isWholeRange = periodDays === ANSWER_DAYS && resolvePeriod(period, today).to === today;
  // `habitEffect` always covers ANSWER_DAYS, and splits a quantity by amount, not by presence.
  if (habit && metric && periodDays > 1 && (namesWithout || isAverage || !isWholeRange)) {
    return planOf('compare', { habit, metric, period, stat: 'mean', otherDays: 'withoutHabit' });
  }
  return isWholeRange ? planOf('habitEffect', { habit, metric }) : null;
};

/** "Is my HRV higher when I sleep over 7 hours?", "Do more than 2 coffees affect my sleep?" */
export const readConditionEffect: Rule = (reading) => {
  const { unread, conditions } = reading;
  const [condition] = conditions;
  const isLinked = unread.took('cue', ...LINK_CUES);
  const isCompared = unread.took('cue', ...CHANGE_CUES, ...COMPARISON_CUES, 'complement');
  const measure = (isLinked || isCompared) && takeMeasure(reading);
  if (!measure || !condition || conditions.length > 1 || isWorkoutCondition(condition)) return null;
  // A daytime metric affects the following night, which a same-date condition would not select.
  const isDaytime = isDayMetric(condition.metric) && METRICS[condition.metric].during === 'day';
  const actsOnNextNight =
    (isDaytime || condition.keeps === 'dayTotal') && isNightMetric(measure.metric);
  if (isLinked && actsOnNextNight && condition.keeps !== 'nextDay') return null;
  unread.take('ask', 'how', 'amount');
  unread.take('stat', 'mean');
  return measure.metric === condition.metric
    ? null
    : { ...measure, kind: 'conditionEffect', stat: 'mean' };
};

function isDurationWord(token: Token | undefined): boolean {
  return (
    is(token, 'aspect', 'time') ||
    is(token, 'unit', 'hours', 'min') ||
    is(token, 'cue', 'lengthComparative')
  );
}

/** "Is my sleep related to my HRV?", "Does running affect my sleep?" */
export const readRelation: Rule = ({ unread }) => {
  const namesWorkoutDuration = unread.hasAdjacent('activity', isDurationWord);
  // "Hard training" has no limit, so it is read as more load.
  const hasEffortCue = unread.took('cue', 'effort');
  if (hasEffortCue && unread.took('days', 'workoutDays', 'afterWorkouts'))
    unread.add({ type: 'activity', value: 'any' });
  const isConditional =
    unread.took('cue', ...CHANGE_CUES, ...COMPARISON_CUES) &&
    (unread.has('joint', 'where') || hasEffortCue);
  const isCorrelation = unread.took('cue', 'correlation');
  if (!unread.took('cue', ...LINK_CUES) && !isConditional && !isCorrelation) return null;
  unread.take('ask', 'how', 'amount');
  unread.take('stat', 'daily', 'sum');
  const activity = takeActivity(unread);
  const habit = isCorrelation ? unread.takeOne('habit') : null;
  const metric = takeSubject(unread, false)?.metric;
  const impliesLoad = activity === 'any' && !namesWorkoutDuration;
  const impliedMetric: Metric | null = activity && (impliesLoad ? 'load' : 'workoutDuration');
  const otherMetric = habit
    ? 'habitAmount'
    : (takeSubject(unread, activity !== null)?.metric ?? impliedMetric);
  if (!metric || !otherMetric || (hasEffortCue && otherMetric !== 'load')) return null;
  unread.take('cue', 'judged');
  // A daytime metric is paired with the next night, and sleep with the morning that follows it.
  const morningMetrics = [metric, otherMetric].filter((side) =>
    ['hrv', 'rhr', 'recovery'].includes(side),
  );
  if (morningMetrics.length === 1) unread.take('cue', 'after');
  return planOf('relation', {
    metric,
    otherMetric,
    habit,
    activity: typeOf(activity),
    period: takePeriod(unread),
  });
};

/** "What is the ratio of deep sleep to REM?" */
export const readRatio: Rule = ({ unread }) => {
  const [metric, otherMetric] = [unread.takeOne('metric'), unread.takeOne('metric')];
  unread.take('stat', 'sum');
  const isAsked = unread.took('cue', 'ratio') && otherMetric !== null;
  return isAsked ? planOf('ratio', { metric, otherMetric, period: takePeriod(unread) }) : null;
};
