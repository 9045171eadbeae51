import { expandPhrases } from './expand';
import { FILLER } from './filler';
import type { Token } from './tokens';
import { VOCABULARY } from './vocabulary';

export type Phrases = Map<string, Token[]>;

/** Wordings that stand for a sequence of vocabulary phrases. */
const PARAPHRASES = {
  ',': ['what'],
  'how long': ['how much', 'time'],
  'how far': ['how much', 'distance'],
  'how far below/above/under/over/off/from/away/behind/short, how close': ['how much', 'above'],
  'how fast/quick/quickly': ['how much', 'pace'],
  'how late/early': ['date of', 'time'],
  'furthest, farthest': ['max', 'distance'],
  'run/running volume': ['run', 'distance'],
  'further, farther': ['distance', 'more'],
  'faster, slower, quicker': ['pace', 'more'],
  'overtraining, overtrained, overreaching, overdoing it, undertraining, training too much/hard/little':
    ['load', 'too high'],
  'than on? average, to/with/vs/against/than/versus my average, vs/versus average': ['usual'],
  'per/each workout/session': ['average', 'workout'],
  'per run': ['average', 'run'],
  'per ride': ['average', 'ride'],
  'per swim': ['average', 'swim'],
  'per walk': ['average', 'walk'],
  'per meal': ['average', 'meal'],
  'a day': ['daily'],
  'every day/night, everyday': ['daily', 'day'],
  'latest bedtime/bedtimes, latest i/ive have? went/got/gone/been to bed/sleep, latest i fell asleep, latest i/ive stayed up, latest nights, go/went/get to bed/sleep the? latest, stay/stayed up the? latest':
    ['max', 'bedtime'],
  'latest wake/wakeup up? time/times?, latest i/ive woke/woken/got up, wake/woke/get/got up the? latest':
    ['max', 'wake time'],
  'what did/have i eat/eaten': ['what', 'food', 'breakdown'],
  'what/which time/hour': ['what', 'date of', 'time'],
  'what time did/do i sleep': ['bedtime'],
  'last time, most recent time': ['last'],
  'stages, phases, sleep architecture/composition': ['sleep', 'breakdown'],
  'macros, macro, macronutrients, macronutrient, nutrition, nutrients, diet': ['food', 'breakdown'],
  'how many min': ['how many', 'minutes'],
  'average/avg/mean heart rate variability': ['mean', 'hrv'],
  'max/maximum/peak/highest heart rate variability': ['max', 'hrv'],
  'what/which day/days/date/dates': ['date of', 'day'],
  'what/which night/nights/morning/mornings': ['date of', 'night'],
  'best week': ['best', 'by week'],
  'worst week': ['worst', 'by week'],
  'biggest/highest/peak training? week': ['max', 'by week'],
  'most common/frequent/frequently/often, favourite, favorite': ['by sport', 'max'],
  'most workouts/sessions': ['max', 'how many times', 'workout'],
  'what/which workouts/activities/exercises had/were': ['list', 'workout'],
  'what/which workouts/activities/exercises burn/burned/burnt': ['list', 'workout', 'burn'],
  'most runs': ['max', 'how many times', 'run'],
  'overeat, overate, overeating, undereat, undereating': ['eat', 'too much'],
  'hours and minutes': ['hours'],
  'what kind of sleep/night': ['how', 'sleep'],
  'been sleeping': ['do i', 'sleep'],
  'been eating': ['do i', 'eat'],
  'how active': ['how much', 'workout'],
  '%/percent/percentage/pct/share/proportion/fraction of my/the? total sleep time?': ['%'],
  'whats the deal/story with, whats up with, whats going on with': ['how'],
  'what/which type/kind of exercise/workout/training/activity/sport': ['by sport'],
  'what/which day/days do i usually/normally/typically?': ['by weekday', 'do i'],
  'most active': ['max', 'workout', 'time'],
  'how hard/intense was/were': ['how much', 'load'],
  'energy intake': ['calories', 'intake'],
  'percent/percentage/%/relative change/difference/increase/decrease': [
    'by what percent',
    'change',
  ],
  'calories out': ['calories', 'burned'],
  'with and/or/vs/versus without': ['vs', 'without'],
  'whats/what happens/happened to/with': ['change'],
};

const BASE_PHRASES: Phrases = new Map([
  ...expandPhrases(FILLER).map((phrase): [string, Token[]] => [phrase, []]),
  ...Object.entries(VOCABULARY).flatMap(([type, meanings]) =>
    Object.entries(meanings).flatMap(([value, phrases]) =>
      expandPhrases(phrases).map((phrase): [string, Token[]] => [
        phrase,
        [{ type, value } as Token],
      ]),
    ),
  ),
]);

function getBaseTokens(phrase: string): Token[] {
  const tokens = BASE_PHRASES.get(phrase);
  if (!tokens) throw new Error(`PARAPHRASES refers to "${phrase}", which is not in the vocabulary`);
  return tokens;
}

/** The tokens of every known phrase. A filler phrase has none. */
export const PHRASES: Phrases = new Map([
  ...BASE_PHRASES,
  ...Object.entries(PARAPHRASES).flatMap(([wordings, parts]) =>
    expandPhrases(wordings).map((phrase): [string, Token[]] => [
      phrase,
      parts.flatMap(getBaseTokens),
    ]),
  ),
]);
