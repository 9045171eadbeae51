import isEqual from 'lodash/isEqual.js';
import { DATE, FIGURE, MARKS } from '../wording/marks';

const ARTICLES = new Set(['a', 'an', 'the', 'your']);

/** Words and signs that carry no claim, so that a model may add or drop them. */
const NEUTRAL = new Set(
  `you you’ve it it’s its that that’s this which there is are was were be been has have had got came
  comes sat sits stood stands landed of in on at for with across during as and so while also overall
  altogether here looking logged recorded registered measured shows showed value figure , ( )`.split(
    /\s+/,
  ),
);

/** Words that make the same claim. Any other word stands only for itself. */
const SYNONYMS = [
  'higher more',
  'lower less',
  'highest maximum',
  'lowest minimum',
  'average averaged averaging mean',
  'total totalled totaled',
  'against versus',
  'usual typical',
  'sleep slept',
  'inside within',
  'main biggest largest',
].map((group) => group.split(' '));

const CLAIM_OF = new Map(SYNONYMS.flatMap((group) => group.map((word) => [word, group[0]])));

/** Whole phrases that say the same as ours. "Over" is harmless before a date, and a bound elsewhere. */
const PARAPHRASES: [RegExp, string][] = [
  [/'/g, '’'],
  [/"([^"]*)"/g, '“$1”'],
  [/\.$/, ''],
  [new RegExp(String.raw`\bup (${FIGURE}) (?:on|from)\b`, 'g'), '$1 higher than'],
  [new RegExp(String.raw`\bdown (${FIGURE}) (?:on|from)\b`, 'g'), '$1 lower than'],
  [/\babove\b/g, 'higher than'],
  [/\bbelow\b/g, 'lower than'],
  [/\bcompared (?:to|with)\b/g, 'against'],
  [new RegExp(String.raw`\b[Oo]ver (?=${DATE})`, 'g'), 'during '],
];

/** "7 ms higher than 50 ms" is not "7 ms, and higher than that was 50 ms". */
const BINDING = new Set(['higher', 'lower', 'later', 'earlier', 'than', 'from', 'to']);

/** These may move, as in "HRV averaged" for "average HRV", but never past a figure or a date. */
const MOVABLE = new Set(['average', 'total']);

const PIECES = new RegExp(String.raw`${MARKS.source}|[\p{L}’]+|\S`, 'gu');

/** Names, dates, figures with their units, and all other words that say something. */
function claimsOf(sentence: string): { inOrder: string[]; movable: string[] } {
  const plain = PARAPHRASES.reduce((text, [phrase, ours]) => text.replace(phrase, ours), sentence);
  const pieces = (plain.match(PIECES) ?? [])
    .map((piece) => piece.toLowerCase().replace(/(?<=.)-/g, '–'))
    .filter((piece) => !ARTICLES.has(piece))
    .map((piece) => CLAIM_OF.get(piece) ?? piece);
  const isBound = (at: number): boolean =>
    [pieces[at - 1], pieces[at + 1]].some((beside = '') => BINDING.has(beside));
  const claims = pieces.filter((piece, at) => !NEUTRAL.has(piece) || isBound(at));
  const figuresBefore = (at: number): number =>
    claims.slice(0, at).filter((claim) => /\d/.test(claim)).length;
  return {
    inOrder: claims.filter((claim) => !MOVABLE.has(claim)),
    movable: claims.flatMap((claim, at) =>
      MOVABLE.has(claim) ? `${claim} ${figuresBefore(at)}` : [],
    ),
  };
}

/**
 * Whether a model's sentence says exactly what ours does. It is a closed vocabulary, not a search
 * for mistakes, so an invented figure, date, workout, direction or diagnosis cannot pass.
 */
export function saysTheSame(fact: string, sentence: string): boolean {
  return sentence.length <= 2 * fact.length && isEqual(claimsOf(fact), claimsOf(sentence));
}
