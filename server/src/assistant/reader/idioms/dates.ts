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
    notPrecededBy: 'last/past',
    replacement: `this calendar ${span}`,
  })),
  // "Morning" means the whole date only after a MORNING_METRIC.
  { precededBy: `${MORNING_METRIC} ... ${WEEKDAY}/yesterday`, words: 'morning', replacement: '' },
  { precededBy: `${MORNING_METRIC} ... the`, words: 'morning of', replacement: 'day of' },
  { words: 'this morning/mornings/am', replacement: 'today in the morning' },
  { words: 'tonight/tonights, this evening/evenings', replacement: 'today in the evening' },
  { precededBy: `${WEEKDAY}/yesterday`, words: 'morning/evening', replacement: 'in the $&' },
  { words: 'last/past 24/48/72 hours/hrs/h', replacement: '$& ending now' },
  { precededBy: 'how many', words: `weekdays/${WEEKDAY_PLURAL}`, replacement: 'days on $&' },
  ...['week', 'month'].map((span) => ({
    precededBy: `this ${span}/${span}s ... to/than/with/vs/versus/against/and/or`,
    words: 'last',
    followedBy: '$, comma/for/in/on',
    replacement: `last ${span}`,
  })),
  { words: 'week over/on/to week', replacement: 'this week vs last week' },
  { precededBy: 'on a, every/each', words: WEEKDAY, notFollowedBy: 'night', replacement: '$&s' },
  { words: 'every/each', followedBy: WEEKDAY_PLURAL, replacement: '' },
  {
    precededBy: 'average/typical/usual/mean/median',
    words: WEEKDAY,
    notFollowedBy: 'night/to/through',
    replacement: '$&s',
  },
  { words: WEEKDAY, followedBy: 'nights', notFollowedBy: 'nights sleep/hrv', replacement: '$&s' },
  { precededBy: WEEKDAY, words: 'nights', replacement: 'night' },
  {
    precededBy: 'last/past 2/3/4',
    words: `weekends/${WEEKDAY_PLURAL}`,
    replacement: 'weeks on $&',
  },
  {
    words: 'during the week',
    notFollowedBy: 'of/before/ending/starting',
    replacement: 'on weekdays',
  },
  { precededBy: `${MONTH} the?`, words: 'first', notFollowedBy: 'week/half', replacement: '1st' },
  { words: 'first', followedBy: `of ${MONTH}`, replacement: '1st' },
  {
    precededBy: '^ hows/whats ..., ^ how/what has/have ...',
    notPrecededBy: `${EXTREME}/average/avg/median/mean/typical/longest/shortest/most/last/past/this/since ...`,
    words: 'been like/looking/doing/going/hovering? around/at?',
    followedBy: '$',
    replacement: 'been lately',
  },
  // A possessive has lost its apostrophe, while "in the last weeks" is a plural that names no length.
  ...['night', 'week', 'weekend', 'month'].map((span) => ({
    precededBy: 'last/this/past/previous',
    words: `${span}s`,
    notPrecededBy: 'in/over/for/during the _',
    replacement: span,
  })),
];
