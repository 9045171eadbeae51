import { datesIn, lastDays } from '@dawnline/core/time/days';
import { dateInZone } from '@dawnline/core/time/zones';
import type { Page } from '@playwright/test';
import { mean, sampleStandardDeviation } from 'simple-statistics';
import { demoDay, type DemoDay } from '../../dev/demo/day';
import { watchNights } from '../../dev/health/nights';
import { press } from './support/buttons';
import { choosePhone, connectHealthStore, healthStoreRow } from './support/health';
import { expectAccessible, openDevPanel, openSignedIn } from './support/journeys';
import { expect, test } from './support/test';

const ZONE = 'America/New_York';

const row = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

function duration(minutes: number) {
  return new RegExp(
    `${Math.floor(minutes / 60)}\\sh${minutes % 60 ? `\\s?0?${minutes % 60}\\sm` : ''}`,
  );
}

/** The score of the last day, worked out here from the published formula. */
function scoreOf(days: DemoDay[]) {
  const last = days.at(-1)!;
  const deviation = (key: 'rmssdMs' | 'restingHrBpm') => {
    const prior = days.slice(0, -1).map((day) => day[key]);
    return (last[key] - mean(prior)) / Math.max(1, sampleStandardDeviation(prior));
  };
  const z =
    deviation('rmssdMs') -
    0.5 * deviation('restingHrBpm') +
    (0.3 * (last.sleep.asleepMin - 450)) / 60;
  return Math.max(0, Math.min(100, Math.round(50 + 16.7 * z)));
}

async function expectToday(page: Page, days: DemoDay[]) {
  const { sleep, rmssdMs, restingHrBpm } = days.at(-1)!;
  await expect(page.getByLabel(`Recovery ${scoreOf(days)} of 100`)).toBeVisible();
  await expect(row(page, 'Sleep')).toContainText(duration(sleep.asleepMin));
  await expect(row(page, 'HRV')).toContainText(`${rmssdMs} ms`);
  await expect(row(page, 'Resting HR')).toContainText(`${restingHrBpm} bpm`);
}

for (const store of ['healthKit', 'healthConnect'] as const) {
  test.describe(store, () => {
    test('check 2: ten nights give sleep, HRV, resting HR and a score', async ({ page }) => {
      await choosePhone(page, { store, nights: 10 });
      await openSignedIn(page, { path: '/sources?onboarding=true' });
      await connectHealthStore(page);
      await expect(healthStoreRow(page)).toContainText(/10 nights.*Connected/);
      await expect(page.getByRole('group', { name: /^(Apple Watch|Smartwatch)$/ })).toContainText(
        /last reading.*Connected/i,
      );
      await press(page, 'Continue');
      const dates = datesIn(lastDays(10, dateInZone(Date.now(), ZONE)));
      await expectToday(
        page,
        dates.map((date) => demoDay(date, ZONE)),
      );
    });

    test('check 4: a refusal offers the settings; check 3: five nights build the baseline', async ({
      page,
    }) => {
      await choosePhone(page, { store, nights: 5 });
      await openSignedIn(page, { path: '/sources' });
      await connectHealthStore(page, 'Don’t allow');
      await expect(healthStoreRow(page)).toContainText('Permission denied');

      await press(page, 'Open settings');
      await page.getByRole('switch', { name: /Sleep/ }).click();
      await page.getByRole('switch', { name: /SDNN|Rmssd/ }).click();
      await press(page, 'Back to Dawnline');
      await expect(healthStoreRow(page)).toContainText(/5 nights.*Connected/);
      await press(page, 'Back');
      await expect(page.getByText('Building baseline (5/7)', { exact: true })).toBeVisible();
      await expect(row(page, 'Resting HR')).toContainText('Not available from your sources');
    });
  });
}

test('a watch’s nights reach a second device, and leave it when they are removed', async ({
  page,
  newDevice,
}) => {
  const dates = lastDays(9, '2023-11-08');
  const days = datesIn(dates).map((date) => demoDay(date, ZONE));
  const file = watchNights('healthKit', dates, ZONE, Date.now());
  const email = await openSignedIn(page, { path: '/sources' });
  await openDevPanel(page, 'Health store');
  await page.getByLabel('Health store file').setInputFiles({
    name: 'nights.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(file)),
  });
  await expect(page.getByText('The store holds nights.json')).toBeVisible();
  await press(page, 'Close');
  await connectHealthStore(page);
  await expect(healthStoreRow(page)).toContainText('9 nights');
  await expectAccessible(page);

  const second = await newDevice();
  await openSignedIn(second, { email });
  await expectToday(second, days);
  await row(second, 'Sleep').getByRole('button').click();
  for (const [index, { sleep }] of days.toReversed().entries()) {
    if (index > 0) await press(second, 'Previous night');
    await expect(second.getByRole('main')).toContainText(
      new RegExp(`${duration(sleep.asleepMin).source}.{0,5}asleep`),
    );
  }

  await healthStoreRow(page).getByRole('button').click();
  const preferred = page.getByRole('switch', { name: 'Preferred source' });
  await preferred.click();
  await expect(preferred).toBeChecked();
  await expectAccessible(page);
  await press(page, 'Disconnect');
  const pushed = page.waitForResponse(
    (reply) => reply.request().postData()?.includes('"deleted":true') ?? false,
  );
  await press(page, 'Disconnect and remove data');
  await expect(page.getByRole('button', { name: 'Connect Apple Health' })).toBeVisible();
  await pushed;
  await press(second, 'Back');
  await press(second, 'Sync now');
  await expect(second.getByText('Connect a source or wear your device overnight')).toBeVisible();
});
