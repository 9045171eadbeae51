import { newAccountId } from '../../dev/stand-ins/wearables/accounts';
import { button } from './support/buttons';
import { expectAccessible, openDevPanel, openSignedIn } from './support/journeys';
import { expect, test } from './support/test';
import {
  answerConsent,
  connectWearable,
  controlAccount,
  openConsent,
  sourceCard,
} from './support/wearables';

test('check 10: a revoked token asks for Reconnect, others still sync, and the gap is filled', async ({
  page,
}) => {
  const [oura, polar] = [sourceCard(page, 'Oura'), sourceCard(page, 'Polar')];
  await openSignedIn(page, { path: '/sources' });
  await connectWearable(page, 'Oura', { daysNotUploaded: 20 });
  await connectWearable(page, 'Polar', { daysNotUploaded: 3 });
  await expect(oura).toContainText('70 nights');
  await expect(polar).toContainText('25 nights');

  await controlAccount(page, 'polar', { lagDays: 1 });
  await openDevPanel(page, 'Wearables');
  await button(page, 'Revoke token of Oura').click();
  await expect(oura).toContainText(/Access ended on.*Error.*Your history is safe/);
  await expect(oura.getByRole('button', { name: 'Reconnect Oura' })).toBeVisible();
  await expect(polar).toContainText(/27 nights.*Connected/);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page.getByText('Oura has stopped syncing')).toBeVisible();
  await expect(page.getByText('No HRV from last night')).toBeVisible();
  await answerConsent(button(page, 'Reconnect Oura'));
  await expect(page.getByLabel(/Recovery \d+ of 100/).first()).toBeVisible();
  await expect(page.getByText('Oura has stopped syncing')).toBeHidden();

  await page.goto('/sources');
  await expect(oura).toContainText(/90 nights.*Connected/);
});

test('each way through a consent page has a clear outcome, on to disconnecting', async ({
  page,
}) => {
  const garmin = sourceCard(page, 'Garmin');
  const connect = button(page, 'Connect Garmin');
  await openSignedIn(page, { path: '/sources' });

  await (await openConsent(connect)).close();
  await expect(garmin).toContainText('Connecting was cancelled');
  await answerConsent(connect, { decision: 'Deny' });
  await expect(garmin).toContainText('Access was not allowed');
  await connectWearable(page, 'Garmin', { untick: ['Workouts'] });
  await expect(garmin).toContainText(/30 nights.*Only part of your Garmin data is shared/);

  await garmin.getByRole('button').click();
  await expect(page.getByText('Not shared', { exact: true })).toBeVisible();
  const account = newAccountId();
  await answerConsent(page.getByRole('button', { name: 'Change what is shared' }), { account });
  await button(page, 'Replace the earlier history').click();
  await expect(page.getByText('Not shared', { exact: true })).toBeHidden();
  await expect(page.getByText(/History since/)).toBeVisible();

  await button(page, 'Disconnect').click();
  await button(page, 'Disconnect and keep data').click();
  await button(page, 'Remove its data').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Nothing has come from here yet')).toBeVisible();
});
