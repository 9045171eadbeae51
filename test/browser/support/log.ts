import type { Page } from '@playwright/test';

export async function fillIn(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
}

/** The calorie ring, when it shows this total. */
export function dayTotal(page: Page, kcal: string) {
  return page.getByRole('img', { name: new RegExp(`^${kcal} of `) });
}
