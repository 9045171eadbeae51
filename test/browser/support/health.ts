import type { Page } from '@playwright/test';
import { FIRST_SCENARIO, SCENARIO_KEY, type Scenario } from '../../../dev/app/health/scenario';

/** Sets the phone that the page plays. Call it before the page opens. */
export function choosePhone(page: Page, scenario: Partial<Scenario>) {
  const stored = JSON.stringify({ state: { ...FIRST_SCENARIO, ...scenario }, version: 0 });
  return page.addInitScript(
    ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [SCENARIO_KEY, stored] as const,
  );
}

export function healthStoreRow(page: Page) {
  return page.getByRole('group', { name: /^(Apple Health|Health Connect)$/ });
}

/** On Connect Sources, opens the permission sheet and answers it. */
export async function connectHealthStore(page: Page, answer: 'Allow' | 'Don’t allow' = 'Allow') {
  await healthStoreRow(page)
    .getByRole('button', { name: /^Connect / })
    .click();
  await page.getByRole('dialog').getByRole('button', { name: answer, exact: true }).click();
}
