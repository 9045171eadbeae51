import type { Locator, Page } from '@playwright/test';

export function button(within: Page | Locator, name: string | RegExp) {
  return within.getByRole('button', { name, exact: true });
}

export function press(page: Page, name: string | RegExp) {
  return button(page, name).last().click();
}

export function pressInDialog(page: Page, name: string) {
  return button(page.getByRole('dialog'), name).click();
}
