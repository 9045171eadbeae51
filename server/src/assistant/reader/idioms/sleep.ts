import type { Idiom } from './idiom';
import { WEEKDAY } from './word-classes';

export const SLEEP: Idiom[] = [
  { precededBy: 'how much of my sleep/night', words: 'is', replacement: 'is usually' },
  { words: 'which/what/each/per/by sleep? stage/phase', replacement: 'stages' },
  { precededBy: 'what time did/do i, when did/do i', words: 'crash', replacement: 'go to bed' },
  {
    precededBy:
      'go/went/get/got to the? bed/sleep on/last?, fall asleep on/last?, stay/stayed up on/last?, bedtime on/last?',
    words: `${WEEKDAY}/yesterday`,
    followedBy: '$',
    replacement: '$& night',
  },
  {
    precededBy: 'i/was/been',
    words: 'up/awake',
    followedBy: 'before/by #',
    replacement: 'woke up',
  },
  {
    precededBy: 'i/was/been',
    words: 'up/awake',
    followedBy: 'past/after midnight',
    replacement: 'stayed up',
  },
  {
    words: 'sleep/slept in?',
    followedBy: 'past #',
    notFollowedBy: 'past # d/day/days/nights/weeks/months/hours',
    replacement: 'woke up',
  },
  {
    precededBy: 'how was/is the?, hows',
    words: 'my sleep quality, quality of my sleep',
    replacement: 'my sleep',
  },
];
