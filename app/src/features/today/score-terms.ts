import {
  POINTS_PER_Z,
  REFERENCE_SLEEP_MIN,
  RESTING_HR_WEIGHT,
  SLEEP_WEIGHT_PER_HOUR,
  type RecoveryTerms,
} from '@dawnline/core/recovery/score';
import { wholePoints } from '@dawnline/core/recovery/whole-points';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import type { DayReading } from '@dawnline/core/vitals/day-reading';
import { format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { creditWithRoute, dotted, seriesLabel } from '../origins/origin-labels';
import type { NightMetric } from './today-state';

interface Working {
  /** What was compared with what, or why the term was left out. */
  sentence: string;
  arithmetic?: string;
  source?: string;
}

export interface ScoreTerm extends Working {
  metric: NightMetric;
  /** Null where the term was left out. */
  points: number | null;
}

const figure = (value: number): string => format.number(value, 2).replace('-', '−');

function arithmetic(
  value: number,
  against: number,
  unit: number,
  weight: number,
  result: number,
): string {
  const weighted = weight === 1 ? '' : ` × ${figure(weight)}`;
  const distance = `(${figure(value)} − ${figure(against)}) ÷ ${figure(unit)}`;
  return `${distance}${weighted} × ${figure(POINTS_PER_Z)} ≈ ${format.signed(result, 1)}`;
}

function vitalWorking(
  reading: DayReading | undefined,
  unit: 'ms' | 'bpm',
  weight: number,
  result: number | null,
): Working {
  // Only resting HR can be left out, since without HRV there is no score.
  if (!reading?.baseline || result === null) {
    return { sentence: i18n.t(`today.recovery.leftOutBecause.${reading ? 'rhrBuilding' : 'rhr'}`) };
  }
  const { mean, sd, count } = reading.baseline;
  return {
    sentence: i18n.t('today.working.vital', {
      value: format.quantity(reading.value, unit, 1),
      mean: format.quantity(mean, unit, 1),
      sd: format.quantity(sd, unit, 1),
      count,
    }),
    arithmetic: arithmetic(reading.value, mean, sd, weight, result),
    source: seriesLabel(reading.series),
  };
}

function sleepWorking({ sleep, sleepMin }: DailySummary, result: number | null): Working {
  if (!sleep || sleepMin === null || result === null) {
    return { sentence: i18n.t('today.recovery.leftOutBecause.sleep') };
  }
  return {
    sentence: i18n.t('today.working.sleep', {
      value: format.duration(sleepMin),
      reference: format.duration(REFERENCE_SLEEP_MIN),
    }),
    arithmetic: arithmetic(sleepMin, REFERENCE_SLEEP_MIN, 60, SLEEP_WEIGHT_PER_HOUR, result),
    source: dotted(...sleep.origins.map(creditWithRoute)),
  };
}

/** Each term of a day's score in whole points, with the figures that gave it. */
export function scoreTerms(summary: DailySummary, exact: RecoveryTerms): ScoreTerm[] {
  const points = wholePoints(exact);
  const [hrv] = summary.hrvReadings;
  const [rhr] = summary.rhrReadings;
  return [
    { metric: 'hrv', points: points.hrv, ...vitalWorking(hrv, 'ms', 1, exact.hrv) },
    {
      metric: 'rhr',
      points: points.rhr,
      ...vitalWorking(rhr, 'bpm', RESTING_HR_WEIGHT, exact.rhr),
    },
    { metric: 'sleep', points: points.sleep, ...sleepWorking(summary, exact.sleep) },
  ];
}
