import type { Idiom } from './idiom';

const WORKOUTS = 'workouts/sessions/runs/rides/swims/walks/hikes';

export const TRAINING: Idiom[] = [
  // "Longer" describes each workout, so the comparison is of averages and not of totals.
  {
    precededBy: `are/were my _? ${WORKOUTS} any/usually?, is my workout/run/ride/swim/walk`,
    words: 'longer/shorter',
    notFollowedBy: 'than #',
    replacement: 'on average $&',
  },
  {
    precededBy: `my ${WORKOUTS} been? getting/gotten/got`,
    words: 'longer/shorter',
    replacement: '$& on average',
  },
  {
    words: 'work/worked out twice, train/trained/exercise/exercised twice',
    followedBy: 'in? a day',
    replacement: 'at least 2 workouts',
  },
  { precededBy: 'at least 2 workouts', words: 'in? a day', replacement: '' },
  {
    precededBy: 'days ...',
    words: 'work/worked out twice, train/trained/exercise/exercised twice',
    replacement: 'at least 2 workouts',
  },
  { words: 'what did i do', notFollowedBy: 'for/wrong', replacement: 'what workouts did i do' },
  { words: 'double workout/session? days', replacement: 'days with at least 2 workouts' },
  { words: 'total', followedBy: WORKOUTS, replacement: 'how many' },
  {
    words: 'more/less often/frequently',
    notFollowedBy: '... than/or',
    replacement: 'how often more',
  },
  { words: 'more/less often/frequently/times', replacement: 'how often' },
  {
    words: 'more/fewer',
    notPrecededBy: 'how many',
    followedBy: `${WORKOUTS} ... than/or`,
    replacement: 'how often',
  },
  {
    precededBy: 'load/training/ramping/rising/increasing up?',
    words: 'too fast/quickly',
    replacement: 'too much',
  },
  {
    precededBy: 'hows my, how is my',
    words: 'training',
    followedBy: 'going/looking? $',
    replacement: 'load',
  },
];
