import { accountRoutes } from '@dawnline/core/api/accounts';
import { DAY_MS } from '@dawnline/core/time/days';
import { api, signedOutApp } from '../../../test/support/app-under-test';
import { dailyVital } from '../../../test/support/health-records';
import { LOGGED_AT, loggedMeal } from '../../../test/support/log-records';
import { waitUntil } from '../../../test/support/wait-until';
import { startPublishing } from './publisher';

const hrvOf = (ms: number) => ({ vitals: [dailyVital('hrv_rmssd_ms', '2026-03-10', ms)] });

async function setUp() {
  const clock = { time: LOGGED_AT };
  const [widget, watch] = [jest.fn(), jest.fn()];
  const app = await signedOutApp({ glanceSurfaces: [widget, watch], now: () => clock.time });
  const publish = startPublishing(app.services, app.session);
  const shows = (words: RegExp, surface = watch) =>
    waitUntil(() => words.test(surface.mock.lastCall?.[0].current.spoken));

  const server = api.signIn();
  server.records.save(hrvOf(64));
  await app.session.signIn({ token: server.token, user: server.user });
  const account = app.session.state.getState().account!;
  await shows(/HRV 64/);
  return { ...app, ...account, clock, widget, watch, server, publish, shows };
}

test('a change that arrives by sync is published, and one that alters nothing is not', async () => {
  const { server, sync, store, watch, publish, shows } = await setUp();
  watch.mockClear();
  await store.save({ meals: [loggedMeal()] });
  await publish();
  expect(watch).not.toHaveBeenCalled();

  server.records.save(hrvOf(70));
  await sync.run();
  await shows(/HRV 70/);
});

test('a surface that fails holds up no other, and is tried again with the next sync', async () => {
  const { server, sync, widget, shows } = await setUp();
  widget.mockRejectedValue(new Error('The launcher is busy'));
  server.records.save(hrvOf(70));
  await sync.run();
  await shows(/HRV 70/);

  widget.mockReset();
  await sync.run();
  await shows(/HRV 70/, widget);
});

test('a new day starts empty', async () => {
  const { clock, services, watch, shows } = await setUp();
  clock.time += DAY_MS;
  services.foreground.setState(false);
  await shows(/11/);
  expect(watch.mock.lastCall[0].current.spoken).not.toContain('64');
});

test.each([
  ['signing out', ({ session }) => session.signOut()],
  ['deleting the account', ({ session }) => session.wipe()],
  ['a refused token', ({ api, sync }) => api.call(accountRoutes.signOut).then(sync.run)],
])('%s clears every figure', async (_, leave) => {
  const app = await setUp();
  await leave(app);
  for (const surface of [app.widget, app.watch]) {
    await app.shows(/Open to sign in/, surface);
    expect(JSON.stringify(surface.mock.lastCall)).not.toContain('64');
  }
});
