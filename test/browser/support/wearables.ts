import { expect, type Locator, type Page } from '@playwright/test';
import type { Controls } from '../../../dev/stand-ins/wearables/controls';
import { addressOf } from './journeys';

interface Answers {
  decision?: 'Allow' | 'Deny';
  /** The wording of what not to share. */
  untick?: string[];
  account?: string;
  daysNotUploaded?: number;
}

export function sourceCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export async function openConsent(button: Locator) {
  const [popup] = await Promise.all([button.page().waitForEvent('popup'), button.click()]);
  return popup;
}

/** Presses a Connect or Reconnect button, and answers the consent page that it opens. */
export async function answerConsent(button: Locator, answers: Answers = {}) {
  const { decision = 'Allow', untick = [], account, daysNotUploaded = 0 } = answers;
  const popup = await openConsent(button);
  for (const wording of untick) await popup.getByLabel(wording, { exact: true }).uncheck();
  if (account) await popup.getByLabel('Account number').fill(account);
  await popup.getByLabel('Days not uploaded yet').fill(String(daysNotUploaded));
  await Promise.all([
    popup.waitForEvent('close'),
    popup.getByRole('button', { name: decision }).click(),
  ]);
}

/** From Connect Sources, until the service's history has been read. */
export async function connectWearable(page: Page, name: string, answers?: Answers) {
  await answerConsent(page.getByRole('button', { name: `Connect ${name}`, exact: true }), answers);
  await expect(sourceCard(page, name)).toContainText('· synced');
}

/** Changes the account that this browser is signed in to at a stand-in service. */
export async function controlAccount(page: Page, provider: string, data: Partial<Controls>) {
  const signedIn = (await page.context().cookies()).find(
    ({ name }) => name === `${provider}Account`,
  );
  const path = `/wearables/${provider}/accounts/${signedIn!.value}`;
  await page.request.put(addressOf(page, 'standIns') + path, { data });
}
