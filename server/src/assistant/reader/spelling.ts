import uniqBy from 'lodash/uniqBy.js';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const VOWELS = 'aeiou';
const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const LONGEST_WORD = 20;

function isEasySwap(typed: string, meant: string): boolean {
  const areNeighbours = KEY_ROWS.some(
    (row) => row.includes(typed + meant) || row.includes(meant + typed),
  );
  return areNeighbours || (VOWELS.includes(typed) && VOWELS.includes(meant));
}

/** The shorter a word, the likelier that a change makes another real word, so the fewer we try. */
function listCorrections(word: string): string[] {
  return [...word].flatMap((letter, at) => {
    const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
    const isInner = at > 0;
    const isExtra = tail.startsWith(letter) || (isInner && word.length >= 7);
    const canMissOne = (added: string): boolean =>
      word.length >= 5 || added === letter || (word.length === 4 && VOWELS.includes(added));
    return [
      head + tail.slice(0, 1) + letter + tail.slice(1),
      ...(isExtra ? [head + tail] : []),
      ...LETTERS.filter(canMissOne).map((added) => head + letter + added + tail),
      ...LETTERS.filter((meant) => isInner && word.length >= 5 && isEasySwap(letter, meant)).map(
        (meant) => head + meant + tail,
      ),
    ];
  });
}

/**
 * The known word that is one typing error away, or else the word as typed.
 * Several candidates are accepted only if `getMeaning` returns the same for all of them.
 */
export function correctWord(
  word: string,
  isKnown: (word: string) => boolean,
  getMeaning: (word: string) => string = (candidate) => candidate,
): string {
  if (isKnown(word) || word.length > LONGEST_WORD || !/^[a-z]{3,}$/.test(word)) return word;
  const [correction, otherCorrection] = uniqBy(listCorrections(word).filter(isKnown), getMeaning);
  return correction && !otherCorrection ? correction : word;
}
