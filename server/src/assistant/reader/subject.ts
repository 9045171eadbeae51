import { METRICS, type Unit } from '../data/metrics';
import type { Metric, Plan } from '../plan';
import { OTHER_UNITS } from '../wording/figures';
import { COMPARISON_CUES, LINK_CUES, type Meanings, type Unread } from './tokens';

export const STAGES = ['deep', 'rem', 'light', 'awake'] as const;
const FOODS: Metric[] = ['caloriesEaten', 'protein', 'carbs', 'fat'];

export const DISTANCE_SPORTS: Plan['activity'][] = ['run', 'walk', 'hike', 'ride', 'swim'];

export function isOtherUnit(unit: Meanings['unit']): unit is keyof typeof OTHER_UNITS {
  return unit in OTHER_UNITS;
}

export function isStageShare(metric: Metric): boolean {
  return STAGES.some((stage) => metric === `${stage}Share`);
}

function storedUnit(unit: Meanings['unit']): Unit {
  return isOtherUnit(unit) ? OTHER_UNITS[unit].replaces : unit;
}

function takeNamedMetric(unread: Unread, isWorkout: boolean): Metric | null {
  // "How much of my sleep was REM" has one subject, while "sleep and REM" has two.
  const hasTwoSubjects =
    unread.has('joint', 'and') ||
    unread.has('cue', ...LINK_CUES, 'correlation', ...COMPARISON_CUES);
  const namesPart = unread.has('metric', ...STAGES, 'efficiency', 'bedtime', 'naps');
  if (namesPart && (!hasTwoSubjects || unread.has('unit', '%'))) unread.take('metric', 'sleep');
  const metric = unread.takeOne('metric');
  const stage = STAGES.find((name) => name === metric);
  if (stage && unread.has('unit', '%')) return `${stage}Share`;
  return metric === 'load' && isWorkout ? 'workoutLoad' : metric;
}

function impliedMetric(unread: Unread, isWorkout: boolean): Metric | null {
  if (unread.took('aspect', 'pace')) return 'workoutPace';
  if (unread.took('aspect', 'distance') || unread.has('unit', 'km', 'miles', 'metres')) {
    return 'workoutDistance';
  }
  if (unread.has('aspect', 'eat')) return 'caloriesEaten';
  const isBurn = unread.has('aspect', 'burn');
  if (isBurn || unread.has('unit', 'kcal')) {
    if (isWorkout) return 'workoutCalories';
    return isBurn ? 'activeEnergy' : 'caloriesEaten';
  }
  // Outside a workout, "heart rate" could be the resting one or the whole day's.
  if (!isWorkout) return unread.took('aspect', 'peakPulse') ? 'workoutMaxHr' : null;
  const isPeak = unread.has('stat', 'max') && unread.took('aspect', 'pulse');
  if (isPeak || unread.took('aspect', 'peakPulse')) return 'workoutMaxHr';
  if (unread.took('aspect', 'pulse', 'meanPulse') || unread.has('unit', 'bpm'))
    return 'workoutAvgHr';
  const isTime = unread.has('aspect', 'time') || unread.has('unit', 'hours', 'min');
  return isTime ? 'workoutDuration' : null;
}

const UNIT_WORDS = [
  'hours',
  'min',
  'km',
  'miles',
  'metres',
  '%',
  'kcal',
  'bpm',
  'ms',
  'g',
] as const;

/** Takes the words that name one metric. Any that do not fit it stay unread. */
export function takeSubject(
  unread: Unread,
  isWorkout: boolean,
): { metric: Metric; unit: Plan['unit'] } | null {
  const metric = takeNamedMetric(unread, isWorkout) ?? impliedMetric(unread, isWorkout);
  if (!metric) return null;
  const { unit } = METRICS[metric];
  if (['min', '%', 'clock'].includes(unit)) unread.take('aspect', 'time');
  if (FOODS.includes(metric)) unread.take('aspect', 'eat');
  else if (unit === 'kcal') unread.take('aspect', 'burn');
  if (metric === 'recovery') unread.take('unit', '%');
  const requestedUnits = UNIT_WORDS.filter(
    (word) => storedUnit(word) === unit && unread.has('unit', word),
  );
  // A second unit of distance stays unread, since a plan has one unit.
  const otherUnit = requestedUnits.find(isOtherUnit) ?? null;
  for (const word of requestedUnits)
    if (word === otherUnit || !isOtherUnit(word)) unread.take('unit', word);
  return { metric, unit: otherUnit };
}

/** `any` for workouts of no particular type. */
export function takeActivity(unread: Unread): Meanings['activity'] | null {
  const isGeneral = unread.took('activity', 'any');
  if (unread.has('activity', 'treadmill')) unread.take('activity', 'run', 'walk');
  if (unread.has('activity', 'indoorRide')) unread.take('activity', 'ride');
  return unread.takeOne('activity') ?? (isGeneral ? 'any' : null);
}

/** `any` for meals of no particular type. */
export function takeMeal(unread: Unread): Plan['meal'] {
  const isGeneral = unread.took('meal', 'any');
  return unread.takeOne('meal') ?? (isGeneral ? 'any' : null);
}

export function typeOf(activity: Meanings['activity'] | null): Plan['activity'] {
  return activity === 'any' ? null : activity;
}
