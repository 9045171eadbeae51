import { ORDINALS } from '../wording/ordinals';

const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const TENS_AND_UNITS = new RegExp(String.raw`\b(${TENS.join('|')})(?: ([1-9]))?\b`, 'g');
const SMALL_NUMBER = new RegExp(String.raw`\b(?:${SMALL_NUMBERS.join('|')})\b`, 'g');

const ORDINAL_WORD = new RegExp(String.raw`\b(?:(twenty|thirty) )?(${ORDINALS.join('|')})\b`, 'g');

const HOURS_AND_MINUTES =
  /(?<![\d.])(\d+) (?:h|hrs?|hours?) (?:and )?(\d+) (?:m|mins?|minutes?)\b/g;

const ISO_DATE = String.raw`\d{4}-\d\d-\d\d`;
const ORDINAL = String.raw`\d+(?:st|nd|rd|th)\b`;
/** Signs that change a meaning are kept, so that the reader stops at one it does not know. */
const WORD = new RegExp(
  String.raw`${ISO_DATE}|${ORDINAL}|\d*\.?\d+|\p{L}+|[<>!]=|[<>=%+,/*]|(?<=\d):(?=\d)|-(?=\d)`,
  'gu',
);

function parseTens(word: string): number {
  return (TENS.indexOf(word) + 2) * 10;
}

/** "twenty third" becomes "23rd". A bare "first" stays a word, as in "my first run". */
function formatOrdinal(match: string, tens: string | undefined, ordinal: string): string {
  if (match === 'first') return match;
  return `${(tens ? parseTens(tens) : 0) + ORDINALS.indexOf(ordinal) + 1}${ordinal.slice(-2)}`;
}

/** Lower-case words with numbers as digits, and no punctuation but commas. */
export function normaliseWords(text: string): string[] {
  const plain = text
    .replace(/≥/g, '>=')
    .replace(/≤/g, '<=')
    .replace(/≠/g, '!=')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=day)['’]s\b/g, '')
    .replace(/([a-y])\1{2,}/g, '$1')
    .replace(/['’`\p{M}]/gu, '')
    .replace(
      /&|(?<=[a-z]{3} ?)\+(?= ?(?:hrv|rhr|rem|deep|sleep|recovery|protein|carbs|fat))/g,
      ' and ',
    )
    .replace(/\bw\/o\b/g, 'without')
    .replace(/\bw\//g, 'with ')
    .replace(/\/(?=(?:day|night|week|wk)\b)/g, ' per ')
    .replace(/#(?= ?of\b)/g, 'number ')
    .replace(/\b(\d{1,2})h([0-5]\d)\b(?! ?min)/g, '$1 h $2 min')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '')
    .replace(/(?<=\d),(?=\d{1,2}(?!\d))/g, '.')
    .replace(
      /(?<=\d(?:st|nd|rd|th)?) ?[-–] ?(?=[a-z]{3,9} \d)|(?<=\d [a-z]{3,9}) ?[-–] ?(?=\d{1,2} [a-z]{3})/g,
      ' to ',
    )
    .replace(
      /(?<=\b(?:mon|tue|wed|thu|fri|sat|sun)\w*) ?[-–] ?(?=(?:mon|tue|wed|thu|fri|sat|sun))/g,
      ' to ',
    )
    .replace(/(?<![\d-])(\d{1,2}) ?[-–] ?(?=\d{1,2}(?![\d-]))/g, '$1 to ');
  return (plain.match(WORD) ?? [])
    .join(' ')
    .replace(/\bthirtieth\b/g, '30th')
    .replace(ORDINAL_WORD, formatOrdinal)
    .replace(SMALL_NUMBER, (word) => String(SMALL_NUMBERS.indexOf(word)))
    .replace(TENS_AND_UNITS, (_, tens: string, units = '0') =>
      String(parseTens(tens) + Number(units)),
    )
    .replace(/\ba (?=hundred|thousand)/g, '1 ')
    .replace(/\b(\d+) hundred(?: (?:and )?(\d{1,2})\b)?/g, (_, count: string, rest = '0') =>
      String(Number(count) * 100 + Number(rest)),
    )
    .replace(
      /\b(\d+(?:\.\d+)?) (?:thousand(?: (?:and )?(\d{1,3})\b)?|k(?= k?cal))/g,
      (_, count: string, rest = '0') => String(Number(count) * 1000 + Number(rest)),
    )
    .replace(/\b(?:an|1) hour and a half/g, '90 minutes')
    .replace(/(?<=\d) and a half/g, '.5')
    .replace(/\bhalf an hour/g, '30 minutes')
    .replace(/\b(?:in|on|for|over) (?:1|a single) (day|night|week|month)\b/g, 'a $1')
    .replace(/\ban hour/g, '1 hour')
    .replace(
      HOURS_AND_MINUTES,
      (_, hours: string, minutes: string) => `${Number(hours) * 60 + Number(minutes)} minutes`,
    )
    .split(' ')
    .filter(Boolean);
}
