import range from 'lodash/range.js';
import { expect, test } from 'vitest';
import { loggedHabit, loggedMeal } from '../../../test/support/log-records';
import { splitForPipelining } from './split-changes';

const habits = [loggedHabit('tea', 'Tea')];

test('a small write stays in one part', () => {
  const changes = { meals: [loggedMeal()], habits };
  expect(splitForPipelining(changes)).toEqual([changes]);
});

test('a large write is split into growing parts that hold each record once, in order', () => {
  const meals = range(3999).map((index) => loggedMeal({ id: `meal-${index}` }));
  expect(splitForPipelining({ meals, habits })).toEqual([
    { meals: meals.slice(0, 250) },
    { meals: meals.slice(250, 1000) },
    { meals: meals.slice(1000), habits },
  ]);
});
