import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { portsFrom, type Ports } from '../../../dev/ports';

export function newEmail() {
  return `${randomUUID()}@example.com`;
}

/** The address of the API or the stand-ins that belong to this page. */
export function addressOf(page: Page, service: keyof Ports) {
  const { hostname, port } = new URL(page.url());
  return `http://${hostname}:${portsFrom(Number(port))[service]}`;
}

/** Opens a screen as a generated user, and gives the email with which a second device can join. */
export async function openSignedIn(
  page: Page,
  { persona = 'free', days = 0, email = newEmail(), path = '/' } = {},
) {
  await page.goto(`${path}#${new URLSearchParams({ login: persona, email, days: String(days) })}`);
  await page.getByRole('heading').first().waitFor();
  return email;
}

export async function mailedCode(page: Page, email: string) {
  const latest = async () => {
    const mails = await (await page.request.get(`${addressOf(page, 'standIns')}/mail`)).json();
    return mails.find(({ to }) => to === email)?.code;
  };
  await expect.poll(latest).toBeTruthy();
  return latest();
}

export async function openDevPanel(page: Page, section: string) {
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('dialog').getByRole('button', { name: section, exact: true }).click();
}

export async function expectAccessible(page: Page, onlyRule?: string) {
  // Sending axe is slow, so a page gets it once.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const options = { resultTypes: ['violations'], runOnly: onlyRule };
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(options)}).then(({ violations }) => violations)`,
  );
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
