import type { Idiom } from './idiom';
import { NUTRIENT } from './word-classes';

const DRINK = 'drink/drinking/drank/drunk';
const SOFT_DRINK = 'coffee/coffees/caffeine/espresso/espressos/water/tea/teas';

export const HABITS_AND_FOOD: Idiom[] = [
  // "Drink" means alcohol only when no other beverage is its object.
  {
    words: DRINK,
    followedBy: `_? _? _? _? _? ${SOFT_DRINK}`,
    notFollowedBy: '_? and/or/on/when/after/vs/comma',
    replacement: 'have',
  },
  {
    precededBy: `${SOFT_DRINK} did/do/have/am? i/ive been/usually/typically?`,
    words: DRINK,
    replacement: 'have',
  },
  { precededBy: 'meditation/sauna/stretching', words: 'session/sessions', replacement: 'days' },
  {
    words: 'stay/stayed/been/kept/keep off, avoid/avoided, abstain/abstained from',
    replacement: 'without',
  },
  { precededBy: 'with/had/have', words: '0', followedBy: '_', replacement: 'no' },
  {
    precededBy: 'over/under my',
    words: NUTRIENT,
    notFollowedBy: 'target/goal/budget/limit/intake',
    replacement: '$& target',
  },
  {
    precededBy: NUTRIENT,
    words: 'over/under/short',
    followedBy: 'was/am/did i',
    replacement: 'over target',
  },
  { words: 'calories in', followedBy: 'vs/versus/and/against', replacement: 'calories eaten' },
  {
    words: 'which/what meal',
    followedBy: 'has/is/gives/provides/contributes, do i',
    notFollowedBy: '... today/yesterday',
    replacement: 'which meal type',
  },
];
