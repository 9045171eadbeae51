import type { Habit, HabitEntry } from '@dawnline/core/records/habit';
import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { SUMMARY_COLLECTIONS } from '@dawnline/core/summaries/reach';
import type { DateRange } from '@dawnline/core/time/days';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { useServices } from '@/data/hooks/use-device';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { firstHabitEntries, recordsIn } from '@/data/store/record-queries';
import { summariesIn } from '@/data/store/summary-cache';

/** A range's summaries, with the active habits and what was logged of them. */
export interface Journal {
  summaries: DailySummary[];
  habits: Habit[];
  entries: HabitEntry[];
}

const TOPICS = [...SUMMARY_COLLECTIONS, 'settings', 'habits', 'habitEntries'];

/** Read only while its screen is in view, so that a save elsewhere never waits behind a long range. */
export function useJournal(range: DateRange, isWanted = true): UseQueryResult<Journal> {
  const { now } = useServices();
  const enabled = useIsFocused() && isWanted;
  return useStoreQuery(
    ['journal', range],
    TOPICS,
    async (sql) => {
      const habits = (await recordsIn(sql, 'habits')).filter(({ archived }) => !archived);
      const first = await firstHabitEntries(
        sql,
        habits.map(({ id }) => id),
      );
      return {
        summaries: await summariesIn(sql, range, now()),
        habits: sortBy(habits, 'createdAt', 'name'),
        entries: unionBy(await recordsIn(sql, 'habitEntries', range), first, 'id'),
      };
    },
    { enabled, structuralSharing: false },
  );
}
