import { originName } from '@dawnline/core/sources/origin-name';
import type { Trend, TrendPoint } from '@dawnline/core/trends/trend';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { format } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { seriesName } from '@/i18n/series-name';
import { bandOf, type Companion, type Overlays } from './layers';
import { TREND_FORMATS, trendName } from './trend-formats';

export function dotted(...parts: (string | null | undefined | false)[]): string {
  return compact(parts).join(' · ');
}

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

export function readOut(
  { metric }: Trend,
  { summary, value }: TrendPoint,
  { habit }: Overlays,
): string {
  const words = value === null ? i18n.t('trends.noValue') : TREND_FORMATS[metric].text(value);
  return dotted(
    i18n.t('trends.readOut', { date: format.date(summary.date, 'medium'), value: words }),
    habit?.dates.has(summary.date) && habit.name,
  );
}

export function baselineWords(trend: Trend, point: TrendPoint | undefined): string | null {
  const band = point && bandOf(trend, point);
  if (!band) return null;
  const text = trend.metric === 'sleep' ? format.duration : format.number;
  return i18n.t('trends.baseline', { low: text(band[0]), high: text(band[1]) });
}

/** What the average was taken from, and what it is compared with. */
export function averageCaption(trend: Trend): string {
  const { metric, series, points, daysAveraged, previousAverage } = trend;
  const sources = uniq(points.flatMap(({ origins }) => origins.map(originName)));
  return dotted(
    series ? seriesName(series) : sources.join(', '),
    i18n.t('trends.coverage', { count: daysAveraged, total: points.length }),
    previousAverage !== null &&
      i18n.t('trends.before', { value: TREND_FORMATS[metric].text(previousAverage) }),
  );
}

/** A scrubbed day's source, and the values of whatever else is drawn. */
export function dayCaption(
  point: TrendPoint,
  index: number,
  overlays: Overlays,
  companions: Companion[],
): string {
  const {
    origins: [origin],
    summary,
  } = point;
  const figure = (
    name: Companion['name'] | 'dailyLoad',
    value: number | null | undefined,
  ): string | false =>
    value != null &&
    i18n.t('trends.figure', { name: i18n.t(`trends.legend.${name}`), value: format.number(value) });
  return dotted(
    origin && ('measure' in origin ? seriesName(origin) : originName(origin)),
    ...companions.map(({ name, values }) => figure(name, values[index])),
    overlays.load && figure('dailyLoad', summary.load),
    overlays.habit?.dates.has(summary.date) && overlays.habit.name,
  );
}
