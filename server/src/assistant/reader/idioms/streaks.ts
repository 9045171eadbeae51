import type { Idiom } from './idiom';

export const STREAKS: Idiom[] = [
  {
    precededBy: 'longest',
    words: 'consecutive/unbroken? run/stretch/sequence/string/spell/period',
    followedBy: 'of consecutive/rest? days/nights, without, with no',
    replacement: 'streak',
  },
  {
    precededBy: 'longest',
    words: 'time? i/ive have? gone/went/been',
    followedBy: 'without',
    replacement: 'streak',
  },
  { precededBy: 'longest', words: 'gap/break between/from', replacement: 'streak without' },
  {
    words: 'how long have i gone/been',
    followedBy: 'without, _ free',
    replacement: 'current streak',
  },
  { precededBy: 'miss/missed/skip/skipped any/a? day/days of', words: '_', replacement: '$& days' },
  { precededBy: 'miss/missed/skip/skipped', words: 'any/a? day/days of', replacement: '' },
];
