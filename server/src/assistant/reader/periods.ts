import { addDays, lastDays, type DateRange, type LocalDate } from '@dawnline/core/time/days';
import { ANSWER_DAYS, recent, resolvePeriod, weekdayIndex } from '../period';
import {
  DATE,
  DAY,
  DAY_OF_MONTH,
  FIXED_DAY,
  MONTH,
  parseCalendarDates,
  parseDayRange,
} from './day-names';
import type { Meanings } from './tokens';

type Named = Meanings['period'];

const SPAN_DAYS = { d: 1, day: 1, night: 1, wk: 7, week: 7, fortnight: 14, month: 30, year: 365 };
const SPAN = `(${Object.keys(SPAN_DAYS).join('|')})s?`;
const UNTIL = '(?:to|until|till|through|thru|up to)';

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

function parseEndpoints(days: string[], today: LocalDate): Named | null {
  const ends = parseDayRange(days, today);
  return ends && { ends };
}

/** A night has the date on which it ends. */
function parseNight(day: string[], today: LocalDate): Named | null {
  const evening = parseDayRange(day, today);
  const date = evening && addDays(resolvePeriod(evening, addDays(today, -1)).to, 1);
  return date ? { night: { from: date, to: date } } : null;
}

function parseMonth([name = '']: string[], today: LocalDate): DateRange | null {
  const from = parseCalendarDates(`1 ${name}`, today)?.from;
  return from ? { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) } : null;
}

/** "the first week of January", "the last 10 days of December" */
function parsePartOfMonth([end, count, span, name = '']: string[], today: LocalDate): Named | null {
  const month = parseMonth([name], today);
  const length = daysIn(span, count);
  if (!month || length < 1 || length > ANSWER_DAYS) return null;
  return lastDays(length, end === 'first' ? addDays(month.from, length - 1) : month.to);
}

/** "the week of 21 December" starts on that date. */
function parseWeekFrom(day: string[], today: LocalDate): Named | null {
  const start = parseDayRange(day, today);
  return start && lastDays(7, addDays(resolvePeriod(start, today).from, 6));
}

/** "the 14 days ending yesterday" */
function parseSpanEnding([count, span, day = '']: string[], today: LocalDate): Named | null {
  const end = parseDayRange([day], today);
  return end && lastDays(daysIn(span, count), resolvePeriod(end, today).to);
}

/** The weekend that ended before today, or `weeksEarlier` weeks before that one. */
function getPastWeekend(today: LocalDate, weeksEarlier = 0): DateRange {
  return lastDays(2, addDays(today, -weekdayIndex(today) - 1 - 7 * weeksEarlier));
}

/** "before 25 December" and "until 25 December" start on the first answerable date. */
function parseOpenRange([bound, day = '']: string[], today: LocalDate): Named | null {
  const date = parseDayRange([day], today)?.from;
  if (!date) return null;
  if (bound === 'after') return { from: addDays(date, 1), to: 'today' };
  return {
    from: lastDays(ANSWER_DAYS, today).from,
    to: bound === 'before' ? addDays(date, -1) : date,
  };
}

function parseDayAfter(day: string[], today: LocalDate): Named | null {
  const date = parseDayRange(day, today)?.from;
  return date ? lastDays(1, addDays(date, 1)) : null;
}

function parseHalfOfMonth([half, name = '']: string[], today: LocalDate): Named | null {
  const month = parseMonth([name], today);
  if (!month) return null;
  return half === '2nd'
    ? { ...month, from: addDays(month.from, 15) }
    : { ...month, to: addDays(month.from, 14) };
}

const WHOLE_RANGE = '(?: of (?:the|this) (?:last |past )?(?:month|period|30 days))?';

