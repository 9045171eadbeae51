import { z } from 'zod';
import { withAsciiDigits } from './digits';
import { readingsOf } from './readings';

/** What one field takes. */
export interface NumberRule {
  min: number;
  max: number;
  whole?: boolean;
  /** Spellings of the field's unit. Any other is refused, so "600 kJ" never becomes 600 kcal. */
  units?: readonly string[];
}

export type NumberProblem =
  'empty' | 'notANumber' | 'ambiguous' | 'wrongUnit' | 'notWhole' | 'outOfRange';

export type TypedNumber = { ok: true; value: number } | { ok: false; reason: NumberProblem };

const MAX_LENGTH = 64;
const SIGN_NUMERAL_UNIT = /^([+-]?) ?([\d.,' ٫٬]*)(.*)$/;

function tidy(text: string): string {
  return withAsciiDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/[，、،]/g, ',')
    .replace(/[．。]/g, '.')
    .replace(/[’ʼ]/g, "'")
    .replace(/[−–－]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
}

function isSpellingOf(typed: string, unit: string): boolean {
  const [short = '', long] = [typed, unit]
    .map((word) => word.normalize('NFKC').toLowerCase().replace(/[. ]/g, ''))
    .sort((a, b) => a.length - b.length);
  return long === short || (short.length > 1 && (long === `${short}s` || long === `${short}es`));
}

/** What an ambiguous text could mean, each written so that it reads only one way. */
export function possibleMeanings(text: string): string[] {
  const [, , numeral = ''] = SIGN_NUMERAL_UNIT.exec(tidy(text)) ?? [];
  return readingsOf(numeral.trim()).map(asTypedNumber);
}

/** Reads a number as people type it anywhere, whatever the device's locale. */
export function parseTypedNumber(text: string, rule: NumberRule): TypedNumber {
  const refuse = (reason: NumberProblem): TypedNumber => ({ ok: false, reason });
  if (text.trim().length > MAX_LENGTH) return refuse('notANumber');
  const tidied = tidy(text);
  if (tidied === '') return refuse('empty');

  const [, sign, numeral = '', unit = ''] = SIGN_NUMERAL_UNIT.exec(tidied) ?? [];
  const readings = readingsOf(numeral.trim());
  const size = readings.at(-1);
  if (size === undefined) return refuse('notANumber');
  if (unit !== '' && !rule.units?.some((known) => isSpellingOf(unit, known))) {
    return refuse(/^\p{L}\D*$/u.test(unit) ? 'wrongUnit' : 'notANumber');
  }
  // Where only whole numbers go, the mark in "1,200" can only group thousands.
  if (readings.length > 1 && !rule.whole) return refuse('ambiguous');

  const value = sign === '-' && size > 0 ? -size : size;
  if (value < rule.min || value > rule.max) return refuse('outOfRange');
  return rule.whole && !Number.isInteger(value) ? refuse('notWhole') : { ok: true, value };
}

/** The text to start a field with. It reads back as the same value, to four decimal places. */
export function asTypedNumber(value: number): string {
  const text = String(Number(value.toFixed(4)));
  return readingsOf(text).length > 1 ? `${text}0` : text;
}

/** For a form. An issue's message is the `NumberProblem`. A blank field gives `blank`, if set. */
export function typedNumberSchema(rule: NumberRule, blank?: number): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const typed = parseTypedNumber(text, rule);
    if (typed.ok) return typed.value;
    if (typed.reason === 'empty' && blank !== undefined) return blank;
    context.addIssue({ code: 'custom', message: typed.reason });
    return z.NEVER;
  });
}
