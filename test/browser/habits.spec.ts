import { expectAccessible, openSignedIn } from './support/journeys';
import { fillIn, tap } from './support/log';
import { expect, test } from './support/test';

test('habits are made, logged, archived and restored, and their names stay unique', async ({
  page,
}) => {
  await openSignedIn(page, { path: '/log?section=habits' });
  const caffeine = page.getByRole('button', { name: 'Amount of Caffeine' });
  await tap(page, 'Start logging Caffeine');
  await page.getByRole('button', { name: 'More Caffeine' }).click({ clickCount: 3 });
  await expect(caffeine).toHaveText('3');
  await caffeine.click();
  await fillIn(page, { Amount: '1,5 cups' });
  await tap(page, 'Save');
  await expect(caffeine).toHaveText('1.5');

  await tap(page, 'New habit');
  await fillIn(page, { Name: ' caffeine' });
  await tap(page, 'Save habit');
  await expect(page.getByRole('alert')).toHaveText('You already have a habit with this name.');
  await fillIn(page, { Name: 'Alcohol' });
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await tap(page, 'Save habit');

  const alcohol = page.getByRole('checkbox', { name: 'Alcohol' });
  await tap(page, 'Previous week');
  await alcohol.click();
  await expect(alcohol).toBeChecked();
  await expectAccessible(page);
  await alcohol.click();
  await expect(alcohol).not.toBeChecked();
  await tap(page, 'Undo');

  await tap(page, 'Edit Alcohol');
  await tap(page, 'Archive');
  await expect(alcohol).toBeHidden();
  await tap(page, 'Edit Caffeine');
  await fillIn(page, { Name: 'alcohol' });
  await tap(page, 'Save habit');
  await tap(page, 'Show archived habits');
  await tap(page, 'Restore Alcohol');
  await fillIn(page, { Name: 'Wine' });
  await tap(page, 'Save habit');
  await expect(page.getByRole('checkbox', { name: 'Wine' })).toBeChecked();
  await tap(page, 'Next week');
  await expect(page.getByRole('checkbox', { name: 'Wine' })).not.toBeChecked();
});
