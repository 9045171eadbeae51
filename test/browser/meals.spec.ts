import type { Page } from '@playwright/test';
import { plainImage } from '../support/plain-image';
import { press } from './support/buttons';
import { addressOf, expectAccessible, openSignedIn } from './support/journeys';
import { dayTotal, fillIn } from './support/log';
import { expect, test } from './support/test';

async function pickFromLibrary(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Library');
  await (await chooser).setFiles({ name: 'lunch.png', mimeType: 'image/png', buffer });
}

const photoOf = (page: Page, meal: string) =>
  page.getByRole('group', { name: meal }).getByAltText(`Photo of ${meal}`);

test('check 5: a meal and its photo, added offline, survive a reload and reach a second device', async ({
  page,
  context,
  newDevice,
}) => {
  const email = await openSignedIn(page, { path: '/log' });
  await press(page, 'Add meal');
  await context.setOffline(true);
  await fillIn(page, { Name: 'Salmon bowl', Calories: '600', Protein: '40' });
  await pickFromLibrary(page, await plainImage(2000, 500).png().toBuffer());
  await press(page, 'Save meal');
  await expect(dayTotal(page, '600')).toBeVisible();
  await expect(page.getByText('40 / 120 g')).toBeVisible();

  const api = `${addressOf(page, 'api')}/**`;
  await page.route(api, (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expect(dayTotal(page, '600')).toBeVisible();
  await expect(photoOf(page, 'Salmon bowl')).toHaveJSProperty('naturalWidth', 1600);
  await expect(page.getByText('Saved on this device')).toBeVisible();

  const uploaded = page.waitForResponse((response) => response.request().method() === 'PUT');
  await context.setOffline(true);
  await page.unroute(api);
  await context.setOffline(false);
  await uploaded;
  await expect(page.getByText('Saved on this device')).toBeHidden();

  const second = await newDevice();
  await openSignedIn(second, { email, path: '/log' });
  await expect(dayTotal(second, '600')).toBeVisible();
  await expect(photoOf(second, 'Salmon bowl')).toHaveJSProperty('naturalWidth', 1600);
  await expectAccessible(second);
});

test('check 6: 6000 kcal blocks saving with an inline error, and "12,5" is 12.5 g', async ({
  page,
}) => {
  await openSignedIn(page, { path: '/meal' });
  await fillIn(page, { Name: 'Feast', Calories: '6000', Protein: '1,250' });
  await press(page, 'Save meal');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter 0 to 5,000 kcal.',
    'Do you mean 1.25 or 1250?',
  ]);
  await expect(page.getByRole('textbox', { name: 'Calories' })).toBeFocused();
  await expectAccessible(page);

  await fillIn(page, { Calories: '1,200' });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Protein' })).toBeFocused();
  await fillIn(page, { Protein: '12,5' });
  await press(page, 'Save meal');
  await expect(dayTotal(page, '1,200')).toBeVisible();
  await expect(page.getByText('12.5 / 120 g')).toBeVisible();
});

test('a meal is photographed, copied, repeated, edited, deleted and brought back', async ({
  page,
  context,
}) => {
  await openSignedIn(page, { path: '/log' });
  await press(page, 'Previous week');
  await press(page, 'Add meal');
  await fillIn(page, { Name: 'Oats', Calories: '400' });
  await press(page, 'Close');
  await press(page, 'Keep editing');

  await pickFromLibrary(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toHaveText('That photo could not be used. Try another.');
  await press(page, 'Camera');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await press(page, 'Close');
  await context.grantPermissions(['camera']);
  await press(page, 'Camera');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await press(page, 'Take photo');
  await page.getByAltText('Photo of the meal').waitFor();
  await press(page, 'Save meal');

  await press(page, 'Copy a day');
  await press(page, 'Copy 1 meal');
  await expect(page.getByRole('button', { name: 'Next week' })).toBeDisabled();
  await press(page, 'Recent meals');
  await press(page, /^Log Oats again/);
  await expect(dayTotal(page, '800')).toBeVisible();
  await press(page, 'Undo');
  await expect(dayTotal(page, '400')).toBeVisible();

  await press(page, /Oats/);
  await fillIn(page, { Calories: '450' });
  await press(page, 'Save meal');
  await expect(dayTotal(page, '450')).toBeVisible();
  await press(page, /Oats/);
  await expect(page.getByRole('textbox', { name: 'Calories' })).toHaveValue('450');
  await fillIn(page, { Calories: '999' });
  await press(page, 'Close');
  await press(page, 'Discard');

  await press(page, /Oats/);
  await press(page, 'Delete meal');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await press(page, 'Undo');
  await expect(dayTotal(page, '450')).toBeVisible();
  await expect(photoOf(page, 'Oats')).toBeVisible();
});
