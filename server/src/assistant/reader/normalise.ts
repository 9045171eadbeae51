const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const TENS_AND_UNITS = new RegExp(String.raw`\b(${TENS.join('|')})(?: ([1-9]))?\b`, 'g');
const SMALL_NUMBER = new RegExp(String.raw`\b(?:${SMALL_NUMBERS.join('|')})\b`, 'g');

const HOURS_AND_MINUTES =
  /(?<![\d.])(\d+) (?:h|hrs?|hours?) (?:and )?(\d+) (?:m|mins?|minutes?)\b/g;

const ISO_DATE = String.raw`\d{4}-\d\d-\d\d`;
const ORDINAL = String.raw`\d+(?:st|nd|rd|th)\b`;
/** Signs that change a meaning are kept, so that the reader stops at one it does not know. */
const WORD = new RegExp(
  String.raw`${ISO_DATE}|${ORDINAL}|\d*\.?\d+|\p{L}+|[<>!]=|[<>=%+,/*]|(?<=\d):(?=\d)|-(?=\d)`,
  'gu',
);

/** Lower-case words with numbers as digits, and no punctuation but commas. */
export function wordsOf(text: string): string[] {
  const plain = text
    .replace(/≥/g, '>=')
    .replace(/≤/g, '<=')
    .replace(/≠/g, '!=')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=day)['’]s\b/g, '')
    .replace(/['’`\p{M}]/gu, '')
    .replace(/&/g, ' and ')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '')
    .replace(/(?<=\d),(?=\d{1,2}(?!\d))/g, '.')
    .replace(/(?<![\d-])(\d{1,2}) ?[-–] ?(?=\d{1,2}(?![\d-]))/g, '$1 to ');
  return (plain.match(WORD) ?? [])
    .join(' ')
    .replace(SMALL_NUMBER, (word) => String(SMALL_NUMBERS.indexOf(word)))
    .replace(TENS_AND_UNITS, (_, tens: string, units = '0') =>
      String((TENS.indexOf(tens) + 2) * 10 + Number(units)),
    )
    .replace(/(?<=\d) and a half/g, '.5')
    .replace(/\bhalf an hour/g, '30 minutes')
    .replace(/\b(?:in|on|for|over) (?:1|a single) (day|night|week|month)\b/g, 'a $1')
    .replace(/\bthis (week|month) (?:\w+ ){1,2}last$/, '$& $1')
    .replace(/\ban hour/g, '1 hour')
    .replace(
      HOURS_AND_MINUTES,
      (_, hours: string, minutes: string) => `${Number(hours) * 60 + Number(minutes)} minutes`,
    )
    .split(' ')
    .filter(Boolean);
}
