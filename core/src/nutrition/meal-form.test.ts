import { expect, it } from 'vitest';
import { loggedMeal } from '../../../test/support/log-records';
import { blankMealForm, mealFormOf, mealFormSchema } from './meal-form';

const filled = { ...blankMealForm('2026-03-10', '07:40'), name: ' Oats ', kcal: '0' };

it('reads protein typed as "12,5" as 12.5 g, and blank macros as none', () => {
  expect(mealFormSchema.parse({ ...filled, proteinG: '12,5' })).toMatchObject({
    name: 'Oats',
    mealType: 'breakfast',
    kcal: 0,
    proteinG: 12.5,
    fatG: 0,
    notes: null,
  });
});

it.each([
  ['name', 'x'.repeat(80), 'x'.repeat(81)],
  ['kcal', '5000', '5001'],
  ['kcal', '0', ''],
  ['carbsG', '500', '500,1'],
  ['fatG', '0', '-1'],
  ['notes', 'x'.repeat(1000), 'x'.repeat(1001)],
])('holds %s to its limit', (field, allowed, refused) => {
  expect(mealFormSchema.safeParse({ ...filled, [field]: allowed }).success).toBe(true);
  const { error } = mealFormSchema.safeParse({ ...filled, [field]: refused });
  expect(error?.issues).toMatchObject([{ path: [field] }]);
});

it('saves an untouched form as the meal it came from', () => {
  const meal = loggedMeal({ proteinG: 12.125, notes: 'With lime' });
  const { time, ...fields } = mealFormSchema.parse(mealFormOf(meal));
  expect(time).toBe('12:30');
  expect(meal).toMatchObject(fields);
});
