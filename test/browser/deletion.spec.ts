import type { Page } from '@playwright/test';
import { press, pressInDialog } from './support/buttons';
import { expectAccessible, mailedCode, openSignedIn } from './support/journeys';
import { expect, test } from './support/test';

async function signInAgain(page: Page, email: string) {
  await expect(page.getByText('This account was deleted')).toBeVisible();
  await press(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await press(page, 'Send code');
  const code = page.getByRole('textbox', { name: 'Sign-in code' });
  await code.waitFor();
  await code.fill(await mailedCode(page, email));
}

async function expectEmpty(page: Page) {
  await expect(page.getByText('Connect a source or wear your device overnight')).toBeVisible();
  await press(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'See Premium' })).toBeVisible();
}

test('check 11: a deleted account comes back empty, and an offline device cannot refill it', async ({
  page,
  newDevice,
}) => {
  const persona = 'premium';
  const email = await openSignedIn(page, { persona, days: 10 });
  const other = await newDevice();
  await openSignedIn(other, { persona, email });
  for (const device of [page, other]) {
    await expect(device.getByRole('heading', { name: 'Last night' })).toBeVisible();
    await press(device, 'Settings');
  }

  await other.context().setOffline(true);
  await other.getByRole('radio', { name: 'Imperial' }).click();
  await expect(other.getByRole('radio', { name: 'Imperial' })).toBeChecked();

  await press(page, 'Delete account');
  await expectAccessible(page);
  await press(page, 'Delete my account');
  await pressInDialog(page, 'Delete everything');
  await signInAgain(page, email);
  await press(page, 'I understand');
  await press(page, /^Skip/);
  await expectEmpty(page);

  await other.context().setOffline(false);
  await signInAgain(other, email);
  await expectEmpty(other);
});
