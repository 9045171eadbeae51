import { expect, it } from 'vitest';
import { nameKey } from './name-key';

it.each([
  ['Alcohol', ' alcohol '],
  ['Late screens', 'LATE\u00a0 screens'],
  ['Café', 'Cafe\u0301'],
  ['Süßes', 'SÜSSES'],
  ['ΚΑΦΕΣ', 'καφες'],
  ['İçki', 'içki'],
  ['Tea', 'Ｔｅａ\u200b'],
  ['☕', '☕\ufe0f'],
])('takes %j and %j for one name', (one, other) => {
  expect(nameKey(one)).toBe(nameKey(other));
});

it.each([
  ['Año', 'Ano'],
  ['Ice cream', 'Icecream'],
  ['🍷', '🍺'],
])('keeps %j and %j apart', (one, other) => {
  expect(nameKey(one)).not.toBe(nameKey(other));
});
