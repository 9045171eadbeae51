import type { Idiom } from './idiom';

const WORKOUTS = 'workouts/sessions/runs/rides/swims/walks/hikes';

export const TRAINING: Idiom[] = [
  // "Longer" describes each workout, so the comparison is of averages and not of totals.
  {
    after: `are/were my _? ${WORKOUTS} any/usually?, is my workout/run/ride/swim/walk`,
    words: 'longer/shorter',
    notBefore: 'than #',
    as: 'on average $&',
  },
  {
    after: `my ${WORKOUTS} been? getting/gotten/got`,
    words: 'longer/shorter',
    as: '$& on average',
  },
  {
    words: 'work/worked out twice, train/trained/exercise/exercised twice',
    before: 'in? a day',
    as: 'at least 2 workouts',
  },
  { after: 'at least 2 workouts', words: 'in? a day', as: '' },
  {
    after: 'days ...',
    words: 'work/worked out twice, train/trained/exercise/exercised twice',
    as: 'at least 2 workouts',
  },
  { words: 'what did i do', notBefore: 'for/wrong', as: 'what workouts did i do' },
  { words: 'double workout/session? days', as: 'days with at least 2 workouts' },
  { words: 'total', before: WORKOUTS, as: 'how many' },
  { words: 'more/less often/frequently', notBefore: '... than/or', as: 'how often more' },
  { words: 'more/less often/frequently/times', as: 'how often' },
  { words: 'more/fewer', notAfter: 'how many', before: `${WORKOUTS} ... than/or`, as: 'how often' },
  {
    after: 'load/training/ramping/rising/increasing up?',
    words: 'too fast/quickly',
    as: 'too much',
  },
  { after: 'hows my, how is my', words: 'training', before: 'going/looking? $', as: 'load' },
];
