import { press } from './support/buttons';
import { expectAccessible, openSignedIn } from './support/journeys';
import { fillIn } from './support/log';
import { buyPremium } from './support/premium';
import { expect, test } from './support/test';

function daysAgo(days, options) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'America/New_York' });
  const date = new Date(Date.parse(today) - days * 86_400_000);
  return date.toLocaleDateString('en-GB', { day: 'numeric', ...options, timeZone: 'UTC' });
}

test('check 7: a habit ticked on three days is marked on those dates', async ({ page }) => {
  const ticked = [5, 2, 0];
  await openSignedIn(page, { days: 30, path: '/log?section=habits' });
  await press(page, 'Edit Alcohol');
  await press(page, 'Archive');
  await expect(page.getByRole('button', { name: 'Show archived habits' })).toBeVisible();
  await press(page, 'New habit');
  await fillIn(page, { Name: 'Alcohol' });
  await press(page, 'Save habit');
  const alcohol = page.getByRole('checkbox', { name: 'Alcohol' });
  for (const days of ticked) {
    await page.getByLabel(new RegExp(` ${daysAgo(days, { month: 'long' })}$`)).click();
    await expect(alcohol).not.toBeChecked();
    await alcohol.click();
    await expect(alcohol).toBeChecked();
  }

  await page.getByRole('tab', { name: 'Trends' }).click();
  await press(page, 'Alcohol');
  const chart = page.getByRole('slider', { name: /^HRV/ });
  const dates = ticked.map((days) => daysAgo(days, { month: 'short' }));
  await expect(chart).toHaveAccessibleName(new RegExp(`Alcohol on ${dates.join(', ')}\\.$`));

  const markers = await page.getByTestId('habit-markers').getAttribute('d');
  const centres = [...markers.matchAll(/M([\d.]+) [\d.]+l([\d.]+)/g)].map(([, x, r]) => +x + +r);
  expect(centres).toHaveLength(3);
  for (const [index, x] of centres.entries()) {
    await chart.hover({ position: { x, y: 60 } });
    await expect(chart).toHaveAttribute('aria-valuetext', new RegExp(` ${dates[index]}:.*Alcohol`));
  }
  await expectAccessible(page);

  await chart.press('End');
  await press(page, /^Open the night of/);
  await expect(page.getByRole('group', { name: 'Bedtime' })).toBeVisible();
});

test('check 8: 90 days asks for Premium, and opens after the purchase', async ({ page }) => {
  await openSignedIn(page, { days: 100, path: '/trends' });
  await expect(page.getByRole('heading', { name: 'HRV · 30-day average' })).toBeVisible();
  await page.getByRole('radio', { name: '90 days' }).click();
  await buyPremium(page);
  await expect(page.getByRole('heading', { name: 'HRV · 90-day average' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^After Alcohol.*HRV lower/ })).toBeVisible();

  await page.getByRole('radio', { name: '1 year' }).click();
  await press(page, 'Sleep');
  await expect(page.getByRole('slider', { name: /^Sleep stages/ })).toBeVisible();
  const grid = page.getByRole('slider', { name: /^Recovery on each day/ });
  await grid.press('End');
  await grid.press('ArrowLeft');
  await grid.blur();
  const yesterday = new RegExp(` ${daysAgo(1, { month: 'short' })}:`);
  await expect(grid).toHaveAttribute('aria-valuetext', yesterday);
  await expect(page.getByText(yesterday)).toBeVisible();
  await expectAccessible(page);
});
