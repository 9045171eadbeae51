import { MINUTE_MS, daysBetween, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import {
  localDateAt,
  minuteOfClockTime,
  type ClockTime,
  type Instant,
} from '@dawnline/core/time/zones';
import type { Span } from '@dawnline/core/time/spans';
import memoize from 'lodash/memoize.js';
import { i18n } from './i18n';
import { NO_BREAK_SPACE, type ValuePart } from './number-formats';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Further back than this, a date without its year could be taken for a recent one. */
const YEARLESS_DAYS = 300;

export interface DateFormats {
  has12HourClock: boolean;
  date: (date: LocalDate, style?: DateStyle) => string;
  dayOfMonth: (date: LocalDate) => string;
  /** In that style, or with its year if it is long past. */
  unmistakable: (date: LocalDate, today: LocalDate, style: DateStyle) => string;
  /** "Today", "Yesterday", or the date. */
  day: (date: LocalDate, today: LocalDate) => string;
  /** "1–7 Jan" within a month. Given `today`, a range long past gets its year. */
  dateRange: (range: DateRange, today?: LocalDate) => string;
  clock: (time: ClockTime) => string;
  /** What the clocks showed where it happened. */
  timeAt: (instant: Instant, offsetMin: number) => string;
  /** The same, with a trailing AM or PM as its unit. */
  timeParts: (instant: Instant, offsetMin: number) => ValuePart[];
  timeSpan: (span: Span, offsetAt: (instant: Instant) => number) => string;
  /** In the device's zone: the time if it was today, else the date. */
  moment: (instant: Instant, today: LocalDate) => string;
}

/** `uses24HourClock` is the device's own switch. Where it has none, the locale decides. */
export function dateFormats(locale: string, uses24HourClock: boolean | null): DateFormats {
  // Everything is shifted to UTC first, so the device's zone never moves a stored day or time.
  const inUtc = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const styled = memoize((style: DateStyle) => inUtc(DATE_STYLES[style]));
  const has12HourClock = !(uses24HourClock ?? !inUtc({ hour: 'numeric' }).resolvedOptions().hour12);
  const clock = inUtc(
    has12HourClock
      ? { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }
      : { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  );
  const whole = new Intl.NumberFormat(locale);

  const date: DateFormats['date'] = (day, style = 'short') => styled(style).format(Date.parse(day));
  const dayOfMonth: DateFormats['dayOfMonth'] = (day) => whole.format(new Date(day).getUTCDate());
  const unmistakable: DateFormats['unmistakable'] = (day, today, style) =>
    date(day, daysBetween(day, today) > YEARLESS_DAYS ? 'withYear' : style);
  const timeAt: DateFormats['timeAt'] = (instant, offsetMin) =>
    clock.format(instant + offsetMin * MINUTE_MS).replace(/\s/g, NO_BREAK_SPACE);

  return {
    has12HourClock,
    date,
    unmistakable,
    dayOfMonth,
    day: (day, today) => {
      if (day === today) return i18n.t('common.today');
      return daysBetween(day, today) === 1
        ? i18n.t('common.yesterday')
        : unmistakable(day, today, 'medium');
    },
    dateRange: ({ from, to }, today = to) => {
      const style = daysBetween(from, today) > YEARLESS_DAYS ? 'withYear' : 'short';
      const end = date(to, style);
      if (from === to) return end;
      // Hermes has no formatRange.
      const withDay = (day: string): string => end.replace(dayOfMonth(to), day);
      return withDay(dayOfMonth(from)) === date(from, style)
        ? withDay(`${dayOfMonth(from)}–${dayOfMonth(to)}`)
        : `${unmistakable(from, to, 'short')} – ${end}`;
    },
    clock: (time) => timeAt(0, minuteOfClockTime(time)),
    timeAt,
    timeParts: (instant, offsetMin) => {
      const time = timeAt(instant, offsetMin);
      const [, value = time, unit] = /^(.*\d)\s(\D+)$/.exec(time) ?? [];
      return [{ value, unit }];
    },
    timeSpan: ({ start, end }, offsetAt) =>
      `${timeAt(start, offsetAt(start))} – ${timeAt(end, offsetAt(end))}`,
    moment: (instant, today) => {
      const offsetMin = -new Date(instant).getTimezoneOffset();
      const day = localDateAt(instant, offsetMin);
      return day === today ? timeAt(instant, offsetMin) : unmistakable(day, today, 'short');
    },
  };
}
