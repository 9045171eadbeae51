import type { Idiom } from './idiom';
import { EXTREME, NUTRIENT } from './word-classes';

const SPREAD = 'vary/varies/varied/variable/variation/variability/fluctuate/fluctuates/consistent';
const DAY_TO_DAY = 'day to/over/on day, night to night';

export const REDUNDANT_WORDS: Idiom[] = [
  { words: 'exactly', notBefore: '#', as: '' },
  { after: 'last/past', words: 'comma? like/um/uh/er comma?', before: '#, few/couple', as: '' },
  { after: 'which/the/my/longest/shortest/last', words: '1', before: 'was/is/had, $', as: '' },
  { after: 'rate/rhr/hr/pulse/variability', words: 'reading', as: '' },
  { after: `${NUTRIENT}/calorie/carb`, words: 'content', as: '' },
  { words: 'overnight', before: 'hrv/rhr/resting/respiratory/breathing', as: '' },
  { words: 'measurable/noticeable/real', before: 'effect/impact/difference/link', as: '' },
  { after: 'best/worst/longest/shortest night', words: 'of sleep', as: '' },
  { after: 'after', words: 'a few/couple of?', before: 'drinks/beers/coffees/glasses', as: '' },
  { after: 'what time ...', words: 'start/started/begin', notBefore: 'of', as: '' },
  {
    after: `${EXTREME}/peak/top _ ..., how low/high _ ...`,
    words: 'hit/reach/reached/dipped/dropped/fallen/fell/sank/spiked/risen',
    notBefore: '#, my/the/by/below/under/above/over, in a day, a day',
    as: '',
  },
  { after: 'how low/high did _ ...', words: 'dip/drop/fall/sink/climb/spike/rise', as: '' },
  {
    after: 'how long/many _? do/does/did my/the/a/an/each/it/they ...',
    words: 'last',
    before: '$, comma/on/in/for/over/this/last/yesterday/today/usually/typically',
    as: '',
  },
  { after: 'workout/session ...', words: 'and what type/kind/sport was it', as: '' },
  { after: `${EXTREME}/biggest/largest/greatest`, words: DAY_TO_DAY, as: '' },
  { after: `${SPREAD} ...`, words: DAY_TO_DAY, as: '' },
  { words: DAY_TO_DAY, before: `... ${SPREAD}`, as: '' },
  { words: '1/single day', before: 'drop/jump/rise/change/increase/decrease', as: '' },
];
