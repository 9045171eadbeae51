import { FREE_TREND_DAYS, isPremiumRange } from '@dawnline/core/premium/gates';
import { lastDays } from '@dawnline/core/time/days';
import { trendInputRange } from '@dawnline/core/trends/trend';
import type { UseQueryResult } from '@tanstack/react-query';
import { useToday } from '@/data/hooks/use-device';
import { useJournal, type Journal } from '../patterns/use-journal';
import { useHasPremium } from '../premium/use-has-premium';

export const YEAR_DAYS = 365;

/** Reads the month first and the year straight after, so that no change of range waits. */
export function useTrendJournal(days: number): UseQueryResult<Journal> {
  const today = useToday();
  const hasPremium = useHasPremium();
  const month = useJournal(trendInputRange(lastDays(FREE_TREND_DAYS, today)));
  const year = useJournal(
    trendInputRange(lastDays(YEAR_DAYS, today)),
    hasPremium && !month.isPending,
  );
  return isPremiumRange(days) ? year : month;
}
