import { WEARABLE_PROVIDERS } from '@dawnline/core/sources/providers';
import { hmacHex } from '@dawnline/server/wearables/provider/signatures';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { KEYS } from '../../dev/stand-ins/wearables/service';
import { consentAt, newWearer, redirectOf } from '../support/wearer';
import { deliver, world } from './shared-world';

// Services call these routes, so they are not in the contract that the API's own fuzz test covers.

const { WEBHOOK_SECRET: secret, CLIENT_ID } = KEYS;

const ODD_TEXTS = ['', '\0', '\ud83d', '__proto__', '\r\nx: y', 'x'.repeat(2000)];
const ODD_VALUES = [...ODD_TEXTS, null, -1, 1e308, ...fc.sample(fc.jsonValue(), 4)];

const DELIVERIES = {
  garmin: (userId: unknown, odd: unknown) => ({
    sleeps: [odd, { userId, startTimeInSeconds: odd, durationInSeconds: odd }],
    hrv: [{ userId, callbackURL: odd }],
    dailies: odd,
    activities: [
      {
        userId,
        activityId: odd,
        deviceName: odd,
        startTimeInSeconds: 1.8e9,
        durationInSeconds: 60,
      },
    ],
    userPermissionsChange: [{ userId, permissions: ['\0', odd] }],
  }),
  suunto: (username: unknown, odd: unknown) => ({
    type: 'WORKOUT_CREATED',
    username,
    workout: { workoutKey: odd, startTime: 1.8e12, totalTime: 60 },
  }),
  wahoo: (id: unknown, odd: unknown) => ({
    webhook_token: secret,
    event_type: 'workout_summary',
    user: { id },
    workout_summary: {
      time_zone: odd,
      workout: { id: odd, starts: '2027-01-15T08:00:00Z', minutes: 1 },
    },
  }),
  intervals: (athlete_id: unknown, odd: unknown) => ({
    secret,
    events: [
      odd,
      { athlete_id, type: 'ACTIVITY_DELETED', activity: { id: odd } },
      { athlete_id, type: 'APP_SCOPE_CHANGED', scope: odd },
    ],
  }),
};

const loggedErrors = () => world.server.logLines.filter((line) => JSON.parse(line).level >= 50);

it.each(['garmin', 'suunto', 'wahoo', 'intervals'] as const)(
  'takes or refuses odd %s deliveries, and none stays in the inbox',
  async (provider) => {
    const me = await newWearer(world);
    const { id } = await me.connect(me.accountAt(provider, { days: 0 }));
    const path = `${provider}/webhook${provider === 'garmin' ? `/${secret}` : ''}`;
    const post = (body: string) =>
      deliver(path, body, {
        'garmin-client-id': CLIENT_ID,
        'x-hmac-sha256-signature': hmacHex(secret, body),
      });

    await world.withoutWorker(async () => {
      for (const body of ['', '{', 'null', '[]']) expect(await post(body)).toBeLessThan(500);
      for (const odd of ODD_VALUES) {
        for (const account of [id, odd]) {
          expect(await post(JSON.stringify(DELIVERIES[provider](account, odd)))).toBe(200);
        }
      }
    });
    await world.idle();
    expect(loggedErrors()).toEqual([]);
    expect(await world.server.query('select from wearable_inbox')).toEqual([]);
    expect((await me.pull(false)).changes.connections).toMatchObject([{ accessEndedAt: null }]);
  },
);

it('sends a callback with odd parameters back to the app, and logs none of them', async () => {
  const me = await newWearer(world);
  for (const [index, provider] of WEARABLE_PROVIDERS.entries()) {
    const odd = ODD_TEXTS[index % ODD_TEXTS.length]!;
    const { state } = await me.begin(provider);
    const queries = [
      new URLSearchParams({ state: odd, code: 'a', error: odd }),
      `state=${state}&state=${state}&code=%ff`,
      new URLSearchParams({ state, code: odd }),
    ];
    for (const query of queries) {
      const returned = await redirectOf(
        `${world.server.url}/v1/wearables/${provider}/callback?${query}`,
      );
      expect(returned.href).toMatch(/\/wearables\/return\?error=\w+(&state=[\w-]+)?$/);
    }
    expect(world.server.logLines.join()).not.toContain(state);
  }
  expect(loggedErrors()).toEqual([]);
});

it('does not take one service’s state at another’s callback', async () => {
  const me = await newWearer(world);
  const callback = await consentAt((await me.begin('oura')).authorizeUrl, me.accountAt('oura'));
  const elsewhere = await redirectOf(callback.href.replace('/oura/', '/polar/'));
  expect(elsewhere.search).toBe('?error=expired');
  expect((await redirectOf(callback)).searchParams.has('code')).toBe(true);
});
