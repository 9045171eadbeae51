import type { Idiom } from './idiom';

const INTERJECTION = 'ok/okay/alright/right/well/cool/nice/wait/now/so/hey/hi/um/thanks/comma';

/** Interjections and requests made of words that are data words anywhere else. */
export const OPENINGS: Idiom[] = [
  { after: '^', words: 'quick 1, great thanks', as: '' },
  {
    after: '^',
    words: 'morning/great, good day',
    before: 'comma/i/how/hows/what/whats/can/could/did/just/quick',
    as: '',
  },
  {
    after: '^',
    words: `${INTERJECTION} ${INTERJECTION}? ${INTERJECTION}? ${INTERJECTION}?`,
    notBefore: 'to/for',
    as: '',
  },
  { after: 'you/please, trying to', words: 'work out', as: 'calculate' },
  {
    after: '^, you/please',
    words: 'report',
    before: 'the/my/total/mean/average/median',
    as: 'show',
  },
  { words: 'rank', before: 'my/the top/bottom, my/the #', as: 'show' },
  { after: '^', words: 'i need', as: 'show' },
  { after: '^', words: 'times', as: 'how many times' },
];
