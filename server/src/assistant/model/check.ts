import isEqual from 'lodash/isEqual.js';
import { MARKS } from '../wording/marks';

/** Words that carry no claim, so that a model may add or drop them. */
const NEUTRAL = new Set(
  `a an the your you you’ve you’re it it’s its that that’s this these those which there there’s they
  is are was were be been has have had did do got came comes sat sits stood stands landed reached ended
  worked works out put puts made makes making bringing of in on at over for from to with by across during
  between through as than against compared versus and so while also then overall altogether here looking
  logged recorded registered measured shows showed stayed held level value figure period`.split(
    /\s+/,
  ),
);

/** Words that make the same claim. Any other word stands only for itself. */
const SYNONYMS = [
  'higher up above more rose risen rise increase increased climbed',
  'lower down below less fell fallen drop dropped decrease decreased dipped',
  'highest high peak peaked maximum',
  'lowest low minimum',
  'average averaged averaging mean',
  'total totalled totaled',
  'same unchanged equal matches matched',
  'usual typical normal',
  'sleep slept',
  'inside within',
  'main biggest largest',
].map((group) => group.split(' '));

const CLAIM_OF = new Map(SYNONYMS.flatMap((group) => group.map((word) => [word, group[0]])));

/** These may move within a sentence, as in "HRV averaged" for "average HRV". */
const MOVABLE = new Set(['average', 'total', 'highest', 'lowest', 'higher', 'lower']);

interface Claims {
  /** Names, dates, figures with their units, and all other words that say something. */
  inOrder: string[];
  movable: string[];
}

const PIECES = new RegExp(String.raw`${MARKS.source}|[\p{L}’]+|[^\s.,:;()]`, 'gu');

function claimsOf(sentence: string): Claims {
  const plain = sentence.replace(/'/g, '’').replace(/"([^"]*)"/g, '“$1”');
  const claims = (plain.match(PIECES) ?? [])
    .map((piece) => piece.toLowerCase().replace(/(?<=.)-/g, '–'))
    .filter((piece) => !NEUTRAL.has(piece))
    .map((piece) => CLAIM_OF.get(piece) ?? piece);
  return {
    inOrder: claims.filter((claim) => !MOVABLE.has(claim)),
    movable: claims.filter((claim) => MOVABLE.has(claim)),
  };
}

/** "Up 3 ms" is a change and "up to 3 ms" is not, nor is "over 59 ms" the same as 59 ms. */
const BENT_FIGURE = new RegExp(
  String.raw`\b(?:over|to|between) (?!\d+(?: [A-Z][a-z]{2}|[–-]))[-−]?\d`,
  'g',
);

/**
 * Whether a model's sentence says exactly what ours does. It is a closed vocabulary, not a search
 * for mistakes, so an invented figure, date, workout, direction or diagnosis cannot pass.
 */
export function saysTheSame(fact: string, sentence: string): boolean {
  const bends = (text: string): number =>
    text.replace(/compared to/g, 'against').match(BENT_FIGURE)?.length ?? 0;
  return (
    sentence.length <= 2 * fact.length &&
    bends(sentence) <= bends(fact) &&
    isEqual(claimsOf(fact), claimsOf(sentence))
  );
}
