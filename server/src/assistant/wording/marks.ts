import { MONTHS } from './dates';

const MONTH = `(?:${MONTHS.flatMap((month) => [month, month.slice(0, 3)]).join('|')})`;
const UNIT = '(?:ms|bpm|min|hours|h|kcal|km|mi|m|g)';

/** The parts of a sentence that are more than words: a name in quotes, a date or a figure. */
export const MARKS = new RegExp(
  [
    '(?<name>“[^”]*”)',
    String.raw`(?<date>(?:\d+(?: ${MONTH})?[–-])?\d+ ${MONTH}\b)`,
    String.raw`(?<figure>\d\d:\d\d|\d+ h \d+ min\b|[-−]?\d+(?:\.\d+)?(?:%| ${UNIT}\b)?)`,
  ].join('|'),
  'g',
);
