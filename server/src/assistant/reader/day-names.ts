import { addDays, datesIn, lastDays, type LocalDate } from '@dawnline/core/time/days';
import { casual, type ParsedComponents } from 'chrono-node';
import { WEEKDAYS, weekdayIndex } from '../period';
import { MONTHS } from '../wording/dates';

/** Longer names first, since a regular expression takes the first alternative that matches. */
const HOLIDAYS: [pattern: string, date: string][] = [
  ['(?:christmas|xmas) eve', '24 december'],
  ['(?:christmas|xmas)(?: day)?', '25 december'],
  ['boxing day', '26 december'],
  ['(?:new years? eve|nye)', '31 december'],
  ['new years?(?: day)?', '1 january'],
  ['valentines(?: day)?', '14 february'],
  ['halloween', '31 october'],
];

const MONTH_NAMES = MONTHS.map((month) => month.toLowerCase());
const WEEKDAY = `(?:${WEEKDAYS.join('|')}|mon|tues|tue|weds|wed|thurs|thur|thu|fri|sat|sun)`;
const HOLIDAY = HOLIDAYS.map(([pattern]) => pattern).join('|');
const ORDINAL_DAY = String.raw`the \d{1,2}(?:st|nd|rd|th)(?! (?:\w+est|worst|most|least|percentile|quartile|half|week)\b)`;

export const MONTH_WORDS = [...MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]), 'sept'];
export const MONTH = `(?:${MONTH_WORDS.join('|')})`;
export const DAY_OF_MONTH = String.raw`(?:the )?\d{1,2}(?:st|nd|rd|th)?`;
export const DATE = String.raw`(?:\d{4}-\d\d-\d\d|(?:${DAY_OF_MONTH} (?:of )?${MONTH}|${MONTH} ${DAY_OF_MONTH})(?:(?: ,)? \d{4})?)`;
/** A day that names one date, unlike a weekday. */
export const FIXED_DAY = `(?:${DATE}|${HOLIDAY})`;
export const DAY = `(?:(?:${WEEKDAY} (?:, )?)?(?:${DATE}|${ORDINAL_DAY})|${HOLIDAY}|(?:last |this past |this )?${WEEKDAY}|yesterday|today)`;

/** A date with no year is its latest occurrence. */
function resolveDate(parts: ParsedComponents, today: LocalDate): LocalDate {
  const getDateInYear = (year: number): LocalDate =>
    new Date(Date.UTC(year, (parts.get('month') ?? 1) - 1, parts.get('day') ?? 1))
      .toISOString()
      .slice(0, 10);
  if (parts.isCertain('year')) return getDateInYear(parts.get('year') ?? 0);
  const year = Number(today.slice(0, 4));
  return getDateInYear(getDateInYear(year) > today ? year - 1 : year);
}

export function parseCalendarDates(
  text: string,
  today: LocalDate,
): { from: string; to: string } | null {
  const phrase = text.replace(/the /g, '').replace(/ ,/g, ',');
  const [parsedResult] = casual.parse(phrase, new Date(`${today}T12:00`));
  if (parsedResult?.text !== phrase) return null;
  return {
    from: resolveDate(parsedResult.start, today),
    to: resolveDate(parsedResult.end ?? parsedResult.start, today),
  };
}

function findWeekday(name: string): (typeof WEEKDAYS)[number] | undefined {
  const isWeekday = new RegExp(`^${WEEKDAY}$`).test(name);
  return isWeekday ? WEEKDAYS.find((weekday) => weekday.startsWith(name.slice(0, 3))) : undefined;
}

/** A date, `today` or a weekday for text that matches `DAY`. Undefined if there is no such day. */
function parseDay(text: string, today: LocalDate): string | undefined {
  if (text === 'today') return text;
  if (text === 'yesterday') return addDays(today, -1);
  const dayOfMonth = /^the (\d+)\w\w$/.exec(text)?.[1];
  if (dayOfMonth)
    return datesIn(lastDays(31, today)).findLast(
      (date) => Number(date.slice(8)) === Number(dayOfMonth),
    );

  const [firstWord = '', ...dateWords] = text.replace(/^(last|this past|this) /, '').split(' ');
  const weekday = findWeekday(firstWord);
  if (!weekday) {
    const holiday = HOLIDAYS.find(([pattern]) => new RegExp(`^${pattern}$`).test(text));
    return parseCalendarDates(holiday?.[1] ?? text, today)?.from;
  }
  if (dateWords.length > 0) {
    const date = parseDay(dateWords.join(' ').replace(/^, /, ''), today);
    return date && WEEKDAYS[weekdayIndex(date)] === weekday ? date : undefined;
  }
  const isWeekAgo = /^(last|this past)/.test(text) && WEEKDAYS[weekdayIndex(today)] === weekday;
  return isWeekAgo ? addDays(today, -7) : weekday;
}

/** The range between two texts that match `DAY`, or the single day of one. */
export function parseDayRange(
  [first = '', last = first]: string[],
  today: LocalDate,
): { from: string; to: string } | null {
  const [from, to] = [parseDay(first, today), parseDay(last, today)];
  return from && to ? { from, to } : null;
}
