import { originName } from '@dawnline/core/sources/origin-name';
import { originKey, type Origin } from '@dawnline/core/sources/providers';
import type { LocalDate } from '@dawnline/core/time/days';
import type { Trend, TrendMetric, TrendPoint } from '@dawnline/core/trends/trend';
import type { Series } from '@dawnline/core/vitals/series';
import uniqBy from 'lodash/uniqBy.js';
import { format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { seriesName } from '@/i18n/series-name';
import { dotted } from '../origins/origin-labels';
import type { Overlays } from './layers';
import type { LegendItem } from './legend';
import { TREND_FORMATS, trendName } from './trend-formats';

export function datesOf(points: readonly TrendPoint[]): string {
  const [from = '', to = ''] = [points[0], points.at(-1)].map((point) => point?.summary.date);
  return format.dateRange({ from, to });
}

export function chartSummary(trend: Trend, { habit }: Overlays): string {
  const { text } = TREND_FORMATS[trend.metric];
  const values = trend.points.flatMap(({ value }) => value ?? []);
  const figures = i18n.t('trends.summary', {
    metric: trendName(trend.metric),
    dates: datesOf(trend.points),
    average: text(trend.average ?? 0),
    low: text(Math.min(...values)),
    high: text(Math.max(...values)),
  });
  if (!habit?.dates.size) return figures;
  const dates = [...habit.dates].map((date) => format.date(date)).join(', ');
  return `${figures} ${i18n.t('trends.marked', { habit: habit.name, dates })}`;
}

export function dayWords(metric: TrendMetric, date: LocalDate, value: number | null): string {
  return i18n.t('trends.readOut', {
    date: format.date(date, 'medium'),
    value: value === null ? i18n.t('trends.noValue') : TREND_FORMATS[metric].text(value),
  });
}

export function readOut(
  { metric }: Trend,
  { summary: { date }, value, sourceChanged }: TrendPoint,
  { habit }: Overlays,
): string {
  return dotted(
    dayWords(metric, date, value),
    sourceChanged && i18n.t('trends.legend.sourceChanged'),
    habit?.dates.has(date) && habit.name,
  );
}

export function legendWords(items: readonly LegendItem[]): string {
  return items
    .flatMap(({ label, value }) => (value ? i18n.t('trends.figure', { name: label, value }) : []))
    .join(', ');
}

/** Each brand once. */
export function sourceNames(origins: readonly (Origin | Series)[]): string {
  return uniqBy(uniqBy(origins, originKey), originName)
    .map((origin) => ('measure' in origin ? seriesName(origin) : originName(origin)))
    .join(', ');
}
