import { isTimed, type Sleep } from '@dawnline/core/sleep/detail';
import type { Span } from '@dawnline/core/time/spans';
import { format } from '@/i18n/format';
import { sleepClock, type SleepClock } from './sleep-clock';

export function spanTimes({ start, end }: Span, { offsetAt }: SleepClock): string {
  return `${format.timeAt(start, offsetAt(start))} – ${format.timeAt(end, offsetAt(end))}`;
}

/** Null for a sleep that has only a duration. */
export function sleepTimes(sleep: Sleep, deviceZone: string): string | null {
  return isTimed(sleep) ? spanTimes(sleep, sleepClock(sleep, deviceZone)) : null;
}
