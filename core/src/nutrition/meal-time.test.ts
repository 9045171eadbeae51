import { describe, expect, it } from 'vitest';
import { clockTimeOf, editedMealTime, guessMealType, mealTimeOn } from './meal-time';

const singapore = { timeZone: 'Asia/Singapore', dayStartsAt: '00:00' };
const sanFrancisco = { timeZone: 'America/Los_Angeles', dayStartsAt: '00:00' };

it.each([
  ['01:00', 'snack'],
  ['07:40', 'breakfast'],
  ['10:30', 'snack'],
  ['12:35', 'lunch'],
  ['15:10', 'snack'],
  ['21:59', 'dinner'],
])('guesses that a meal at %s is %s', (time, type) => {
  expect(guessMealType(time)).toBe(type);
});

it('puts a time before the start of day in the following night', () => {
  expect(mealTimeOn('2026-03-10', '01:30', { ...singapore, dayStartsAt: '04:00' })).toEqual({
    date: '2026-03-10',
    eatenAt: Date.parse('2026-03-11T01:30+08:00'),
    offsetMin: 480,
  });
});

it('moves a time that the clocks skipped past the gap', () => {
  expect(clockTimeOf(mealTimeOn('2026-03-08', '02:30', sanFrancisco))).toBe('03:30');
});

describe('editing a Singapore meal in San Francisco', () => {
  const meal = {
    date: '2026-03-10',
    eatenAt: Date.parse('2026-03-10T01:30:45+08:00'),
    offsetMin: 480,
  };

  it('changes nothing when the time is left alone, even under a new start of day', () => {
    const clock = { ...sanFrancisco, dayStartsAt: '04:00' };
    expect(editedMealTime(meal, '2026-03-10', '01:30', clock)).toEqual(meal);
  });

  it('takes a corrected time by Singapore’s clocks', () => {
    expect(editedMealTime(meal, '2026-03-10', '08:00', sanFrancisco)).toEqual(
      mealTimeOn('2026-03-10', '08:00', singapore),
    );
  });

  it('takes another date by the clocks here', () => {
    expect(editedMealTime(meal, '2026-03-12', '08:00', sanFrancisco)).toEqual({
      date: '2026-03-12',
      eatenAt: Date.parse('2026-03-12T08:00-07:00'),
      offsetMin: -420,
    });
  });
});

it('follows the clock change when an edit crosses it', () => {
  const meal = mealTimeOn('2026-03-08', '01:00', sanFrancisco);
  expect(editedMealTime(meal, '2026-03-08', '09:00', sanFrancisco).offsetMin).toBe(-420);
});
