import { settingDrafts } from '@dawnline/core/records/settings';
import { press } from './support/buttons';
import { expectAccessible, openSignedIn } from './support/journeys';
import { manyWorkouts } from './support/odd-records';
import { uploadRecords } from './support/records';
import { expect, test } from './support/test';

test('Workouts counts each effort once, and reaches the oldest', async ({ page }) => {
  const card = (name: string) => page.getByRole('group', { name, exact: true });
  const screen = page.getByRole('main');
  await uploadRecords(page, await openSignedIn(page), {
    workouts: manyWorkouts(),
    settings: settingDrafts({ units: 'imperial' }),
  });
  await press(page, 'Sync now');
  await expect(card('Training load')).toContainText(/Spiking100\sacute25\schronic/);
  await card('Training load').click();

  await test.step('the load card', async () => {
    const chart = page.getByRole('slider', { name: /Today: acute 100, chronic 25/ });
    for (const key of ['End', 'ArrowLeft', 'ArrowLeft']) await chart.press(key);
    await expect(chart).toHaveAttribute('aria-valuetext', /acute 60, chronic 15/);
    await expect(screen).toContainText('derived in part from Garmin');
    await expect(card('Run')).toHaveCount(1);
    await expectAccessible(page);
  });

  await test.step('the detail, with every source', async () => {
    await card('Run').click();
    await expect(screen.getByRole('group')).toHaveText([
      'Distance6.21 mi',
      'Pace8:03 /mi',
      'Average HR152 bpm',
      'Max HR178 bpm',
      'Calories640 kcal',
      'Training load40',
    ]);
    await expect(screen).toContainText(/Garmin Forerunner 265 via.*Kept.*Apple Watch.*Set aside/);
    await expectAccessible(page);
    await press(page, 'Back');
  });

  await test.step('on a tablet the detail opens beside the list', async () => {
    await page.setViewportSize({ width: 1180, height: 820 });
    await expect(page.getByRole('heading', { name: 'Run' })).toBeVisible();
    await card('Ride').click();
    await expect(screen).toContainText(/100\smin × 0.6, as no heart rate was recorded/);
    await expect(screen).toContainText('Not available from your sources: Distance, Average HR');
    await expect(page).toHaveURL('/workouts');
  });

  await test.step('older pages load on the way down, and few rows stay mounted', async () => {
    await card('Ride').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 8000);
      await expect(card('Hike')).toContainText('10 Jun 2023', { timeout: 200 });
    }).toPass({ intervals: [50] });
    expect(await card('Walk').count()).toBeLessThan(100);
  });
});
