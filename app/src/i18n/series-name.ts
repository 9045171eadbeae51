import { originName } from '@dawnline/core/sources/origin-name';
import type { Series } from '@dawnline/core/vitals/series';
import compact from 'lodash/compact.js';
import { i18n } from './i18n';

/** The source, and whatever sets the series apart from RMSSD taken in sleep. */
export function seriesName(series: Series): string {
  const notes = compact([
    series.measure === 'sdnn' && i18n.t('origins.measures.sdnn'),
    series.waking && i18n.t('origins.waking'),
  ]);
  return notes.length > 0 ? `${originName(series)} (${notes.join(', ')})` : originName(series);
}
