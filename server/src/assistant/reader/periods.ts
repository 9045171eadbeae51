import { addDays, datesIn, lastDays, type LocalDate } from '@dawnline/core/time/days';
import { casual, type ParsedComponents } from 'chrono-node';
import { ANSWER_DAYS, WEEKDAYS, recent, resolvePeriod, weekdayIndex } from '../period';
import { MONTHS } from '../wording/dates';
import type { Meanings } from './tokens';

type Named = Meanings['period'];

const SPAN_DAYS = { d: 1, day: 1, night: 1, wk: 7, week: 7, fortnight: 14, month: 30, year: 365 };
const SPAN = `(${Object.keys(SPAN_DAYS).join('|')})s?`;
const MONTH_NAMES = MONTHS.map((month) => month.toLowerCase());
const MONTH = `(?:${MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]).join('|')}|sept)`;
const WEEKDAY = `(?:${WEEKDAYS.join('|')}|mon|tue|tues|wed|thu|thur|thurs|fri|sat|sun)`;
const DAY_OF_MONTH = String.raw`(?:the )?\d{1,2}(?:st|nd|rd|th)?`;
const DATE = String.raw`(?:\d{4}-\d\d-\d\d|(?:${DAY_OF_MONTH} (?:of )?${MONTH}|${MONTH} ${DAY_OF_MONTH})(?:(?: ,)? \d{4})?)`;
const DAY = `(?:${DATE}|(?:last |this )?${WEEKDAY}|yesterday|today)`;
const UNTIL = '(?:to|until|till|through)';

function daysIn(span = '', count = '1'): number {
  const times = Number(
    count
      .replace(/^couple.*/, '2')
      .replace('few', '3')
      .replace(/^a$/, '1'),
  );
  return SPAN_DAYS[span as keyof typeof SPAN_DAYS] * times;
}

/** "Two weeks ago" could be that day or that week. Beyond our reach, it makes no difference. */
function spanAgo([count, span]: string[]): Named | null {
  const days = daysIn(span, count);
  return daysIn(span) > 1 && days > 7 && days < ANSWER_DAYS ? null : recent(1, days);
}

/** A date with no year is its latest occurrence. */
function dateOf(parts: ParsedComponents, today: LocalDate): LocalDate {
  const inYear = (year: number): LocalDate =>
    new Date(Date.UTC(year, (parts.get('month') ?? 1) - 1, parts.get('day') ?? 1))
      .toISOString()
      .slice(0, 10);
  if (parts.isCertain('year')) return inYear(parts.get('year') ?? 0);
  const year = Number(today.slice(0, 4));
  return inYear(inYear(year) > today ? year - 1 : year);
}

function calendarDates(text: string, today: LocalDate): { from: string; to: string } | null {
  const phrase = text.replace(/the /g, '').replace(/ ,/g, ',');
  const [found] = casual.parse(phrase, new Date(`${today}T12:00`));
  if (found?.text !== phrase) return null;
  return { from: dateOf(found.start, today), to: dateOf(found.end ?? found.start, today) };
}

function dayNamed(text: string, today: LocalDate): string | undefined {
  if (text === 'today') return text;
  if (text === 'yesterday') return addDays(today, -1);
  const weekday = WEEKDAYS.find((name) => name.startsWith(text.replace(/^(last|this) /, '')));
  if (!weekday) return calendarDates(text, today)?.from;
  const isWeekAgo = text.startsWith('last') && WEEKDAYS[weekdayIndex(today)] === weekday;
  return isWeekAgo ? addDays(today, -7) : weekday;
}

function between(
  [first = '', last = first]: string[],
  today: LocalDate,
): { from: string; to: string } | null {
  const [from, to] = [dayNamed(first, today), dayNamed(last, today)];
  return from && to ? { from, to } : null;
}

function twoEnds(days: string[], today: LocalDate): Named | null {
  const ends = between(days, today);
  return ends && { ends };
}

/** A night is filed under the date on which it ends. */
function nightOf(day: string[], today: LocalDate): Named | null {
  const evening = between(day, today);
  const date = evening && addDays(resolvePeriod(evening, addDays(today, -1)).to, 1);
  return date ? { night: { from: date, to: date } } : null;
}

