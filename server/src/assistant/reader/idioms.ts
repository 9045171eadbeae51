import { WEEKDAYS } from '../period';
import { MONTH_WORDS } from './day-names';

/**
 * `words` are replaced by `as` when the given neighbours are present. In `as`, `$&` is the match.
 * Patterns use the vocabulary's notation, plus `^` and `$` (the question's ends), `#` (a number),
 * `_` (any word), `...` (any run of words) and `comma`.
 */
export interface Idiom {
  after?: string;
  words: string;
  before?: string;
  notAfter?: string;
  notBefore?: string;
  as: string;
}

const WEEKDAY = WEEKDAYS.join('/');
const WEEKDAY_PLURAL = WEEKDAYS.map((weekday) => `${weekday}s`).join('/');
const MONTH = MONTH_WORDS.join('/');
const COMPARATIVE = 'more/less/fewer/higher/lower/longer/shorter/better/worse/greater';
const EXTREME = 'highest/lowest/best/worst/max/maximum/min/minimum';
const SPREAD = 'vary/varies/varied/variable/variation/variability/fluctuate/fluctuates/consistent';
const DAY_TO_DAY = 'day to/over/on day, night to night';
const WORKOUTS = 'workouts/sessions/runs/rides/swims/walks/hikes';
const NUTRIENT = 'calories/cals/kcal/protein/carbs/fat';
const DRINK = 'drink/drinking/drank/drunk';
const SOFT_DRINK = 'coffee/coffees/caffeine/espresso/espressos/water/tea/teas';
const MORNING_METRIC = 'hrv/variability/rhr/resting/recovery/readiness/score/wake/woke/up';
const INTERJECTION = 'ok/okay/alright/right/well/cool/nice/wait/now/so/hey/hi/um/thanks/comma';

/** Interjections and requests made of words that are data words anywhere else. */
const OPENINGS: Idiom[] = [
  { after: '^', words: 'quick 1, great thanks', as: '' },
  {
    after: '^',
    words: 'morning/great, good day',
    before: 'comma/i/how/hows/what/whats/can/could/did/just/quick',
    as: '',
  },
  {
    after: '^',
    words: `${INTERJECTION} ${INTERJECTION}? ${INTERJECTION}? ${INTERJECTION}?`,
    notBefore: 'to/for',
    as: '',
  },
  { after: 'you/please, trying to', words: 'work out', as: 'calculate' },
  {
    after: '^, you/please',
    words: 'report',
    before: 'the/my/total/mean/average/median',
    as: 'show',
  },
  { words: 'rank', before: 'my/the top/bottom, my/the #', as: 'show' },
  { after: '^', words: 'i need', as: 'show' },
  { after: '^', words: 'times', as: 'how many times' },
];

const REDUNDANT_WORDS: Idiom[] = [
  { words: 'exactly', notBefore: '#', as: '' },
  { after: 'last/past', words: 'comma? like/um/uh/er comma?', before: '#, few/couple', as: '' },
  { after: 'which/the/my/longest/shortest/last', words: '1', before: 'was/is/had, $', as: '' },
  { after: 'rate/rhr/hr/pulse/variability', words: 'reading', as: '' },
  { after: `${NUTRIENT}/calorie/carb`, words: 'content', as: '' },
  { words: 'overnight', before: 'hrv/rhr/resting/respiratory/breathing', as: '' },
  { words: 'measurable/noticeable/real', before: 'effect/impact/difference/link', as: '' },
  { after: 'best/worst/longest/shortest night', words: 'of sleep', as: '' },
  { after: 'after', words: 'a few/couple of?', before: 'drinks/beers/coffees/glasses', as: '' },
  { after: 'what time ...', words: 'start/started/begin', notBefore: 'of', as: '' },
  {
    after: `${EXTREME}/peak/top _ ..., how low/high _ ...`,
    words: 'hit/reach/reached/dipped/dropped/fallen/fell/sank/spiked/risen',
    notBefore: '#, my/the/by/below/under/above/over, in a day, a day',
    as: '',
  },
  { after: 'how low/high did _ ...', words: 'dip/drop/fall/sink/climb/spike/rise', as: '' },
  {
    after: 'how long/many _? do/does/did my/the/a/an/each/it/they ...',
    words: 'last',
    before: '$, comma/on/in/for/over/this/last/yesterday/today/usually/typically',
    as: '',
  },
  { after: 'workout/session ...', words: 'and what type/kind/sport was it', as: '' },
  { after: `${EXTREME}/biggest/largest/greatest`, words: DAY_TO_DAY, as: '' },
  { after: `${SPREAD} ...`, words: DAY_TO_DAY, as: '' },
  { words: DAY_TO_DAY, before: `... ${SPREAD}`, as: '' },
  { words: '1/single day', before: 'drop/jump/rise/change/increase/decrease', as: '' },
];

