import type { Idiom } from './idiom';
import { EXTREME } from './word-classes';

export const STATISTICS: Idiom[] = [
  // A plural aggregate after "weekly" requests one value per week.
  { precededBy: 'weekly _', words: 'totals', replacement: 'by week' },
  { precededBy: 'weekly _? _? _?', words: 'averages', replacement: 'average by week' },
  { words: 'weekly', followedBy: '_ _? _? _? by week', replacement: '' },
  {
    words: 'how many, number of',
    followedBy: '_? _? _? readings/entries/measurements/records/values, _? _? _? data points',
    notFollowedBy: 'days/nights',
    replacement: 'how many days of data',
  },
  {
    words: 'beat/crack/cracked/break/broke/clear/cleared/pass/passed',
    followedBy: '#, my average/baseline/target/goal',
    replacement: 'exceed',
  },
  {
    words:
      'difference/gap/spread/range between my/the? longest/shortest and my/the? longest/shortest night/nights',
    replacement: 'range of sleep',
  },
  {
    words: `difference/gap/spread/range between my/the? ${EXTREME} and my/the? ${EXTREME}`,
    replacement: 'range of',
  },
  { words: 'max/maximum minus min/minimum', replacement: 'range' },
  { precededBy: '# _?', words: 'plus', replacement: '+' },
  // "Best sleep week" becomes "which week best sleep".
  {
    words: `${EXTREME}/biggest`,
    followedBy: '_ week',
    notFollowedBy: 'this/last/past/the/a/per/by/each/training',
    replacement: 'which week $&',
  },
  { precededBy: `which week ${EXTREME}/biggest _`, words: 'week', replacement: '' },
  {
    precededBy: 'do/am i ..., average/avg/usually/typically/normally ...',
    words: 'each',
    followedBy: 'day/night',
    replacement: 'per',
  },
  { words: 'each', followedBy: 'day/night ... on average', replacement: 'per' },
  { words: 'per', followedBy: '_ training? session/workout', replacement: 'average' },
];
