import type { Idiom } from './idiom';
import { EXTREME } from './word-classes';

export const STATISTICS: Idiom[] = [
  // A plural aggregate after "weekly" requests one value per week.
  { after: 'weekly _', words: 'totals', as: 'by week' },
  { after: 'weekly _? _? _?', words: 'averages', as: 'average by week' },
  { words: 'weekly', before: '_ _? _? _? by week', as: '' },
  {
    words: 'how many, number of',
    before: '_? _? _? readings/entries/measurements/records/values, _? _? _? data points',
    notBefore: 'days/nights',
    as: 'how many days of data',
  },
  {
    words: 'beat/crack/cracked/break/broke/clear/cleared/pass/passed',
    before: '#, my average/baseline/target/goal',
    as: 'exceed',
  },
  {
    words:
      'difference/gap/spread/range between my/the? longest/shortest and my/the? longest/shortest night/nights',
    as: 'range of sleep',
  },
  {
    words: `difference/gap/spread/range between my/the? ${EXTREME} and my/the? ${EXTREME}`,
    as: 'range of',
  },
  { words: 'max/maximum minus min/minimum', as: 'range' },
  { after: '# _?', words: 'plus', as: '+' },
  // "Best sleep week" becomes "which week best sleep".
  {
    words: `${EXTREME}/biggest`,
    before: '_ week',
    notBefore: 'this/last/past/the/a/per/by/each/training',
    as: 'which week $&',
  },
  { after: `which week ${EXTREME}/biggest _`, words: 'week', as: '' },
  {
    after: 'do/am i ..., average/avg/usually/typically/normally ...',
    words: 'each',
    before: 'day/night',
    as: 'per',
  },
  { words: 'each', before: 'day/night ... on average', as: 'per' },
  { words: 'per', before: '_ training? session/workout', as: 'average' },
];
