import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  asTypedNumber,
  parseTypedNumber,
  possibleMeanings,
  typedNumberSchema,
} from './typed-number';

const grams = { min: 0, max: 500, units: ['g', 'gram'] };
const kcal = { min: 0, max: 5000, whole: true, units: ['kcal'] };
const anySize = { min: 0, max: 1e9, units: ['glasses'] };

describe('parseTypedNumber', () => {
  it.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['  12, 5 ', 12.5],
    [',5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['007', 7],
    ['+3', 3],
    ['-0', 0],
    ['40g', 40],
    ['12,5 Grams', 12.5],
    ['١٢٫٥', 12.5],
    ['\u200f۱۲٫۵۰۰', 12.5],
    ['१२.५', 12.5],
    ['１２．５ｇ', 12.5],
    ['𝟙𝟚', 12],
  ])('reads %j as %d g', (text, value) => {
    expect(parseTypedNumber(text, grams)).toEqual({ ok: true, value });
  });

  it.each([
    ['1 200', 1200],
    ['1\u202f200,5', 1200.5],
    ['1’200.5', 1200.5],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1,200,000', 1_200_000],
    ['1,00,000', 100_000],
    ['١٬٢٠٠', 1200],
    ['1234,567', 1234.567],
    ['1 glass', 1],
  ])('reads %j as %d', (text, value) => {
    expect(parseTypedNumber(text, anySize)).toEqual({ ok: true, value });
  });

  it.each(['1,200', '1.200', '1 200 kcal', '1200.0'])(
    'reads %j as 1200 in a whole field',
    (text) => {
      expect(parseTypedNumber(text, kcal)).toEqual({ ok: true, value: 1200 });
    },
  );

  it.each([
    [' ', grams, 'empty'],
    ['1,200', grams, 'ambiguous'],
    ['12.500', grams, 'ambiguous'],
    ['500 mg', grams, 'wrongUnit'],
    ['600 kJ', kcal, 'wrongUnit'],
    ['2k', kcal, 'wrongUnit'],
    ['245,5', kcal, 'notWhole'],
    ['6000', kcal, 'outOfRange'],
    ['6,000', kcal, 'outOfRange'],
    ['−5', grams, 'outOfRange'],
  ])('refuses %j', (text, rule, reason) => {
    expect(parseTypedNumber(text, rule)).toEqual({ ok: false, reason });
  });

  it.each(['g', '.', '1 2', '1,2,3', '1..2', '1e2', '0x10', '12²', '1½', '1/2', '10-20', 'NaN'])(
    'finds no number in %j',
    (text) => {
      expect(parseTypedNumber(text, grams)).toEqual({ ok: false, reason: 'notANumber' });
    },
  );

  it('reads what any locale writes as that value, or says that it is ambiguous', () => {
    const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'hi-IN', 'ar-EG', 'fa-IR', 'bn-BD', 'my'];
    const formats = locales.map((locale) => new Intl.NumberFormat(locale));
    const values = fc
      .tuple(fc.nat(99_999_999), fc.constantFrom(1, 10, 100, 1000))
      .map(([digits, scale]) => digits / scale);
    fc.assert(
      fc.property(values, fc.constantFrom(...formats), (value, format) => {
        const text = format.format(value);
        expect(parseTypedNumber(text, anySize)).toEqual(
          value >= 1 && /^\p{Nd}{1,3}[.,]\p{Nd}{3}$/u.test(text)
            ? { ok: false, reason: 'ambiguous' }
            : { ok: true, value },
        );
      }),
      { numRuns: 2000 },
    );
  });

  it('never drops or invents a digit, whatever is typed', () => {
    const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const typed = fc.string({ unit: fc.constantFrom(..."0012359.,' -g"), maxLength: 7 });
    fc.assert(
      fc.property(typed, (text) => {
        const result = parseTypedNumber(text, anySize);
        return !result.ok || significant(String(result.value)) === significant(text);
      }),
      { numRuns: 5000 },
    );
  });
});

it('reads back the text that a field starts with', () => {
  fc.assert(
    fc.property(fc.nat(500_000), (milligrams) => {
      const value = milligrams / 1000;
      expect(parseTypedNumber(asTypedNumber(value), grams)).toEqual({ ok: true, value });
    }),
  );
});

it('spells out both meanings of an ambiguous number', () => {
  expect(possibleMeanings('1,200 g')).toEqual(['1.2', '1200']);
  expect(possibleMeanings('1.125')).toEqual(['1.1250', '1125']);
});

it('gives a form the reason as its message, and a blank field its default', () => {
  expect(typedNumberSchema(kcal).safeParse('').error?.issues[0]?.message).toBe('empty');
  expect(typedNumberSchema(grams, 0).parse('')).toBe(0);
});
