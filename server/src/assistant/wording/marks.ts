import { MONTHS } from './dates';

const MONTH = `(?:${MONTHS.flatMap((month) => [month, month.slice(0, 3)]).join('|')})`;
const UNIT = '(?:ms|bpm|min|hours|h|kcal|km|mi|m|g)';

export const DATE = String.raw`(?:\d+(?: ${MONTH})?[–-])?\d+ ${MONTH}\b`;
export const FIGURE = String.raw`\d\d:\d\d|\d+ h \d+ min\b|[-−]?\d+(?:\.\d+)?(?:%| ${UNIT}\b)?`;

/** The parts of a sentence that are more than words: a name in quotes, a date or a figure. */
export const MARKS = new RegExp(
  ['(?<name>“[^”]*”)', `(?<date>${DATE})`, `(?<figure>${FIGURE})`].join('|'),
  'g',
);
