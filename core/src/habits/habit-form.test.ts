import { expect, it } from 'vitest';
import { loggedHabit } from '../../../test/support/log-records';
import { habitFormSchema } from './habit-form';

const schema = habitFormSchema([
  loggedHabit('a', 'Alcohol'),
  loggedHabit('b', 'Sauna', { archived: true }),
]);

it.each([
  [' ALCOHOL ', 'taken'],
  ['\u200b', 'empty'],
])('refuses the name %j as %s', (name, message) => {
  const { error } = schema.safeParse({ name, kind: 'boolean', unit: '' });
  expect(error?.issues).toMatchObject([{ path: ['name'], message }]);
});

it('frees an archived habit’s name, and gives a yes/no habit no unit', () => {
  const fields = schema.parse({ name: 'Sauna ', kind: 'boolean', unit: 'min' });
  expect(fields).toEqual({ name: 'Sauna', kind: 'boolean', unit: null });
});

it('needs a unit for a quantity', () => {
  const { error } = schema.safeParse({ name: 'Water', kind: 'quantity', unit: ' ' });
  expect(error?.issues).toMatchObject([{ path: ['unit'] }]);
});
