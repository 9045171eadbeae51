import { MONTHS } from './dates';

const MONTH = `(?:${MONTHS.flatMap((month) => [month, month.slice(0, 3)]).join('|')})`;
const UNIT = '(?:ms|bpm|min|hours|h|kcal|km|mi|m|g)';

export const DATE = String.raw`(?:\d+(?: ${MONTH})?[–-])?\d+ ${MONTH}\b`;
export const FIGURE = String.raw`\d+:\d\d(?: min/(?:km|mi))?|\d+ h \d+ min\b|[-−]?\d+(?:\.\d+)?(?:%| ${UNIT}\b)?`;

/** The parts of a sentence that are more than words: a name in quotes, a date or a figure. */
export const MARKS = new RegExp(
  ['(?<name>“[^”]*”)', `(?<date>${DATE})`, `(?<figure>${FIGURE})`].join('|'),
  'g',
);

const WHEN = new RegExp(` (?:on|over|today,|yesterday,|last night,) ${DATE}`, 'g');

/** A sentence does not repeat the dates that have just been given. */
export function withoutRepeatedDates(facts: string[]): string[] {
  return facts.map((fact, index) => {
    const given = facts.slice(0, index).join(' ').match(WHEN)?.at(-1);
    return given ? fact.replace(new RegExp(`${given}(?=\\.$|, so )`), '') : fact;
  });
}
