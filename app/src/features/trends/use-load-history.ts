import { CHRONIC_DAYS } from '@dawnline/core/load/training-load';
import { originKey, type Origin } from '@dawnline/core/sources/providers';
import { addDays, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import { keepPreviousData } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy.js';
import { useHistoryStart } from '@/data/hooks/use-records';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { recordsIn } from '@/data/store/record-queries';

/** From the first health record on, a day with no workout is rest. Null with no workouts at all. */
export function useLoadStart(): LocalDate | null {
  const { data: firstWorkout } = useHistoryStart(['workouts']);
  const { data: firstRecord = null } = useHistoryStart(['sleep', 'vitals', 'workouts']);
  return firstWorkout ? firstRecord : null;
}

/** Who recorded the workouts behind this range's load. None while load is not shown. */
export function useWorkoutOrigins({ from, to }: DateRange, isShown: boolean): Origin[] {
  const range = { from: addDays(from, 1 - CHRONIC_DAYS), to };
  const { data } = useStoreQuery<Origin[]>(
    ['workoutOrigins', range],
    ['workouts'],
    async (sql) => uniqBy(await recordsIn(sql, 'workouts', range), originKey),
    { enabled: isShown, placeholderData: keepPreviousData },
  );
  return isShown && data ? data : [];
}
