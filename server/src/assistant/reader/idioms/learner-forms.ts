import type { Idiom } from './idiom';

const COMPARATIVE = 'more/less/fewer/higher/lower/longer/shorter/better/worse/greater';

export const LEARNER_FORMS: Idiom[] = [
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
