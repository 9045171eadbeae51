import type { Idiom } from './idiom';
import { EXTREME, NUTRIENT } from './word-classes';

const SPREAD = 'vary/varies/varied/variable/variation/variability/fluctuate/fluctuates/consistent';
const DAY_TO_DAY = 'day to/over/on day, night to night';

export const REDUNDANT_WORDS: Idiom[] = [
  { words: 'exactly', notFollowedBy: '#', replacement: '' },
  {
    precededBy: 'last/past',
    words: 'comma? like/um/uh/er comma?',
    followedBy: '#, few/couple',
    replacement: '',
  },
  {
    precededBy: 'which/the/my/longest/shortest/last',
    words: '1',
    followedBy: 'was/is/had, $',
    replacement: '',
  },
  { precededBy: 'rate/rhr/hr/pulse/variability', words: 'reading', replacement: '' },
  { precededBy: `${NUTRIENT}/calorie/carb`, words: 'content', replacement: '' },
  { words: 'overnight', followedBy: 'hrv/rhr/resting/respiratory/breathing', replacement: '' },
  {
    words: 'measurable/noticeable/real',
    followedBy: 'effect/impact/difference/link',
    replacement: '',
  },
  { precededBy: 'best/worst/longest/shortest night', words: 'of sleep', replacement: '' },
  {
    precededBy: 'after',
    words: 'a few/couple of?',
    followedBy: 'drinks/beers/coffees/glasses',
    replacement: '',
  },
  {
    precededBy: 'what time ...',
    words: 'start/started/begin',
    notFollowedBy: 'of',
    replacement: '',
  },
  {
    precededBy: `${EXTREME}/peak/top _ ..., how low/high _ ...`,
    words: 'hit/reach/reached/dipped/dropped/fallen/fell/sank/spiked/risen',
    notFollowedBy: '#, my/the/by/below/under/above/over, in a day, a day',
    replacement: '',
  },
  {
    precededBy: 'how low/high did _ ...',
    words: 'dip/drop/fall/sink/climb/spike/rise',
    replacement: '',
  },
  {
    precededBy: 'how long/many _? do/does/did my/the/a/an/each/it/they ...',
    words: 'last',
    followedBy: '$, comma/on/in/for/over/this/last/yesterday/today/usually/typically',
    replacement: '',
  },
  { precededBy: 'workout/session ...', words: 'and what type/kind/sport was it', replacement: '' },
  { precededBy: `${EXTREME}/biggest/largest/greatest`, words: DAY_TO_DAY, replacement: '' },
  { precededBy: `${SPREAD} ...`, words: DAY_TO_DAY, replacement: '' },
  { words: DAY_TO_DAY, followedBy: `... ${SPREAD}`, replacement: '' },
  { words: '1/single day', followedBy: 'drop/jump/rise/change/increase/decrease', replacement: '' },
];
