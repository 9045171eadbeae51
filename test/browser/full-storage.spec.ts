import { press } from './support/buttons';
import { openSignedIn } from './support/journeys';
import { dayTotal, fillIn } from './support/log';
import { expect, test } from './support/test';

test('a full device says so, keeps what was typed, and saves it once there is room', async ({
  page,
}) => {
  await openSignedIn(page);
  await page.getByText('Connect a source').waitFor();
  await page.getByRole('tab', { name: 'Log' }).click();
  await press(page, 'Add meal');
  await fillIn(page, { Name: 'Lentil soup', Calories: '420' });

  const browser = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await press(page, 'Save meal');
  await expect(page.getByRole('alert')).toContainText('This device is out of storage');

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await press(page, 'Save meal');
  await expect(dayTotal(page, '420')).toBeVisible();
});
