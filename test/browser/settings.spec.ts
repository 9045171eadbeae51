import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import { press, pressInDialog } from './support/buttons';
import { expectAccessible, openDevPanel, openSignedIn } from './support/journeys';
import { buyPremium } from './support/premium';
import { expect, test } from './support/test';

async function setStore(page: Page, mood: string) {
  await openDevPanel(page, 'Billing');
  await pressInDialog(page, mood);
  await pressInDialog(page, 'Close');
}

test('settings change offline, warn before a sign-out, and reach a second device', async ({
  page,
  newDevice,
}) => {
  const email = await openSignedIn(page, { path: '/settings' });
  await expectAccessible(page);
  await page.context().setOffline(true);

  await press(page, /^Calories/);
  await page.getByRole('textbox', { name: 'Daily target' }).fill('25');
  await pressInDialog(page, 'Save');
  await expect(page.getByText(/Enter 500 to 10,000\skcal/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Daily target' }).fill('2 500 kcal');
  await pressInDialog(page, 'Save');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await press(page, 'Sign out');
  await expect(page.getByText('2 changes have not reached your account')).toBeVisible();
  await pressInDialog(page, 'Cancel');

  await press(page, 'How scores are computed');
  await expect(page.getByText('needs at least 7 values')).toBeVisible();
  await expectAccessible(page);

  const pushed = page.waitForResponse('**/sync/push');
  await page.context().setOffline(false);
  await pushed;
  const other = await newDevice();
  await openSignedIn(other, { email, path: '/settings' });
  await expect(other.getByRole('button', { name: /^Calories/ })).toContainText('2,500');
  await expect(other.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('export opens after a verified purchase, and locks again at expiry', async ({ page }) => {
  const email = await openSignedIn(page, { days: 5, path: '/settings' });
  await press(page, /^Export data/);
  await expect(page.getByText('$4.99')).toBeVisible();
  await expectAccessible(page);

  await setStore(page, 'Server refuses');
  await press(page, 'Get Premium');
  await expect(page.getByText('could not be verified')).toBeVisible();
  await setStore(page, 'Succeeds');
  await buyPremium(page);

  const saving = page.waitForEvent('download');
  await press(page, 'Export');
  const zip = await JSZip.loadAsync(await readFile(await (await saving).path()));
  const { user, sleepSessions } = JSON.parse(await zip.file('dawnline.json')!.async('string'));
  expect(user.email).toBe(email);
  expect(sleepSessions.length).toBeGreaterThan(0);
  await expect(page.getByText('Your export is ready')).toBeVisible();

  await openDevPanel(page, 'Billing');
  await pressInDialog(page, 'Expire now');
  await expect(page.getByText('Export is part of Premium')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText(/Premium ended on/)).toBeVisible();
});
