import type { LocalDate } from '@dawnline/core/time/days';
import { dateInZone } from '@dawnline/core/time/zones';
import type { DataServices } from './data-services';

// A timer set for midnight would miss a change of zone or clock.
const CHECK_EVERY_MS = 10_000;

type Calendar = Pick<DataServices, 'now' | 'timeZone' | 'foreground'>;

export function todayOn({ now, timeZone }: Omit<Calendar, 'foreground'>): LocalDate {
  return dateInZone(now(), timeZone());
}

/** Calls the listener whenever the device's date changes, or the date that `read` gives. */
export function watchToday(
  calendar: Calendar,
  listener: (today: LocalDate) => void,
  read = todayOn,
): () => void {
  let known = read(calendar);
  function check(): void {
    const today = read(calendar);
    if (today !== known) listener((known = today));
  }
  const timer = setInterval(check, CHECK_EVERY_MS);
  const unsubscribe = calendar.foreground.subscribe(check);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
