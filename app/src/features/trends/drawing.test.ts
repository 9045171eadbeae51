import { datesIn, lastDays } from '@dawnline/core/time/days';
import { expect, it } from 'vitest';
import { gridLayout } from './grid-layout';
import { smoothedValues } from './layers';

const year = datesIn(lastDays(365, '2026-03-31'));

function smoothed(valueOn, changeOn = -1) {
  const points = year.map((_, day) => ({ value: valueOn(day), sourceChanged: day === changeOn }));
  return smoothedValues({ points });
}

it('joins a year logged every other day, and draws nothing beyond its values', () => {
  const line = smoothed((day) => (day >= 100 && day <= 200 && day % 2 === 0 ? 2000 : null));
  expect(line).toEqual(year.map((_, day) => (day >= 100 && day <= 200 ? 2000 : null)));
});

it('never averages across a change of source', () => {
  expect(smoothed((day) => (day < 50 ? 40 : 90), 50).slice(49, 51)).toEqual([40, 90]);
});

it('moves through the grid by months, and stays on real dates', () => {
  const { cellAt, cellBelow } = gridLayout(year, 342);
  const moved = (date, rows) => year[cellBelow(year.indexOf(date), rows)];
  expect(moved('2026-01-15', 1)).toBe('2026-02-15');
  expect(moved('2026-03-31', -1)).toBe('2026-02-28');
  expect(moved('2026-03-10', 1)).toBe('2026-03-10');
  expect([year[cellAt(57, 20)], year[cellAt(0, 0)]]).toEqual(['2025-05-03', '2025-04-01']);
});
