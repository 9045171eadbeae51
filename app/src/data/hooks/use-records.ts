import type { Collection, RecordOf } from '@dawnline/core/records/collections';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { SUMMARY_COLLECTIONS } from '@dawnline/core/summaries/reach';
import type { DateRange, LocalDate } from '@dawnline/core/time/days';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { historyStart, recordedMetrics, type RecordedMetric } from '../store/history-queries';
import { newestRecords, recordById, recordsIn } from '../store/record-queries';
import { summariesIn } from '../store/summary-cache';
import { useServices } from './use-device';
import { useAccount } from './use-session';
import { useStoreQuery } from './use-store-query';

const PAGE_SIZE = 100;

/** One summary for every date of the range, oldest first. */
export function useSummaries(range: DateRange): UseQueryResult<DailySummary[]> {
  const { now } = useServices();
  return useStoreQuery(['summaries', range], [...SUMMARY_COLLECTIONS, 'settings'], (sql) =>
    summariesIn(sql, range, now()),
  );
}

/** Live records, oldest first. */
export function useRecords<C extends Collection>(
  collection: C,
  range?: DateRange,
): UseQueryResult<RecordOf<C>[]> {
  return useStoreQuery(['records', collection, range], [collection], (sql) =>
    recordsIn(sql, collection, range),
  );
}

/** Null if there is no such record, or it is deleted. */
export function useRecord<C extends Collection>(
  collection: C,
  id: string,
): UseQueryResult<RecordOf<C> | null> {
  return useStoreQuery(['record', collection, id], [collection], (sql) =>
    recordById(sql, collection, id),
  );
}

/** Live records, newest first, a page more with each `fetchNextPage`. */
export function useNewestRecords<C extends Collection>(
  collection: C,
): UseInfiniteQueryResult<RecordOf<C>[]> {
  const { userId, store } = useAccount();
  return useInfiniteQuery({
    queryKey: [userId, 'newest', collection],
    queryFn: ({ pageParam: offset }) =>
      store.read((sql) => newestRecords(sql, collection, { limit: PAGE_SIZE, offset })),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    select: ({ pages }) => pages.flat(),
    meta: { topics: [collection] },
    staleTime: Infinity,
  });
}

/** The first date with a record in any of these collections. */
export function useHistoryStart(
  collections: readonly Collection[] = SUMMARY_COLLECTIONS,
): UseQueryResult<LocalDate | null> {
  return useStoreQuery(['historyStart', collections], collections, (sql) =>
    historyStart(sql, collections),
  );
}

/** The metrics that have ever had a value. */
export function useRecordedMetrics(): UseQueryResult<RecordedMetric[]> {
  return useStoreQuery(['recordedMetrics'], ['sleep', 'vitals', 'workouts'], recordedMetrics);
}
