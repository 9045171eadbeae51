import type { Page } from '@playwright/test';
import { attachAuthenticator } from './support/authenticator';
import { press, pressInDialog } from './support/buttons';
import { expectNamedControls } from './support/controls';
import { connectHealthStore } from './support/health';
import { expectAccessible, newEmail } from './support/journeys';
import { fillIn } from './support/log';
import { buyPremium } from './support/premium';
import { expect, test } from './support/test';

/** A translation key or a placeholder that reached the screen. */
const RAW_WORDS = /\{\{|\$t\(|^(?!intervals)[a-z]+(\.[a-z]\w+)+$|\b(undefined|NaN)\b/;
const CANVAS = { light: 'rgb(250, 249, 246)', dark: 'rgb(11, 11, 13)' };

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function switchTo(page: Page, colorScheme: keyof typeof CANVAS) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('body')).toHaveCSS('background-color', CANVAS[colorScheme]);
}

/** Waits for words that only the loaded screen has, then checks it. Dark differs only in colour. */
async function inspect(page: Page, words: string | RegExp) {
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true });
  await test.step(String(words), async () => {
    await shown(words).last().waitFor();
    await expect(shown(RAW_WORDS)).toHaveCount(0);
    await expectNamedControls(page);
    await expectAccessible(page);
    await switchTo(page, 'dark');
    await expectAccessible(page, 'color-contrast');
    await switchTo(page, 'light');
  });
}

async function visit(page: Page, button: string | RegExp, words: string | RegExp) {
  await press(page, button);
  await inspect(page, words);
  await press(page, /^(Back|Close)$/);
}

async function tourOnboarding(page: Page) {
  await inspect(page, 'Know how');
  await press(page, 'Continue with email');
  await inspect(page, 'No password.');
  await fillIn(page, { Email: newEmail() });
  await visit(page, 'Send code', 'Check your inbox.');
  await press(page, 'Back');
  await press(page, /^New here/);
  await pressInDialog(page, 'Create an account with a passkey');
  await inspect(page, 'Not medical advice');
  await press(page, 'I understand');
  await connectHealthStore(page);
  await inspect(page, /nights · synced/);
  await visit(page, /^Apple Health/, 'What it gives');
  await press(page, 'Continue');
}

async function tourTabs(page: Page) {
  await inspect(page, 'of 100');
  await visit(page, /^Sleep/, 'Efficiency');
  await openTab(page, 'Trends');
  await inspect(page, '30-day average');
  await openTab(page, 'Workouts');
  await inspect(page, /\d workouts? ·/);
  await visit(page, /^(Run|Ride|Strength|Swim)/, 'Intensity');
  await openTab(page, 'Log');
  await inspect(page, 'Nothing logged yet');
  await visit(page, 'Add meal', 'Add a photo');
  await openTab(page, 'Habits');
  await press(page, 'Start logging Caffeine');
  await inspect(page, 'Not logged');
  await openTab(page, 'Ask AI');
  await inspect(page, 'Get Premium');
  await buyPremium(page);
  await press(page, 'Agree and continue');
  await press(page, 'How did my HRV change this week?');
  await inspect(page, 'Sources used');
}

async function tourSettings(page: Page) {
  await press(page, 'Settings');
  await inspect(page, 'Daily targets');
  await visit(page, /^Briefing time/, /^Minute$/);
  await visit(page, /^What the AI may see/, 'Sources it may see');
  await visit(page, /^Export data/, 'Estimated size');
  await visit(page, /^How scores/, 'Starting score');
  await press(page, 'Passkeys and email');
  await inspect(page, /^Added /);
  await visit(page, /^Add an email/, 'check that it is yours');
  await press(page, 'Back');
  await press(page, 'Delete account');
  await inspect(page, 'This cannot be undone.');
  await press(page, 'Delete my account');
  await inspect(page, 'Delete it for good?');
}

test('every screen passes axe in light and dark, and names each control', async ({ page }) => {
  test.slow();
  await attachAuthenticator(page);
  await page.goto('/');
  await tourOnboarding(page);
  await tourTabs(page);
  await tourSettings(page);
});
