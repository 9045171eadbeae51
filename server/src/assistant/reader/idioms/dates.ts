import { WEEKDAYS } from '../../period';
import { MONTH_WORDS } from '../day-names';
import type { Idiom } from './idiom';
import { WEEKDAY, EXTREME } from './word-classes';

const WEEKDAY_PLURAL = WEEKDAYS.map((weekday) => `${weekday}s`).join('/');
const MONTH = MONTH_WORDS.join('/');
const MORNING_METRIC = 'hrv/variability/rhr/resting/recovery/readiness/score/wake/woke/up';

export const DATES: Idiom[] = [
  // Otherwise "my month" or "this week" would match as a rolling period, and "to date" as filler.
  ...['week', 'month'].map((span) => ({
    words: `current? ${span} to date`,
    notAfter: 'last/past',
    as: `this calendar ${span}`,
  })),
  // A morning stands for its date only for the metrics that are read by morning.
  { after: `${MORNING_METRIC} ... ${WEEKDAY}/yesterday`, words: 'morning', as: '' },
  { after: `${MORNING_METRIC} ... the`, words: 'morning of', as: 'day of' },
  { words: 'this morning/mornings/am', as: 'today in the morning' },
  { words: 'tonight/tonights, this evening/evenings', as: 'today in the evening' },
  { after: `${WEEKDAY}/yesterday`, words: 'morning/evening', as: 'in the $&' },
  { words: 'last/past 24/48/72 hours/hrs/h', as: '$& ending now' },
  { after: 'how many', words: `weekdays/${WEEKDAY_PLURAL}`, as: 'days on $&' },
  ...['week', 'month'].map((span) => ({
    after: `this ${span}/${span}s ... to/than/with/vs/versus/against/and/or`,
    words: 'last',
    before: '$, comma/for/in/on',
    as: `last ${span}`,
  })),
  { words: 'week over/on/to week', as: 'this week vs last week' },
  { after: 'on a, every/each', words: WEEKDAY, notBefore: 'night', as: '$&s' },
  { words: 'every/each', before: WEEKDAY_PLURAL, as: '' },
  {
    after: 'average/typical/usual/mean/median',
    words: WEEKDAY,
    notBefore: 'night/to/through',
    as: '$&s',
  },
  { words: WEEKDAY, before: 'nights', notBefore: 'nights sleep/hrv', as: '$&s' },
  { after: WEEKDAY, words: 'nights', as: 'night' },
  { after: 'last/past 2/3/4', words: `weekends/${WEEKDAY_PLURAL}`, as: 'weeks on $&' },
  { words: 'during the week', notBefore: 'of/before/ending/starting', as: 'on weekdays' },
  { after: `${MONTH} the?`, words: 'first', notBefore: 'week/half', as: '1st' },
  { words: 'first', before: `of ${MONTH}`, as: '1st' },
  {
    after: '^ hows/whats ..., ^ how/what has/have ...',
    notAfter: `${EXTREME}/average/avg/median/mean/typical/longest/shortest/most/last/past/this/since ...`,
    words: 'been like/looking/doing/going/hovering? around/at?',
    before: '$',
    as: 'been lately',
  },
  // A possessive has lost its apostrophe, while "in the last weeks" is a plural that names no length.
  ...['night', 'week', 'weekend', 'month'].map((span) => ({
    after: 'last/this/past/previous',
    words: `${span}s`,
    notAfter: 'in/over/for/during the _',
    as: span,
  })),
];
