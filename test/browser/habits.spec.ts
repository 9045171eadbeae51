import { press } from './support/buttons';
import { expectAccessible, openSignedIn } from './support/journeys';
import { fillIn } from './support/log';
import { expect, test } from './support/test';

test('habits are made, logged, archived and restored, and their names stay unique', async ({
  page,
}) => {
  await openSignedIn(page, { path: '/log?section=habits' });
  const caffeine = page.getByRole('button', { name: 'Amount of Caffeine' });
  await press(page, 'Start logging Caffeine');
  await page.getByRole('button', { name: 'More Caffeine' }).click({ clickCount: 3 });
  await expect(caffeine).toHaveText('3');
  await caffeine.click();
  await fillIn(page, { Amount: '1,5 cups' });
  await press(page, 'Save');
  await expect(caffeine).toHaveText('1.5');

  await press(page, 'New habit');
  await fillIn(page, { Name: ' caffeine' });
  await press(page, 'Save habit');
  await expect(page.getByRole('alert')).toHaveText('You already have a habit with this name.');
  await fillIn(page, { Name: 'Alcohol' });
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await press(page, 'Save habit');

  const alcohol = page.getByRole('checkbox', { name: 'Alcohol' });
  await press(page, 'Previous week');
  await alcohol.click();
  await expect(alcohol).toBeChecked();
  await expectAccessible(page);
  await alcohol.click();
  await expect(alcohol).not.toBeChecked();
  await press(page, 'Undo');

  await press(page, 'Edit Alcohol');
  await press(page, 'Archive');
  await expect(alcohol).toBeHidden();
  await press(page, 'Edit Caffeine');
  await fillIn(page, { Name: 'alcohol' });
  await press(page, 'Save habit');
  await press(page, 'Show archived habits');
  await press(page, 'Restore Alcohol');
  await fillIn(page, { Name: 'Wine' });
  await press(page, 'Save habit');
  await expect(page.getByRole('checkbox', { name: 'Wine' })).toBeChecked();
  await press(page, 'Next week');
  await expect(page.getByRole('checkbox', { name: 'Wine' })).not.toBeChecked();
});
