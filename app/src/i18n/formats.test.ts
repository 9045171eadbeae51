import { describe, expect, test } from 'vitest';
import { dateFormats } from './date-formats';
import { numberFormats } from './number-formats';

/** Shows each no-break space as an underscore. */
const glued = (text: string) => text.replaceAll('\u00a0', '_');

describe('numbers', () => {
  const { duration, signed, number, distance } = numberFormats('en-GB');

  test.each([
    [462, '7_h_42_m'],
    [419.6, '7_h'],
    [59.4, '59_m'],
    [0.2, '0_m'],
  ])('%d minutes read as %s', (minutes, text) => {
    expect(glued(duration(minutes))).toBe(text);
  });

  test('what rounds to zero has no sign', () => {
    expect([signed(19), signed(-2.5), signed(-0.4), number(-0.4)]).toEqual(['+19', '−3', '0', '0']);
  });

  test('distance follows the units, and separators the locale', () => {
    expect(glued(distance(42.195, 'imperial'))).toBe('26.2_mi');
    expect(glued(numberFormats('de-DE').distance(5.25, 'metric'))).toBe('5,25_km');
    expect(glued(numberFormats('de-DE').quantity(2400, 'kcal'))).toBe('2.400_kcal');
  });
});

describe('dates and times', () => {
  const british = dateFormats('en-GB', null);
  const american = dateFormats('en-US', null);
  const instant = Date.parse('2026-03-01T18:35Z');

  test('a time is told at its stored offset', () => {
    expect(british.timeAt(instant, 330)).toBe('00:05');
    expect(glued(american.timeAt(instant, 330))).toBe('12:05_AM');
    expect(american.timeParts(instant, -300)).toEqual([{ value: '1:35', unit: 'PM' }]);
  });

  test('the device’s clock switch beats the locale', () => {
    expect(dateFormats('en-US', true).clock('19:00')).toBe('19:00');
    expect(glued(dateFormats('en-GB', false).clock('12:00'))).toBe('12:00_pm');
  });

  test('a day gets its year once it could be taken for a recent one', () => {
    const names = ['2027-01-07', '2027-01-06', '2026-12-30', '2026-01-05'].map((date) =>
      american.day(date, '2027-01-07'),
    );
    expect(names).toEqual(['Today', 'Yesterday', 'Wed, Dec 30', 'Jan 5, 2026']);
    expect(british.dateRange({ from: '2026-01-08', to: '2027-01-07' })).toBe(
      '8 Jan 2026 – 7 Jan 2027',
    );
    expect(british.dateRange({ from: '2025-06-02', to: '2025-06-08' }, '2027-01-07')).toBe(
      '2–8 Jun 2025',
    );
  });

  test.each([
    ['en-GB', '2027-01-01', '2027-01-07', '1–7 Jan'],
    ['en-US', '2027-01-01', '2027-01-07', 'Jan 1–7'],
    ['en-GB', '2026-12-09', '2027-01-07', '9 Dec – 7 Jan'],
    ['ja-JP', '2027-02-01', '2027-02-02', '2月1日 – 2月2日'],
  ])('in %s, %s to %s reads as %s', (locale, from, to, text) => {
    expect(dateFormats(locale, null).dateRange({ from, to })).toBe(text);
  });
});
