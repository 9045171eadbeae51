import type { Meanings } from './tokens';

type WordClass = Exclude<keyof Meanings, 'habit' | 'number' | 'period'>;

/**
 * Phrases by meaning, separated by commas. `a/b` is either word, and `a?` may be left out. The
 * longest phrase at each place wins.
 */
export const VOCABULARY: { [T in WordClass]: Partial<Record<Meanings[T], string>> } = {
  metric: {
    hrv: 'hrv score/reading?, heart rate variability, heartrate variability, rmssd, sdnn',
    rhr: 'rhr, resting/rest heart rate/rates, resting hr/pulse/heartrate/bpm, heart rate at rest',
    recovery: 'recovery/readiness score/scores?, score, scores',
    sleep: 'sleep, slept, sleeping, asleep, shut eye, shuteye, total sleep time',
    deep: 'deep, slow wave, sws',
    rem: 'rem, rapid eye movement',
    light: 'light, core sleep',
    awake: 'awake, wakefulness, waso, awake in bed',
    efficiency: 'efficiency, efficient',
    bedtime:
      'bedtime, bedtimes, bed time, go/went/going/get/got/gone to bed/sleep, fall/fell/falling asleep',
    wakeTime: 'wake/waking/wakeup up? time/times, wake/woke/waking/get/got up, wake, woke',
    load: 'training? load, strain, training volume',
    acuteLoad: 'acute training? load',
    chronicLoad: 'chronic training? load',
    protein: 'protein, proteins',
    carbs: 'carb, carbs, carbohydrate, carbohydrates',
    fat: 'fat, fats',
    activeEnergy: 'active energy/calories',
  },
  aspect: {
    time: 'time, duration, durations, length, long',
    distance: 'distance, distances, far, mileage',
    pulse: 'heart rate/rates, heartrate, hr, pulse',
    meanPulse: 'average/avg/mean heart rate/rates, average/avg/mean hr/heartrate/pulse',
    peakPulse: 'max/maximum/peak/highest heart rate, max/maximum/peak/highest hr/heartrate/pulse',
    burn: 'burn, burned, burnt, burning, expenditure, expended',
    eat: 'eat, ate, eaten, eating, intake, consume, consumed, consuming, consumption, food',
  },
  unit: {
    hours: 'hours, hour, hrs, h',
    min: 'minutes, minute, mins',
    km: 'km, kms, k, kilometers, kilometres, kilometer, kilometre',
    miles: 'miles, mile, mi',
    metres: 'meters, metres',
    '%': '%, percent, per cent, percentage, percentages, pct, share, proportion',
    kcal: 'calories, calorie, caloric, kcal, kcals, cals, cal',
    bpm: 'bpm, beats per minute',
    ms: 'ms, milliseconds',
    g: 'g, grams, gram',
  },
  activity: {
    any: `workout, workouts, work/worked/working out, exercise, exercises, exercised, exercising,
      train, trained, training, session, sessions, physical? activity/activities`,
    run: 'run, runs, ran, running, jog, jogs, jogged, jogging',
    treadmill: 'treadmill',
    walk: 'walk, walks, walked, walking',
    hike: 'hike, hikes, hiked, hiking',
    ride: 'outdoor? ride/rides/rode/ridden/riding/bike/bikes/biked/biking/cycle/cycled/cycling/bicycle',
    indoorRide: 'indoor/stationary/exercise ride/rides/bike/cycling, spin class/classes?, spinning',
    swim: 'swim, swims, swam, swum, swimming',
    row: 'rowed, rowing machine?, rower, i row',
    paddle: 'paddle, paddled, paddling, kayak, kayaking',
    strength: `strength, weights, weightlifting, weight/resistance lifting/training, lift, lifted,
      lifting`,
    hiit: 'hiit, interval, intervals',
    cardio: 'cardio, aerobic, aerobics',
    elliptical: 'elliptical machine/trainer?, cross trainer',
    yoga: 'yoga',
    ski: 'ski, skied, skiing',
    climb: 'rock? climbing, bouldering',
    racket: 'racket/racquet sport/sports, tennis, squash, badminton, padel',
    team: 'team? sport/sports, football, soccer, basketball',
    multisport: 'multisport, triathlon, triathlons',
  },
  stat: {
    mean: 'average, averages, averaged, averaging, avg, mean, typical, typically, usually, normally',
    daily: 'daily, nightly, per/each/every day/night, a night',
    median: 'median',
    min: 'min, minimum, lowest, least, fewest, smallest, earliest',
    max: 'max, maximum, highest, most, peak, peaked, greatest, largest, biggest, top',
    sum: 'total, totals, sum, altogether, combined, cumulative, in all',
    sd: 'standard/std deviation/dev, std, stdev, stddev, sd, consistent, consistency',
    best: 'personal? best',
    worst: 'worst, poorest',
    longest: 'longest',
    shortest: 'shortest',
    hardest: 'hardest, toughest',
  },
  order: {
    first: 'first',
    last: 'last, latest, newest, most recent/recently, current, currently, right? now',
  },
  op: {
    '>': '>, more/greater/higher/longer/further/farther than, above, exceed/exceeds/exceeded/exceeding',
    '>=': '>=, at least, no less/fewer than, more/greater/higher/longer than or equal to',
    '<': '<, less/fewer/lower/shorter than, below, under',
    '<=': '<=, at most, no more/longer than, less/lower/shorter than or equal to',
    '=': '=, exactly, equal to, equals',
  },
  opAfter: {
    '>=': '+, or more/greater/higher/longer/above/over',
    '<=': 'or less/fewer/lower/shorter/below/under',
  },
  days: {
    weekdays: 'weekdays, weekday, week days',
    weekends: 'weekends',
    workoutDays: 'workout/training/exercise days',
    restDays: 'rest day/days, days off, off days',
    monday: 'mondays',
    tuesday: 'tuesdays',
    wednesday: 'wednesdays',
    thursday: 'thursdays',
    friday: 'fridays',
    saturday: 'saturdays',
    sunday: 'sundays',
  },
  ask: {
    amount: 'how much, amount of',
    count: 'how many, number/count of, count',
    days: 'how many days/nights, number/count of days/nights',
    times: 'how many times, number of times, how often',
    when: 'what/which day/days/date/dates, date of',
    list: `list, what/which workouts/activities/exercises/sports, type/types/kind/kinds of,
      different/distinct/unique/specific types/kinds/activities/workouts`,
    how: 'how, hows, how well/good',
    why: 'why, how come, explain, what/whats is? behind/drove/driving/caused/causing, reason for',
    overview: `summary, summarize, summarise, overview, recap, how am/was i doing?, how did i do,
      how have i been doing?, should/can i train/run/ride/lift/exercise/workout/rest/push/go hard/easy?,
      should/can i work out hard?, should i take it easy, should i take a rest day, or rest,
      do i need a rest day, how? am i well? ready/recovered/rested, am i ready to train/run/race hard?,
      how well? recovered/ready/rested am i, what should i do, how hard should/can i train/go/push,
      good day to train/run/push hard?, good day for a hard/harder session/workout/run`,
  },
  cue: {
    change: `change, changed, changes, changing, trend, trends, trended, trending, over time, improve,
      improved, improving, progress, progressing, increase, increased, increasing, decrease,
      decreased, decreasing, declined, declining, rising, risen, falling, fallen, drop, dropped,
      dropping, go/going/gone/went/trending up/down, up or down, or down,
      get/getting/got/gotten better/worse, or worse/decreasing/declining/falling`,
    versus: `vs, versus, against, compare, compares, compared, comparison, differ, difference,
      different, than, more, less, higher, lower, better, worse, longer, shorter, up, down,
      or less/lower/shorter, between`,
    usual: 'baseline, usual, normal, norm, target, targets, goal, goals, on track',
    judged: `too? high/low, too much/little, good, bad, poor, ok, okay, fine, enough, red, amber,
      green, hit, hitting, meet, meeting, met, reach, reached, reaching, well`,
    link: `affect, affects, affected, affecting, effect, effects, impact, impacts, impacted,
      impacting, influence, influences, correlate, correlates, correlated, correlation, relate,
      related, relates, relation, relationship, link, linked, connection, connected, associated,
      hurt, hurts, hurting, help, helps, helping, ruin, ruins, mess/messes/messing with, do/does to,
      raise, raises, lowers, reduce, reduces, boost, boosts, pattern, patterns, after`,
    habits: 'habit, habits',
    habitual: 'do/am i',
    night: 'night, nights',
    day: 'day, days',
  },
  before: {
    same: 'month? before that?, previous/prior period/month',
    day: 'day/night before that?, previous/prior day/night',
    week: 'week before that?, previous/prior week',
  },
  joint: {
    and: 'and, but',
    pause: 'what, whats, which',
    where: 'where, when, whenever, while, that, with, if, lasting, lasted',
    onDays: 'on/for/during the/those? days/nights when/where/that/with?',
    about: 'what/how about, same for',
  },
  untracked: {
    metric: `step, steps, floors, stairs, elevation gain/gained?, altitude, ascent, speed, pace, fast,
      fastest, slowest, cadence, power, watts, vo 2 max?, stress management? score/level/levels?,
      active? zone/zones, fat burn/burning zone/active, fatburn, active minutes, weight, weigh, bmi,
      body fat/battery, body? temperature, spo 2, oxygen saturation?, breathing/respiratory rate,
      sleep score/scores/latency, fiber, fibre, sodium`,
  },
};