const RULES: [string, (groups: string[], today: LocalDate) => Named | null][] = [
  ['(?:today|todays)', () => recent(1)],
  ['(?:last|past) (24|48|72) (?:hours|hrs|h)', ([hours]) => recent(Number(hours) / 24)],
  ['yesterday', () => recent(1, 1)],
  ['(?:the )?last night(?! (?:i|that|with) )', () => ({ night: recent(1) })],
  ['night before last', () => ({ night: recent(1, 1) })],
  [
    String.raw`([1-9]\d?) nights? (?:ago|back)`,
    ([count]) => ({ night: recent(1, Number(count) - 1) }),
  ],
  ['day before yesterday', () => recent(1, 2)],
  ['week before last', () => recent(7, 14)],
  ['(?:this time|this day|same day) last week', () => recent(1, 7)],
  ['last week', () => ({ previous: 7 })],
  ['(?:previous|prior|preceding) fortnight', () => ({ previous: 14 })],
  ['last month', () => ({ previous: 30 })],
  [
    String.raw`(?:previous|prior|preceding) (\d{1,3}) ${SPAN}`,
    ([count, span]) => ({ previous: daysIn(span, count) }),
  ],
  [
    String.raw`the (\d{1,3}) ${SPAN} (?:before(?: that| them| it)?|prior(?: to that)?)$`,
    ([count, span]) => recent(daysIn(span, count), daysIn(span, count)),
  ],
  [`(?:first|1st) (?:half|15 days)${WHOLE_RANGE}`, () => recent(ANSWER_DAYS / 2, ANSWER_DAYS / 2)],
  [`(?:2nd|latter) half${WHOLE_RANGE}`, () => recent(ANSWER_DAYS / 2)],
  [
    String.raw`(?:the )?(first|last|final) (?:(\d{1,2}) )?${SPAN} (?:of|in) (${MONTH})`,
    parsePartOfMonth,
  ],
  [`(?:the )?week (?:of|starting|beginning|commencing) (${DATE})`, parseWeekFrom],
  [String.raw`(?:the )?(?:([1-9]\d?) )?${SPAN} ending (?:on )?(${DAY})`, parseSpanEnding],
  [
    '(?:month to date|mtd|this calendar month|since the (?:start|beginning) of (?:the|this) month|since the first(?: of the month|$))',
    (_, today) => ({ from: `${today.slice(0, 7)}-01`, to: 'today' }),
  ],
  [
    '(?:week to date|this calendar week|since the (?:start|beginning) of (?:the|this) week)',
    () => ({ from: 'monday', to: 'today' }),
  ],
  ['(?:all|the whole) (week|month)', ([span]) => recent(daysIn(span))],
  ['monthly', () => recent(ANSWER_DAYS)],
  [
    '(?:lately|recently|of late|these days|(?:in )?recent (?:days|nights)|since last week)',
    () => recent(7),
  ],
  [
    '(?:this years?|year to date|ytd|since (?:the )?(?:new year|(?:start|beginning) of (?:the|this) year))',
    (_, today) => ({ from: `${today.slice(0, 4)}-01-01`, to: 'today' }),
  ],
  ['(?:ever|all time)', () => recent(ANSWER_DAYS + 1)],
  [
    `(?:this past|this last|this|current|most recent|the last|last|past|trailing) ${SPAN}(?<!s)(?<!(?:last|recent) (?:day|night)(?= (?:i|that|with|without|off)\\b))`,
    ([span]) => recent(daysIn(span)),
  ],
  ['my (week|month|day)(?! (?:off|of|with))', ([span]) => recent(daysIn(span))],
  ['my night', () => ({ night: recent(1) })],
  [
    '(?:for|of|over|in|across) the (week|month)(?! (?:of|before|ending|starting|prior))',
    ([span]) => recent(daysIn(span)),
  ],
  [
    String.raw`(?:last|past|most recent|recent|latest|trailing|rolling|ultimate|in|over|for) (\d{1,3}|few|couple(?: of)?) ${SPAN}`,
    ([count, span]) => recent(daysIn(span, count)),
  ],
  [
    String.raw`(?:rolling )?(\d{1,3}) (d|day|night|week)(?: rolling| moving)?`,
    ([count, span]) => recent(daysIn(span, count)),
  ],
  [
    String.raw`(?:in|of|out of) the (?:last|past) (7|14|30)(?: days| nights|(?=$| (?:had|did|were|was|have) ))`,
    ([count]) => recent(Number(count)),
  ],
  [String.raw`(\d{1,3}|a) ${SPAN} (?:ago|back)`, spanAgo],
  [
    '(?:this|the) weekend',
    (_, today) => ({ from: 'saturday', to: weekdayIndex(today) === 5 ? 'today' : 'sunday' }),
  ],
  ['(?:this past|past|last) weekend', (_, today) => getPastWeekend(today)],
  ['(?:the )?weekend before last', (_, today) => getPastWeekend(today, 1)],
  ['((?:christmas|xmas|new years?) eve|nye)', parseNight],
  [`(${DAY})(?! nights)`, parseDayRange],
  [`(${DAY}) night`, parseNight],
  [`night of (${DAY})`, parseNight],
  [
    `since the (?:start|beginning) of (${MONTH})`,
    ([name], today) => parseDayRange([`1 ${name}`, 'today'], today),
  ],
  [`(before|after|until|up to|up until) (${FIXED_DAY})`, parseOpenRange],
  [`(?:day|morning|night) after (${FIXED_DAY})`, parseDayAfter],
  [`(first|1st|2nd) half of (${MONTH})`, parseHalfOfMonth],
  [
    `(${DAY}) (?:onwards?|(?:to|until|till) now)`,
    ([first = ''], today) => parseDayRange([first, 'today'], today),
  ],
  [`since (${DAY})`, ([first = ''], today) => parseDayRange([first, 'today'], today)],
  [`(${DAY}) ${UNTIL} (${DAY})`, parseEndpoints],
  [`between (${DAY}) and (${DAY})`, parseEndpoints],
  [
    `between (${DAY_OF_MONTH} and ${DATE}|${DATE} and ${DAY_OF_MONTH})`,
    ([text = ''], today) => parseCalendarDates(text.replace(' and ', ' to '), today),
  ],
  [
    `(${DAY_OF_MONTH} to ${DATE}|${DATE} to ${DAY_OF_MONTH})`,
    ([text = ''], today) => parseCalendarDates(text, today),
  ],
  [
    String.raw`(?:in|during|for|of|over|throughout|this|last) (?:the month of )?(${MONTH}(?: \d{4})?)(?! \d)`,
    parseMonth,
  ],
  [String.raw`in (20\d\d)`, ([year]) => ({ from: `${year}-01-01`, to: `${year}-12-31` })],
];

const PATTERNS = RULES.map(([source, read]) => ({
  pattern: new RegExp(`^${source}(?= |$)`),
  read,
}));

export const PERIOD_WORDS = RULES.flatMap(
  ([source]) => source.replace(/\\./g, ' ').match(/[a-z]{3,}/g) ?? [],
);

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
