import { expect, it } from 'vitest';
import { LOGGED_AT, loggedMeal } from '../../../test/support/log-records';
import { copyMeal, recentMeals, repeatMeal } from './repeat';

const newYork = { timeZone: 'America/New_York', dayStartsAt: '04:00' };
const evening = Date.parse('2026-03-12T20:25-04:00');

it('lists each dish once, those that suit the hour first', () => {
  const meals = [
    loggedMeal({ id: 'old oats', name: 'oats', mealType: 'breakfast', eatenAt: LOGGED_AT - 9 }),
    loggedMeal({ id: 'oats', name: 'Oats', mealType: 'breakfast', eatenAt: LOGGED_AT - 5 }),
    loggedMeal({ id: 'bowl' }),
    loggedMeal({ id: 'big bowl', kcal: 900, eatenAt: LOGGED_AT + 1 }),
  ];
  expect(recentMeals(meals, 'breakfast').map(({ id }) => id)).toEqual(['oats', 'big bowl', 'bowl']);
});

it('copies a meal to the same time of day across a clock change', () => {
  const eatenAt = Date.parse('2026-03-07T12:30-05:00');
  const meal = loggedMeal({ date: '2026-03-07', eatenAt, offsetMin: -300, notes: 'No rice' });
  const copy = copyMeal(meal, '2026-03-08', newYork);
  expect(copy).not.toHaveProperty('id');
  expect(copy).toMatchObject({
    date: '2026-03-08',
    eatenAt: Date.parse('2026-03-08T12:30-04:00'),
    offsetMin: -240,
    notes: 'No rice',
  });
});

it('repeats a meal today as eaten now, without its notes', () => {
  expect(repeatMeal(loggedMeal({ notes: 'Rushed' }), '2026-03-12', evening, newYork)).toMatchObject(
    {
      date: '2026-03-12',
      eatenAt: evening,
      mealType: 'dinner',
      kcal: 600,
      notes: null,
    },
  );
});

it('keeps a snack a snack', () => {
  const snack = loggedMeal({ mealType: 'snack' });
  expect(repeatMeal(snack, '2026-03-12', evening, newYork).mealType).toBe('snack');
});

it('repeats a meal on an earlier day at its old time', () => {
  expect(repeatMeal(loggedMeal(), '2026-03-11', evening, newYork)).toMatchObject({
    eatenAt: Date.parse('2026-03-11T12:30-04:00'),
    mealType: 'lunch',
  });
});