/** Words that never change what is asked. Negations and the like are left out on purpose. */
export const FILLER = `a, an, the, my, me, i, im, ive, id, mine, you, u, it, its, is, are, was, were, be, been,
  am, do, does, did, done, doing, have, has, had, having, get, got, gotten, getting, go, going, gone, went,
  of, in, on, at, for, to, from, by, as, during, within, across, throughout, over, there, this, those,
  please, pls, plz, thanks, thank you, hey, hi, hello, yo, so, just, really, actually, roughly, about,
  approximately, like, look, looks, looking, can, could, would, tell, show, give, see, know, want,
  check, find, calculate, compute, provide, determine, wondering, curious, quick question, again, any,
  all, overall, so far, spend, spent, spending, take, took, taken, log, logged, record, recorded,
  track, tracked, tick, ticked, measured, value, values, level, levels, readings, data, stats,
  numbers, stage, phase, cover, covered, travel, traveled, travelled, complete, completed, perform,
  performed, performing, use, used, using, engage, engaged, engaging, participate, participated,
  participating, practice, practiced, practicing, play, played, playing, achieve, achieved,
  experience, experienced, accumulated, involving, classified, categorized, considered, manage, managed,
  overnight, period, much, cups, glasses, lol`;

/** Other words for habits that many people keep. The first names the habit when the user has none. */
export const HABIT_SYNONYMS = [
  'alcohol, drink, drinks, drinking, drank, booze, beer, beers, wine',
  'caffeine, coffee, coffees, espresso, drink/drinking/drank coffee',
  'meditation, meditate, meditated, meditating',
  'screens, screen time?, late screens/screen',
  'stretching, stretch, stretched',
  'sauna, saunas',
];

/** Every wording that a list of phrases stands for. */
export function expand(phrases: string): string[] {
  return phrases.split(/,\s+/).flatMap((phrase) =>
    phrase.split(/\s+/).reduce(
      (starts, slot) => {
        const choices = slot.replace(/\?$/, '/').split('/');
        return starts.flatMap((start) => choices.map((word) => `${start} ${word}`.trim()));
      },
      [''],
    ),
  );
}
