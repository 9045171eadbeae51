import { dailyVital, workoutCopy } from '../support/health-records';
import { press } from './support/buttons';
import { openSignedIn } from './support/journeys';
import { daysAgo, localTime, uploadRecords } from './support/records';
import { expect, test } from './support/test';

const GARMIN = { source: 'healthStore', writer: 'com.garmin.connect.mobile' };
const WATCH = { source: 'watch', writer: 'com.apple.health' };

test('on a small phone, Trends credits its sources and holds still under a scrub', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 800 });
  const email = await openSignedIn(page, { path: '/trends' });
  await expect(page.getByText('Not available from your sources')).toBeVisible();
  await uploadRecords(page, email, {
    vitals: Array.from({ length: 45 }, (_, ago) =>
      ago < 9
        ? dailyVital('hrv_sdnn_ms', daysAgo(ago), 85, WATCH)
        : dailyVital('hrv_rmssd_ms', daysAgo(ago), 50, GARMIN),
    ),
    workouts: [workoutCopy(localTime(daysAgo(2), '18:00'), 50, GARMIN)],
  });
  await page.reload();
  await expect(page.getByText('Garmin · 21 of 30 days')).toBeVisible();
  await expect(page.getByText('49–51')).toBeVisible();
  await expect(page.getByText(/derived in part from Garmin/)).toBeVisible();

  const beneath = page.getByRole('radio', { name: '7 days' });
  const atRest = await beneath.boundingBox();
  await page.getByRole('slider').press('End');
  await expect(page.getByText('Apple Watch (SDNN)')).toBeVisible();
  await expect(page.getByText('84–86')).toBeVisible();
  expect(await beneath.boundingBox()).toEqual(atRest);

  await press(page, 'Load');
  await expect(page.getByText('Garmin · 30 of 30 days')).toBeVisible();

  await page.getByRole('tab', { name: 'Log' }).click();
  const weekDay = page.getByLabel(/^\w+day,? \d+ \w+$/).first();
  expect((await weekDay.boundingBox()).width).toBeGreaterThanOrEqual(44);
});
