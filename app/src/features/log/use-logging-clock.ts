import type { LoggingClock } from '@dawnline/core/nutrition/meal-time';
import type { LocalDate } from '@dawnline/core/time/days';
import { loggingDateAt, offsetInZone } from '@dawnline/core/time/zones';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/data/hooks/use-device';
import { useSettings } from '@/data/hooks/use-session';
import { watchToday } from '@/data/today';

/** Read at the moment of saving, since the zone can change while a screen is open. */
export function useLoggingClock(): () => LoggingClock {
  const { timeZone } = useServices();
  const { dayStartsAt } = useSettings();
  return () => ({ timeZone: timeZone(), dayStartsAt });
}

/** The date that a new entry gets. It turns at "Day starts at", which may be after midnight. */
export function useLoggingToday(): LocalDate {
  const services = useServices();
  const { dayStartsAt } = useSettings();
  const read = (): LocalDate => {
    const now = services.now();
    return loggingDateAt(now, offsetInZone(now, services.timeZone()), dayStartsAt);
  };
  return useSyncExternalStore((onChange) => watchToday(services, onChange, read), read);
}
