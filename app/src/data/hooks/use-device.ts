import type { LocalDate } from '@dawnline/core/time/days';
import { useStore } from 'zustand';
import type { Services } from '@/services';
import { ServicesContext, TodayContext, useProvided } from './data-provider';

export function useServices(): Services {
  return useProvided(ServicesContext);
}

/** The device's calendar date. It changes at midnight and with the time zone. */
export function useToday(): LocalDate {
  return useProvided(TodayContext);
}

export function useOnline(): boolean {
  return useStore(useServices().online);
}
