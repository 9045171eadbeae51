import { press } from './support/buttons';
import { expectAccessible, openSignedIn } from './support/journeys';
import { everyKindOfNight } from './support/odd-records';
import { uploadRecords } from './support/records';
import { expect, test } from './support/test';

test('Sleep shows each kind of night, back through the whole history', async ({ page }) => {
  const tile = (name: string) => page.getByRole('group', { name, exact: true });
  const stages = page.getByRole('list', { name: 'Stages' }).getByRole('listitem');
  const screen = page.getByRole('main');
  await uploadRecords(page, await openSignedIn(page), { sleep: everyKindOfNight() });
  await press(page, 'Sync now');
  await tile('Sleep').click();

  await test.step('a timeline with a nap and a second source', async () => {
    await press(page, /^Go to/);
    await expect(screen).toContainText(/6\sh\s45\sm\s*asleep.*with 25\sm of naps/);
    await expect(tile('Bedtime')).toContainText('22:30');
    await expect(tile('Efficiency')).toContainText('95');
    await expect(stages).toHaveText([
      /Awake5%20\sm/,
      /REM20%1\sh\s20/,
      /Light50%3\sh\s20/,
      /Deep25%1\sh\s40/,
    ]);
    await expect(screen).toContainText(
      /Naps.*14:00 – 14:25.*Apple Watch.*Kept.*Oura via.*Set aside/,
    );
    await expectAccessible(page);
  });

  await test.step('scrubbing by pointer and keyboard', async () => {
    const hypnogram = page.getByRole('slider', { name: /^Sleep stages/ });
    await hypnogram.hover();
    await expect(hypnogram).toHaveAttribute('aria-valuetext', /^Light · 22:50/);
    await hypnogram.press('ArrowRight');
    await expect(screen).toContainText(/1\sh\s40\sm\s*Deep/);
    await hypnogram.press('Escape');
    await expect(screen).toContainText(/45\sm\s*asleep/);
  });

  await test.step('totals only, then a duration only', async () => {
    await press(page, 'Previous night');
    await expect(page.getByText('Oura gave stage totals for this night')).toBeVisible();
    await expect(stages.nth(1)).toHaveText(/REM20%1\sh\s30/);
    await press(page, 'Previous night');
    const week = page.getByRole('slider', { name: /^Time asleep/ });
    await week.press('End');
    await expect(week).toHaveAttribute('aria-valuetext', /6\sh\s40/);
    await expect(screen).toContainText(/Bedtime and wake timeNot available from your sources/);
  });

  await test.step('across a gap to a night in another zone', async () => {
    await press(page, 'Previous night');
    await press(page, 'Go to 5 Mar 2024');
    await expect(tile('Bedtime')).toContainText('23:15');
    await expect(tile('Wake')).toContainText('06:25');
    await expect(screen).toContainText('(UTC+9)');
    await expect(page.getByRole('button', { name: 'Previous night' })).toBeDisabled();
  });

  await test.step('the calendar', async () => {
    await press(page, /^Choose a night/);
    await expect(page.getByRole('button', { name: / 4 March 2024/ })).toBeDisabled();
    await press(page, 'Next year');
    await press(page, / 9 March 2025/);
    await expect(page).toHaveURL(/date=2025-03-09/);
    await expect(page.getByText('No sleep recorded')).toBeVisible();
  });
});
