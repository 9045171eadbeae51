import type { Idiom } from './idiom';

const COMPARATIVE = 'more/less/fewer/higher/lower/longer/shorter/better/worse/greater';

export const LEARNER_FORMS: Idiom[] = [
  {
    precededBy: '^',
    words: 'from/since how many days i am/have/do/did? not/dont/didnt/havent',
    replacement: 'how many days since',
  },
  { precededBy: '^', words: 'from/since how many days', replacement: 'current streak' },
  { words: 'what was/is the hour', replacement: 'what time' },
  { words: 'for', followedBy: 'day/week $', replacement: 'per' },
  { precededBy: COMPARATIVE, words: 'then', replacement: 'than' },
  { precededBy: COMPARATIVE, words: 'that/of', followedBy: '#', replacement: 'than' },
  { precededBy: 'most, the/my more', words: 'high/low/long/short/hard/fast', replacement: '$&est' },
  {
    words: 'most/more',
    followedBy: 'highest/lowest/longest/shortest/hardest/fastest',
    replacement: '',
  },
  { words: 'most good/well', replacement: 'best' },
  { words: 'most bad', replacement: 'worst' },
  {
    precededBy: 'which/what day/night _ ...',
    words: 'more',
    notFollowedBy: '... than/or',
    notPrecededBy: 'or',
    replacement: 'most',
  },
  { words: 'how many time', followedBy: '... sleep/slept/bed/awake', replacement: 'how much time' },
];
