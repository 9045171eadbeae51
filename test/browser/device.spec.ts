import { accountRoutes } from '@dawnline/core/api/accounts';
import { syncRoutes } from '@dawnline/core/api/sync';
import { press } from './support/buttons';
import { addressOf, openDevPanel, openSignedIn } from './support/journeys';
import { fillIn } from './support/log';
import { expect, test } from './support/test';

const SURFACES = ['iOS widgets', 'Android widget', 'Apple Watch'];

test('the widgets show Today’s score; a refused token clears them and loses no meal', async ({
  page,
  context,
}) => {
  const pull = page.waitForRequest(`**${syncRoutes.pull.path}`);
  const email = await openSignedIn(page, { days: 10 });
  const ring = page.getByRole('img', { name: /^Recovery \d+ of 100/ });
  const [score] = /\d+/.exec((await ring.getAttribute('aria-label'))!)!;

  async function expectSurfacesToShow(words: string) {
    await openDevPanel(page, 'Widgets');
    for (const surface of SURFACES) {
      await expect(
        page.getByRole('img', { name: new RegExp(`${surface}: .*${words}`) }),
      ).toBeAttached();
    }
    await press(page, 'Close');
  }
  await expectSurfacesToShow(`Recovery, ${score} ·`);

  const pushes = `**${syncRoutes.push.path}`;
  await page.route(pushes, (route) => route.abort());
  await page.getByRole('tab', { name: 'Log' }).click();
  await press(page, 'Add meal');
  await fillIn(page, { Name: 'Unsent soup', Calories: '300' });
  await press(page, 'Save meal');
  await page.getByRole('group', { name: 'Unsent soup' }).waitFor();
  await page.request.post(addressOf(page, 'api') + accountRoutes.signOut.path, {
    headers: { authorization: (await pull).headers().authorization },
  });
  await expect(page.getByText('You were signed out')).toBeVisible();
  await expectSurfacesToShow('Open to sign in$');

  const nextTab = await context.newPage();
  const pushed = nextTab.waitForRequest(pushes);
  const opened = openSignedIn(nextTab, { email });
  await expect(nextTab.getByText('Dawnline is open in another tab')).toBeVisible();
  await page.close();
  await opened;
  expect((await pushed).postDataJSON().changes.meals).toMatchObject([{ name: 'Unsent soup' }]);
});
