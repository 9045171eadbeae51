import type { WorkoutType } from '@dawnline/core/records/workout';
import lowerCase from 'lodash/lowerCase.js';

/** The first match wins, so the narrower names come first. */
const SPORT_WORDS: [RegExp, WorkoutType][] = [
  [/motor|water ?ski|wheelchair|transition/, 'other'],
  [/multi ?sport|triathlon|duathlon|swimrun/, 'multisport'],
  [/treadmill|(indoor|virtual) run/, 'treadmill'],
  [/(indoor|virtual|stationary) (cycl|ride|bik)|spinning/, 'indoorRide'],
  [/\brun|\bjog/, 'run'],
  [/cycl|\bbik(e|ing)|\bride\b|\bbmx/, 'ride'],
  [/\bhik(e|ing)|trekking|mountaineering|snow ?shoe/, 'hike'],
  [/walk/, 'walk'],
  [/swim/, 'swim'],
  [/\brow/, 'row'],
  [/tennis|squash|badminton|padel|pickleball|rac(k|qu)et/, 'racket'],
  [/paddl|kayak|canoe/, 'paddle'],
  [/strength|weight|lift|kettlebell|\bgym\b/, 'strength'],
  [/hiit|high intensity|cross ?fit|circuit|bootcamp/, 'hiit'],
  [/elliptical|cross ?trainer/, 'elliptical'],
  [/cardio|aerobic|stair|danc|fitness|jump rope/, 'cardio'],
  [/yoga|pilates|stretch|mobility/, 'yoga'],
  [/\bski(ing)?\b|snowboard/, 'ski'],
  [/climb|boulder/, 'climb'],
  [/soccer|(foot|basket|volley|hand|base|soft|floor)ball|hockey|rugby|cricket|lacrosse/, 'team'],
];

/** For open lists of sport names, in any case: `TRAIL_RUNNING`, `VirtualRide`, `houseWork`. */
export function workoutTypeNamed(name: string | null | undefined): WorkoutType {
  const words = lowerCase(name ?? '');
  return SPORT_WORDS.find(([pattern]) => pattern.test(words))?.[1] ?? 'other';
}

export function workoutTypeByNumber(
  numbers: Partial<Record<WorkoutType, number[]>>,
): (number: number | null | undefined) => WorkoutType {
  const lists = Object.entries(numbers) as [WorkoutType, number[]][];
  return (number) => lists.find(([, list]) => list.includes(number ?? NaN))?.[0] ?? 'other';
}
