import { METRICS } from '../data/metrics';
import { isOccasional, isWorkoutMetric, type Metric, type Stat } from '../plan';
import { SUPERLATIVES, type Meanings, type Unread } from './tokens';

const BEST: Partial<Record<Metric, 'min' | 'max'>> = {
  hrv: 'max',
  rhr: 'min',
  recovery: 'max',
  sleep: 'max',
  deep: 'max',
  rem: 'max',
  deepShare: 'max',
  remShare: 'max',
  awake: 'min',
  awakeShare: 'min',
  efficiency: 'max',
  protein: 'max',
  workoutDistance: 'max',
  workoutPace: 'min',
};

/** Undefined where the word means nothing for this metric, as with a "best" fat intake. */
function statMeant(word: Meanings['stat'], metric: Metric): Stat | undefined {
  switch (word) {
    case 'best':
      return BEST[metric];
    case 'worst':
      return BEST[metric] && (BEST[metric] === 'max' ? 'min' : 'max');
    case 'longest':
    case 'shortest':
      if (!['min', 'km'].includes(METRICS[metric].unit)) return undefined;
      return word === 'longest' ? 'max' : 'min';
    case 'earliest':
      return METRICS[metric].unit === 'clock' ? 'min' : undefined;
    case 'hardest':
      return metric === 'workoutLoad' ? 'max' : undefined;
    case 'easiest':
      return metric === 'workoutLoad' ? 'min' : undefined;
    case 'fastest':
      return metric === 'workoutPace' ? 'min' : undefined;
    case 'slowest':
      return metric === 'workoutPace' ? 'max' : undefined;
    case 'top':
      return metric === 'workoutPace' ? 'min' : 'max';
    case 'daily':
      return isOccasional(metric) && METRICS[metric].adds ? 'daily' : 'mean';
    case 'weekly':
      return METRICS[metric].adds ? word : undefined;
    default:
      return word;
  }
}

/** Null if none is named, undefined if those named do not agree on one. */
export function takeStat(unread: Unread, metric: Metric): Stat | null | undefined {
  if (unread.has('stat', 'weekly')) unread.take('stat', 'mean', 'sum');
  if (unread.has('stat', 'daily') && isOccasional(metric)) unread.take('stat', 'mean', 'sum');
  const statWords = unread.take('stat');
  // In "top 3 worst nights", the other superlative gives the order.
  const hasOrder = statWords.some(
    (word) => word !== 'top' && (SUPERLATIVES as readonly string[]).includes(word),
  );
  const words = statWords.filter((word) => word !== 'top' || !hasOrder);
  // In "highest total sleep" and "lowest daily protein", the second word is part of the metric.
  const isPartOfName = (word: Meanings['stat'], index: number): boolean =>
    !isWorkoutMetric(metric) &&
    words.length > 1 &&
    (word === 'daily' || (word === 'sum' && index > 0));
  const stats = words.filter((word, index) => !isPartOfName(word, index));
  const meant = new Set(stats.map((word) => statMeant(word, metric)));
  if (words.length === 0) return null;
  return meant.size === 1 ? [...meant][0] : undefined;
}