const LEARNER_FORMS: Idiom[] = [
  {
    after: '^',
    words: 'from/since how many days i am/have/do/did? not/dont/didnt/havent',
    as: 'how many days since',
  },
  { after: '^', words: 'from/since how many days', as: 'current streak' },
  { words: 'what was/is the hour', as: 'what time' },
  { words: 'for', before: 'day/week $', as: 'per' },
  { after: COMPARATIVE, words: 'then', as: 'than' },
  { after: COMPARATIVE, words: 'that/of', before: '#', as: 'than' },
  { after: 'most, the/my more', words: 'high/low/long/short/hard/fast', as: '$&est' },
  { words: 'most/more', before: 'highest/lowest/longest/shortest/hardest/fastest', as: '' },
  { words: 'most good/well', as: 'best' },
  { words: 'most bad', as: 'worst' },
  {
    after: 'which/what day/night _ ...',
    words: 'more',
    notBefore: '... than/or',
    notAfter: 'or',
    as: 'most',
  },
  { words: 'how many time', before: '... sleep/slept/bed/awake', as: 'how much time' },
];

const HABITS_AND_FOOD: Idiom[] = [
  // "Drink" means alcohol only when no other beverage is its object.
  {
    words: DRINK,
    before: `_? _? _? _? _? ${SOFT_DRINK}`,
    notBefore: '_? and/or/on/when/after/vs/comma',
    as: 'have',
  },
  {
    after: `${SOFT_DRINK} did/do/have/am? i/ive been/usually/typically?`,
    words: DRINK,
    as: 'have',
  },
  { after: 'meditation/sauna/stretching', words: 'session/sessions', as: 'days' },
  { words: 'stay/stayed/been/kept/keep off, avoid/avoided, abstain/abstained from', as: 'without' },
  { after: 'with/had/have', words: '0', before: '_', as: 'no' },
  {
    after: 'over/under my',
    words: NUTRIENT,
    notBefore: 'target/goal/budget/limit/intake',
    as: '$& target',
  },
  { after: NUTRIENT, words: 'over/under/short', before: 'was/am/did i', as: 'over target' },
  { words: 'calories in', before: 'vs/versus/and/against', as: 'calories eaten' },
  {
    words: 'which/what meal',
    before: 'has/is/gives/provides/contributes, do i',
    notBefore: '... today/yesterday',
    as: 'which meal type',
  },
];

const TRAINING: Idiom[] = [
  // "Longer" describes each workout, so the comparison is of averages and not of totals.
  {
    after: `are/were my _? ${WORKOUTS} any/usually?, is my workout/run/ride/swim/walk`,
    words: 'longer/shorter',
    notBefore: 'than #',
    as: 'on average $&',
  },
  {
    after: `my ${WORKOUTS} been? getting/gotten/got`,
    words: 'longer/shorter',
    as: '$& on average',
  },
  {
    words: 'work/worked out twice, train/trained/exercise/exercised twice',
    before: 'in? a day',
    as: 'at least 2 workouts',
  },
  { after: 'at least 2 workouts', words: 'in? a day', as: '' },
  {
    after: 'days ...',
    words: 'work/worked out twice, train/trained/exercise/exercised twice',
    as: 'at least 2 workouts',
  },
  { words: 'what did i do', notBefore: 'for/wrong', as: 'what workouts did i do' },
  { words: 'double workout/session? days', as: 'days with at least 2 workouts' },
  { words: 'total', before: WORKOUTS, as: 'how many' },
  { words: 'more/less often/frequently', notBefore: '... than/or', as: 'how often more' },
  { words: 'more/less often/frequently/times', as: 'how often' },
  { words: 'more/fewer', notAfter: 'how many', before: `${WORKOUTS} ... than/or`, as: 'how often' },
  { after: 'weekly _', words: 'totals', as: 'by week' },
  { words: 'weekly', before: '_ by week', as: '' },
  {
    after: 'load/training/ramping/rising/increasing up?',
    words: 'too fast/quickly',
    as: 'too much',
  },
  { after: 'hows my, how is my', words: 'training', before: 'going/looking? $', as: 'load' },
];

