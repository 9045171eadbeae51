import type { TrendMetric } from '@dawnline/core/trends/trend';
import { format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import type { ValuePart } from '@/i18n/number-formats';

interface MetricFormat {
  text: (value: number) => string;
  parts: (value: number) => ValuePart[];
  /** Null where neither way is better. */
  better: 'higher' | 'lower' | null;
}

function inUnit(unit: 'ms' | 'bpm' | 'kcal'): Omit<MetricFormat, 'better'> {
  return {
    text: (value) => format.quantity(value, unit),
    parts: (value) => format.quantityParts(value, unit),
  };
}

export const TREND_FORMATS: Record<TrendMetric, MetricFormat> = {
  hrv: { ...inUnit('ms'), better: 'higher' },
  rhr: { ...inUnit('bpm'), better: 'lower' },
  sleep: { text: format.duration, parts: format.durationParts, better: 'higher' },
  recovery: {
    text: format.number,
    parts: (score) => [{ value: format.number(score), unit: i18n.t('trends.outOf100') }],
    better: 'higher',
  },
  load: { text: format.number, parts: (load) => format.quantityParts(load, 'load'), better: null },
  calories: { ...inUnit('kcal'), better: null },
};

export function trendName(metric: TrendMetric): string {
  return i18n.t(metric === 'load' ? 'trends.acuteLoad' : `metrics.${metric}`);
}
