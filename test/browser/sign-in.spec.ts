import type { Page } from '@playwright/test';
import { press } from './support/buttons';
import {
  addressOf,
  expectAccessible,
  mailedCode,
  newEmail,
  openSignedIn,
} from './support/journeys';
import { expect, test } from './support/test';

async function sendCodeTo(page: Page, typed: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(typed);
  await press(page, 'Send code');
}

test('check 1: a new user who skips sources is prompted to connect one', async ({ page }) => {
  const email = newEmail();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: /Know how you woke/ })).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Continue with email');
  await sendCodeTo(page, ` ${email.toUpperCase()} `);
  await page.getByLabel('Sign-in code').fill(`Valid 10 minutes: ${await mailedCode(page, email)}`);
  await expect(page.getByText('Not medical advice')).toBeVisible();
  await press(page, 'I understand');
  await press(page, 'Skip');

  await expect(page.getByText('Connect a source or wear your device overnight')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Connect Sources');
  await expect(page.getByRole('heading', { name: 'Connect Sources' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('each way that email sign-in can fail is explained', async ({ page, context }) => {
  const email = newEmail();
  const alert = page.getByRole('alert');
  await page.goto('/sign-in');

  await sendCodeTo(page, 'name@example');
  await expect(alert).toContainText('Enter an email address');

  await context.setOffline(true);
  await expect(page.getByRole('status')).toContainText('Needs connection');
  await context.setOffline(false);

  await sendCodeTo(page, email);
  const code = page.getByLabel('Sign-in code');
  await code.fill('123');
  await press(page, 'Sign in');
  await expect(alert).toHaveText('Enter all 6 digits.');

  await code.fill((await mailedCode(page, email)) === '000000' ? '111 111' : '000 000');
  await expect(alert).toContainText('wrong or has expired');
  await expect(code).toHaveValue('');
  await expectAccessible(page);

  for (let resent = 0; resent < 4; resent++) {
    const mailed = page.waitForResponse('**/v1/sign-in/email');
    await press(page, 'Send a new code');
    await mailed;
    await expect(page.getByText('A new code is on its way')).toBeVisible();
  }
  await press(page, 'Send a new code');
  await expect(alert).toContainText('Too many tries');

  await press(page, 'Back');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('a revoked token returns to Welcome, and signing in again skips onboarding', async ({
  page,
}) => {
  const pulling = page.waitForRequest('**/v1/sync/pull');
  const email = await openSignedIn(page, { days: 3 });
  await expect(page.getByText(/^Building baseline/)).toBeVisible();

  const { authorization } = (await pulling).headers();
  await page.request.post(`${addressOf(page, 'api')}/v1/sign-out`, { headers: { authorization } });
  await page.reload();
  await expect(page.getByText('You were signed out')).toBeVisible();

  await press(page, 'Continue with email');
  await sendCodeTo(page, email);
  await page.getByLabel('Sign-in code').fill(await mailedCode(page, email));
  await expect(page.getByText(/^Building baseline/)).toBeVisible();
});
