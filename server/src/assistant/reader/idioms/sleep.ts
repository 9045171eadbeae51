import type { Idiom } from './idiom';
import { WEEKDAY } from './word-classes';

export const SLEEP: Idiom[] = [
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