const STREAKS: Idiom[] = [
  {
    after: 'longest',
    words: 'consecutive/unbroken? run/stretch/sequence/string/spell/period',
    before: 'of consecutive/rest? days/nights, without, with no',
    as: 'streak',
  },
  { after: 'longest', words: 'time? i/ive have? gone/went/been', before: 'without', as: 'streak' },
  { after: 'longest', words: 'gap/break between/from', as: 'streak without' },
  { words: 'how long have i gone/been', before: 'without, _ free', as: 'current streak' },
  { after: 'miss/missed/skip/skipped any/a? day/days of', words: '_', as: '$& days' },
  { after: 'miss/missed/skip/skipped', words: 'any/a? day/days of', as: '' },
];

const STATISTICS: Idiom[] = [
  {
    words: 'how many, number of',
    before: '_? _? _? readings/entries/measurements/records/values, _? _? _? data points',
    notBefore: 'days/nights',
    as: 'how many days of data',
  },
  {
    words: 'beat/crack/cracked/break/broke/clear/cleared/pass/passed',
    before: '#, my average/baseline/target/goal',
    as: 'exceed',
  },
  {
    words:
      'difference/gap/spread/range between my/the? longest/shortest and my/the? longest/shortest night/nights',
    as: 'range of sleep',
  },
  {
    words: `difference/gap/spread/range between my/the? ${EXTREME} and my/the? ${EXTREME}`,
    as: 'range of',
  },
  { words: 'max/maximum minus min/minimum', as: 'range' },
  { after: '# _?', words: 'plus', as: '+' },
  // "Best sleep week" becomes "which week best sleep".
  {
    words: `${EXTREME}/biggest`,
    before: '_ week',
    notBefore: 'this/last/past/the/a/per/by/each/training',
    as: 'which week $&',
  },
  { after: `which week ${EXTREME}/biggest _`, words: 'week', as: '' },
  {
    after: 'do/am i ..., average/avg/usually/typically/normally ...',
    words: 'each',
    before: 'day/night',
    as: 'per',
  },
  { words: 'each', before: 'day/night ... on average', as: 'per' },
  { words: 'per', before: '_ training? session/workout', as: 'average' },
];

const DATES: Idiom[] = [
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

const SLEEP: Idiom[] = [
  { after: 'how much of my sleep/night', words: 'is', as: 'is usually' },
  { words: 'which/what/each/per/by sleep? stage/phase', as: 'stages' },
  { after: 'what time did/do i, when did/do i', words: 'crash', as: 'go to bed' },
  {
    after:
      'go/went/get/got to the? bed/sleep on/last?, fall asleep on/last?, stay/stayed up on/last?, bedtime on/last?',
    words: `${WEEKDAY}/yesterday`,
    before: '$',
    as: '$& night',
  },
  { after: 'i/was/been', words: 'up/awake', before: 'before/by #', as: 'woke up' },
  { after: 'i/was/been', words: 'up/awake', before: 'past/after midnight', as: 'stayed up' },
  {
    words: 'sleep/slept in?',
    before: 'past #',
    notBefore: 'past # d/day/days/nights/weeks/months/hours',
    as: 'woke up',
  },
  {
    after: 'how was/is the?, hows',
    words: 'my sleep quality, quality of my sleep',
    as: 'my sleep',
  },
];

/** Applied in this order. */
export const IDIOMS = [
  OPENINGS,
  REDUNDANT_WORDS,
  LEARNER_FORMS,
  HABITS_AND_FOOD,
  TRAINING,
  STREAKS,
  STATISTICS,
  DATES,
  SLEEP,
].flat();