function dayOfMonth([day]: string[], today: LocalDate): Named | null {
  const date = datesIn(lastDays(31, today)).findLast((d) => Number(d.slice(8)) === Number(day));
  return date ? { from: date, to: date } : null;
}

function wholeMonth([name = '']: string[], today: LocalDate): Named | null {
  const from = calendarDates(`1 ${name}`, today)?.from;
  return from ? { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) } : null;
}

const RULES: [string, (groups: string[], today: LocalDate) => Named | null][] = [
  ['(?:today|todays|this morning|tonight|(?:last|past) 24 (?:hours|hrs|h))', () => recent(1)],
  ['(?:yesterday|yesterdays|yday)', () => recent(1, 1)],
  ['last (?:night|nights|nite)', () => ({ night: recent(1) })],
  ['night before last', () => ({ night: recent(1, 1) })],
  [String.raw`([1-9]\d?) nights? ago`, ([count]) => ({ night: recent(1, Number(count) - 1) })],
  ['day before yesterday', () => recent(1, 2)],
  ['week before last', () => recent(7, 14)],
  ['(?:last week|last weeks|last wk)', () => ({ previous: 7 })],
  ['(?:last month|last months)', () => ({ previous: 30 })],
  [
    String.raw`(?:previous|prior) (\d{1,3}) ${SPAN}`,
    ([count, span]) => ({ previous: daysIn(span, count) }),
  ],
  ['(?:lately|recently|these days|since last week)', () => recent(7)],
  [
    '(?:this years?|year to date|ytd|since (?:the )?(?:new years?(?: day)?|(?:start|beginning) of (?:the|this) year))',
    (_, today) => ({ from: `${today.slice(0, 4)}-01-01`, to: 'today' }),
  ],
  ['(?:ever|all time)', () => recent(ANSWER_DAYS + 1)],
  [`(?:this past|this|my|the last|last|past) ${SPAN}(?! i )`, ([span]) => recent(daysIn(span))],
  [
    String.raw`(?:last|past|recent|in|over|for) (\d{1,3}|few|couple(?: of)?) ${SPAN}`,
    ([count, span]) => recent(daysIn(span, count)),
  ],
  [String.raw`(\d{1,3}) (d|day|week)`, ([count, span]) => recent(daysIn(span, count))],
  [String.raw`(\d{1,3}|a) ${SPAN} ago`, spanAgo],
  [
    '(?:this past|this|last|the) weekend',
    (_, today) => ({ from: 'saturday', to: weekdayIndex(today) === 5 ? 'today' : 'sunday' }),
  ],
  [`(${DAY})(?! nights)`, between],
  [`(${DAY}) night`, nightOf],
  [`night of (${DAY})`, nightOf],
  [String.raw`the (\d{1,2})(?:st|nd|rd|th)`, dayOfMonth],
  [`since (${DAY})`, ([first = ''], today) => between([first, 'today'], today)],
  [`(${DAY}) ${UNTIL} (${DAY})`, twoEnds],
  [`between (${DAY}) and (${DAY})`, twoEnds],
  [
    `(${DAY_OF_MONTH} to ${DATE}|${DATE} to ${DAY_OF_MONTH})`,
    ([text = ''], today) => calendarDates(text, today),
  ],
  [String.raw`(?:in|during|for|last) (${MONTH}(?: \d{4})?)(?! \d)`, wholeMonth],
  [String.raw`in (20\d\d)`, ([year]) => ({ from: `${year}-01-01`, to: `${year}-12-31` })],
];

const PATTERNS = RULES.map(([source, read]) => ({
  pattern: new RegExp(`^${source}(?= |$)`),
  read,
}));

export const PERIOD_WORDS = RULES.flatMap(([source]) => source.match(/[a-z]{3,}/g) ?? []);

/** The longest period that these words start with, and how many of them it takes. */
export function periodAt(words: string[], today: LocalDate): [Named, number] | null {
  const text = words.join(' ');
  let longest: [Named, number] | null = null;
  for (const { pattern, read } of PATTERNS) {
    const [phrase, ...groups] = pattern.exec(text) ?? [];
    const length = phrase?.split(' ').length ?? 0;
    const period: Named | null = length > (longest?.[1] ?? 0) ? read(groups, today) : null;
    if (period) longest = [period, length];
  }
  return longest;
}
