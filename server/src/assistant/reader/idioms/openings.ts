import type { Idiom } from './idiom';

const INTERJECTION = 'ok/okay/alright/right/well/cool/nice/wait/now/so/hey/hi/um/thanks/comma';

/** Interjections and requests made of words that are data words anywhere else. */
export const OPENINGS: Idiom[] = [
  { precededBy: '^', words: 'quick 1, great thanks', replacement: '' },
  {
    precededBy: '^',
    words: 'morning/great, good day',
    followedBy: 'comma/i/how/hows/what/whats/can/could/did/just/quick',
    replacement: '',
  },
  {
    precededBy: '^',
    words: `${INTERJECTION} ${INTERJECTION}? ${INTERJECTION}? ${INTERJECTION}?`,
    notFollowedBy: 'to/for',
    replacement: '',
  },
  { precededBy: 'you/please, trying to', words: 'work out', replacement: 'calculate' },
  {
    precededBy: '^, you/please',
    words: 'report',
    followedBy: 'the/my/total/mean/average/median',
    replacement: 'show',
  },
  { words: 'rank', followedBy: 'my/the top/bottom, my/the #', replacement: 'show' },
  { precededBy: '^', words: 'i need', replacement: 'show' },
  { precededBy: '^', words: 'times', replacement: 'how many times' },
];
