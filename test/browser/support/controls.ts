import { expect, type Page } from '@playwright/test';

const CONTROL_ROLES = 'button|link|tab|radio|checkbox|switch|textbox|slider';

/** A scrolling area takes the focus too, but is no control. */
function focusableWithoutRole(page: Page) {
  return page
    .locator('[tabindex="0"]:not([role], button, a, input, textarea):visible')
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).overflowY !== 'auto')
        .map((element) => element.outerHTML),
    );
}

export async function expectNamedControls(page: Page) {
  const tree = await page.locator('body').ariaSnapshot();
  const controls = tree.match(new RegExp(`- '?(${CONTROL_ROLES})\\b.*`, 'g')) ?? [];
  expect(controls).not.toEqual([]);
  // An icon's glyph is no name.
  expect(controls.filter((line) => !/^- '?\w+ "[^"]*[\p{L}\d]/u.test(line))).toEqual([]);
  expect(await focusableWithoutRole(page)).toEqual([]);
}
