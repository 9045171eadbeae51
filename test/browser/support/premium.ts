import { expect, type Page } from '@playwright/test';

/** Buys from the sandbox on the open Paywall, and waits for it to close. */
export async function buyPremium(page: Page) {
  const buy = page.getByRole('button', { name: 'Get Premium' });
  await buy.click();
  await expect(buy).toBeHidden();
}
