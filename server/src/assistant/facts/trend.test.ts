import { expect, it } from 'vitest';
import { askWithoutModel, steadyHistory } from '../../../../test/support/asking-user';
import { loggedEntry, loggedHabit } from '../../../../test/support/log-records';

/** The week's lowest HRV is on 9 March, so `drinkCount` is logged on 8 March. */
async function getTrendText(drinkCount: number) {
  const { text } = await askWithoutModel('hrv trend this week', {
    ...steadyHistory(),
    habits: [loggedHabit('alcohol', 'Alcohol', { kind: 'quantity', unit: 'drinks' })],
    habitEntries: [loggedEntry('alcohol', '2026-03-08', { done: null, amount: drinkCount })],
  });
  return text;
}

it('names a quantity habit logged on the day before the worst night', async () => {
  expect(await getTrendText(2)).toContain('on 9 Mar, the night after you logged “Alcohol”.');
});

it('omits a quantity habit whose amount is 0', async () => {
  expect(await getTrendText(0)).toContain('on 9 Mar.');
});
