import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/data/hooks/use-session';
import { FIRST_WEEKDAY } from '@/i18n/format';
import { readWeeksBefore, type ListItem } from './workout-weeks';

const AFTER_EVERY_RECORD = '2100-01-01';

/** The list's rows, more weeks with each `fetchNextPage`. */
export function useWorkoutWeeks(): UseInfiniteQueryResult<ListItem[]> {
  const { userId, store } = useAccount();
  return useInfiniteQuery({
    queryKey: [userId, 'workoutWeeks'],
    queryFn: ({ pageParam }) => store.read((sql) => readWeeksBefore(sql, pageParam, FIRST_WEEKDAY)),
    initialPageParam: AFTER_EVERY_RECORD,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    meta: { topics: ['workouts', 'settings'] },
    staleTime: Infinity,
  });
}
