import { attachAuthenticator } from './support/authenticator';
import { press, pressInDialog } from './support/buttons';
import { expectAccessible, mailedCode, newEmail, openSignedIn } from './support/journeys';
import { expect, test } from './support/test';

test('a passkey makes an account, signs in once per challenge, and stays until there is an email', async ({
  page,
  newDevice,
}) => {
  const authenticator = await attachAuthenticator(page);
  await page.goto('/');

  await test.step('a newcomer’s first tap leads to an account', async () => {
    await press(page, 'Sign in with a passkey');
    await press(page, 'Create an account with a passkey');
    await press(page, 'I understand');
    await press(page, /^Skip/);
    await press(page, 'Settings');
  });
  const accountId = page.getByText('Account ID');
  const firstId = await accountId.textContent();

  await test.step('it signs in again, and a replay does not', async () => {
    await press(page, 'Sign out');
    await pressInDialog(page, 'Sign out');
    const sending = page.waitForRequest('**/sign-in/passkey/verify');
    await press(page, 'Sign in with a passkey');
    await press(page, 'Settings');
    await expect(accountId).toHaveText(firstId!);

    const sent = await sending;
    const replay = await page.request.post(sent.url(), { data: sent.postDataJSON() });
    expect(await replay.json()).toMatchObject({ code: 'passkeyRefused' });
  });

  const removeButtons = page.getByRole('button', { name: /^Remove Passkey/ });
  await test.step('the last way in cannot be removed', async () => {
    await press(page, 'Passkeys and email');
    await press(page, 'Add a passkey');
    await expect(page.getByText('This device already has a passkey')).toBeVisible();

    await authenticator.swapForEmpty();
    await press(page, 'Add a passkey');
    await expect(removeButtons).toHaveCount(2);
    await removeButtons.last().click();
    await pressInDialog(page, 'Remove');
    await expect(page.getByText('This passkey is your only way in')).toBeVisible();
    await expect(removeButtons).toHaveCount(0);
    await expectAccessible(page);
  });

  const address = page.getByRole('textbox', { name: 'Email' });
  async function prove(email: string) {
    await address.fill(email);
    await press(page, 'Send code');
    await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await mailedCode(page, email));
  }

  await test.step('another account’s address is refused where it was typed', async () => {
    const taken = await openSignedIn(await newDevice());
    await press(page, /^Add an email/);
    await prove(taken);
    await expect(page.getByText('already has its own Dawnline account')).toBeVisible();
    await expect(address).toHaveValue(taken);
  });

  await test.step('an email frees it', async () => {
    const email = newEmail();
    await prove(email);
    await expect(page.getByRole('group', { name: 'Sign-in codes go to' })).toContainText(email);
    await expect(removeButtons).toHaveCount(1);
  });

  await test.step('the removed passkey no longer signs in', async () => {
    await press(page, 'Back');
    await press(page, 'Sign out');
    await pressInDialog(page, 'Sign out');
    await press(page, 'Sign in with a passkey');
    await expect(page.getByText('no longer belongs to an account')).toBeVisible();
  });
});
