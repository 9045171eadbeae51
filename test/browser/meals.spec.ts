import type { Page } from '@playwright/test';
import { plainImage } from '../support/plain-image';
import { press } from './support/buttons';
import { addressOf, expectAccessible, openSignedIn } from './support/journeys';
import { dayTotal, fillIn } from './support/log';
import { expect, test } from './support/test';

const OATS = { Name: 'Oats', Calories: '400' };

async function pickFromLibrary(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Library');
  await (await chooser).setFiles({ name: 'lunch.png', mimeType: 'image/png', buffer });
}

function getMealPhoto(page: Page, mealName: string) {
  return page.getByRole('group', { name: mealName }).getByAltText(`Photo of ${mealName}`);
}

async function addOatsWithPhoto(page: Page) {
  await press(page, 'Add meal');
  await fillIn(page, OATS);
  await pickFromLibrary(page, await plainImage(64, 64).png().toBuffer());
  await page.getByAltText('Photo of the meal').waitFor();
  await press(page, 'Save meal');
  await dayTotal(page, OATS.Calories).waitFor();
}

async function logOatsAgain(page: Page) {
  await press(page, 'Recent meals');
  await press(page, /^Log Oats again/);
}

async function deleteOats(page: Page) {
  await press(page, /Oats/);
  await press(page, 'Delete meal');
}

async function saveOatsCalories(page: Page, calories: string) {
  await press(page, /Oats/);
  await fillIn(page, { Calories: calories });
  await press(page, 'Save meal');
}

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
  await expect(getMealPhoto(page, 'Salmon bowl')).toHaveJSProperty('naturalWidth', 1600);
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
  await expect(getMealPhoto(second, 'Salmon bowl')).toHaveJSProperty('naturalWidth', 1600);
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

test('an unreadable library photo shows an error', async ({ page }) => {
  await openSignedIn(page, { path: '/meal' });
  await pickFromLibrary(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toHaveText('That photo could not be used. Try another.');
});

test('a denied camera permission offers the system settings', async ({ page }) => {
  await openSignedIn(page, { path: '/meal' });
  await press(page, 'Camera');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('the camera takes a photo once a denied permission is granted', async ({ page, context }) => {
  await openSignedIn(page, { path: '/meal' });
  await fillIn(page, OATS);
  await press(page, 'Camera');
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  await press(page, 'Close');

  await context.grantPermissions(['camera']);
  await press(page, 'Camera');
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await press(page, 'Take photo');
  await page.getByAltText('Photo of the meal').waitFor();
  await press(page, 'Save meal');
  await expect(getMealPhoto(page, 'Oats')).toBeVisible();
});

test('"Keep editing" preserves unsaved input', async ({ page }) => {
  await openSignedIn(page, { path: '/meal' });
  await fillIn(page, OATS);
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await press(page, 'Save meal');
  await expect(dayTotal(page, '400')).toBeVisible();
});

test.describe('copying a past day', () => {
  test.beforeEach(async ({ page }) => {
    await openSignedIn(page, { path: '/log' });
    await press(page, 'Previous week');
    await addOatsWithPhoto(page);
    await press(page, 'Copy a day');
    await press(page, 'Copy 1 meal');
  });

  test('navigates to the current week', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('adds its meals and photos to today', async ({ page }) => {
    await page.getByRole('button', { name: 'Next week', disabled: true }).waitFor();
    await expect(dayTotal(page, '400')).toBeVisible();
    await expect(getMealPhoto(page, 'Oats')).toBeVisible();
  });
});

test.describe('a saved meal', () => {
  test.beforeEach(async ({ page }) => {
    await openSignedIn(page, { path: '/log' });
    await addOatsWithPhoto(page);
  });

  test('is logged again from Recent meals', async ({ page }) => {
    await logOatsAgain(page);
    await expect(dayTotal(page, '800')).toBeVisible();
  });

  test('has its repeated entry removed by Undo', async ({ page }) => {
    await logOatsAgain(page);
    await dayTotal(page, '800').waitFor();
    await press(page, 'Undo');
    await expect(dayTotal(page, '400')).toBeVisible();
  });

  test('updates the daily total when edited', async ({ page }) => {
    await saveOatsCalories(page, '450');
    await expect(dayTotal(page, '450')).toBeVisible();
  });

  test('reopens with its edited values', async ({ page }) => {
    await saveOatsCalories(page, '450');
    await dayTotal(page, '450').waitFor();
    await press(page, /Oats/);
    await expect(page.getByRole('textbox', { name: 'Calories' })).toHaveValue('450');
  });

  test('is unchanged by a discarded edit', async ({ page }) => {
    await press(page, /Oats/);
    await fillIn(page, { Calories: '999' });
    await press(page, 'Close');
    await press(page, 'Discard');
    await press(page, /Oats/);
    await expect(page.getByRole('textbox', { name: 'Calories' })).toHaveValue('400');
  });

  test('is removed from the log when deleted', async ({ page }) => {
    await deleteOats(page);
    await expect(page.getByText('Nothing logged yet')).toBeVisible();
  });

  test('is restored with its photo by Undo after deletion', async ({ page }) => {
    await deleteOats(page);
    await page.getByText('Nothing logged yet').waitFor();
    await press(page, 'Undo');
    await expect(dayTotal(page, '400')).toBeVisible();
    await expect(getMealPhoto(page, 'Oats')).toBeVisible();
  });

  test('keeps one photo URI when the photo query refetches', async ({ page }) => {
    const expectedUri = await getMealPhoto(page, 'Oats').getAttribute('src');
    // Opening the editor mounts a second observer of the query, which refetches it.
    await saveOatsCalories(page, '450');
    await dayTotal(page, '450').waitFor();
    await expect(getMealPhoto(page, 'Oats')).toHaveAttribute('src', expectedUri!);
  });
});
