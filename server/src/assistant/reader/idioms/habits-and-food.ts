import type { Idiom } from './idiom';
import { NUTRIENT } from './word-classes';

const DRINK = 'drink/drinking/drank/drunk';
const SOFT_DRINK = 'coffee/coffees/caffeine/espresso/espressos/water/tea/teas';

export const HABITS_AND_FOOD: Idiom[] = [
  // "Drink" means alcohol only when no other beverage is its object.
  {
    words: DRINK,
    before: `_? _? _? _? _? ${SOFT_DRINK}`,
    notBefore: '_? and/or/on/when/after/vs/comma',
    as: 'have',
  },
  {
    after: `${SOFT_DRINK} did/do/have/am? i/ive been/usually/typically?`,
    words: DRINK,
    as: 'have',
  },
  { after: 'meditation/sauna/stretching', words: 'session/sessions', as: 'days' },
  { words: 'stay/stayed/been/kept/keep off, avoid/avoided, abstain/abstained from', as: 'without' },
  { after: 'with/had/have', words: '0', before: '_', as: 'no' },
  {
    after: 'over/under my',
    words: NUTRIENT,
    notBefore: 'target/goal/budget/limit/intake',
    as: '$& target',
  },
  { after: NUTRIENT, words: 'over/under/short', before: 'was/am/did i', as: 'over target' },
  { words: 'calories in', before: 'vs/versus/and/against', as: 'calories eaten' },
  {
    words: 'which/what meal',
    before: 'has/is/gives/provides/contributes, do i',
    notBefore: '... today/yesterday',
    as: 'which meal type',
  },
];
