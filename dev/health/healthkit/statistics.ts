import type {
  QueryStatisticsResponse,
  QueryStatisticsResponseFromSingleSource,
  Source,
} from '@kingstinct/react-native-healthkit';
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { max, mean, sum } from 'simple-statistics';
import type { Entry } from '../sample-log';
import { quantityIn, type SampleJson } from './file';

type Entries = Entry<SampleJson>[];

function sourcesOf(entries: Entries): Source[] {
  return uniqBy(
    entries.flatMap(({ item }) => item.sourceRevision?.source ?? []),
    'bundleIdentifier',
  );
}

/** With no samples, every quantity is absent. */
export function statisticsOf(entries: Entries, askedUnit?: string): QueryStatisticsResponse {
  const quantities = entries
    .map(({ item }) => quantityIn(askedUnit, item))
    .filter(({ quantity }) => quantity >= 0);
  const unit = quantities[0]?.unit;
  if (unit === undefined) return { sources: [] };
  const values = quantities.map(({ quantity }) => quantity);
  return {
    sources: sourcesOf(entries),
    averageQuantity: { unit, quantity: mean(values) },
    maximumQuantity: { unit, quantity: max(values) },
    sumQuantity: { unit, quantity: sum(values) },
  };
}

export function statisticsBySlice(
  entries: Entries,
  anchor: Date,
  sliceMs: number,
  unit?: string,
): QueryStatisticsResponseFromSingleSource[] {
  const origin = anchor.getTime();
  const slices = groupBy(entries, ({ start }) => Math.floor((start - origin) / sliceMs));
  return Object.entries(slices).flatMap(([index, inSlice]) =>
    sourcesOf(inSlice).map((source) => {
      const own = inSlice.filter(
        ({ item }) => item.sourceRevision?.source.bundleIdentifier === source.bundleIdentifier,
      );
      const { sources, ...statistics } = statisticsOf(own, unit);
      return {
        ...statistics,
        source,
        startDate: new Date(origin + Number(index) * sliceMs),
        endDate: new Date(origin + (Number(index) + 1) * sliceMs),
      };
    }),
  );
}
