import type { Idiom } from './idiom';

export const STREAKS: Idiom[] = [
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
