import type { Meal } from '@dawnline/core/records/meal';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { newestRecords } from '@/data/store/record-queries';

const LIMIT = 200;

/** Newest first, however long ago. */
export function useLatestMeals(): Meal[] {
  const { data = [] } = useStoreQuery(['latestMeals'], ['meals'], (sql) =>
    newestRecords(sql, 'meals', { limit: LIMIT }),
  );
  return data;
}
