import { WEARABLE_PROVIDERS, type WearableProvider } from '@dawnline/core/sources/providers';
import { DAY_MS } from '@dawnline/core/time/days';
import { connectionOf } from '@dawnline/server/wearables/engine/connection';
import { grantsOf } from '@dawnline/server/wearables/engine/grants';
import { takeLease, type Lease } from '@dawnline/server/wearables/engine/lease';
import { readWindow } from '@dawnline/server/wearables/engine/read-window';
import { afterFault } from '@dawnline/server/wearables/engine/transitions';
import { asFault } from '@dawnline/server/wearables/provider/fault';
import fc from 'fast-check';
import compact from 'lodash/compact.js';
import { expect, it, onTestFinished, vi } from 'vitest';
import { newWearer } from '../support/wearer';
import { withSettings, world } from './shared-world';

type Fault = () => Response;

const FAULTS_EACH = Math.ceil(1000 / WEARABLE_PROVIDERS.length);

const answer =
  (status: number, body: unknown, headers = {}): Fault =>
  () =>
    new Response(typeof body === 'string' ? body : JSON.stringify(body), { status, headers });

const failure =
  (error: Error): Fault =>
  () => {
    throw error;
  };

const ANYWHERE: Fault[] = [
  failure(new TypeError('fetch failed')),
  failure(new DOMException('Timed out', 'TimeoutError')),
  ...[408, 500, 502, 503, 504].flatMap((status) => [
    answer(status, ''),
    answer(status, { error: 'invalid_grant' }),
  ]),
  answer(429, '', { 'retry-after': '120' }),
  answer(429, { error: 'slow_down' }, { 'retry-after': 'soon' }),
  answer(400, { error: 'temporarily_unavailable' }),
  answer(302, '', { location: '/maintenance' }),
  answer(403, '<h1>Checking your browser</h1>'),
  answer(400, '<h1>Bad Request</h1>'),
  answer(200, '<h1>Back shortly</h1>'),
  answer(200, '{"data":[{"id":'),
];

const PARTICULAR: Partial<Record<WearableProvider, Fault[]>> = {
  withings: [601, 522, 2554, 503].map((status) => answer(200, { status, body: {} })),
  suunto: [
    answer(401, 'RateLimitExceeded'),
    answer(401, 'SubscriptionKeyInvalid'),
    answer(403, 'Out of quota'),
  ],
};

it('takes a thousand passing faults, in refreshes and reads, without one false Reconnect', async () => {
  const { services } = world.server;
  withSettings({ WEARABLE_HISTORY_DAYS: 1 });
  const wearers = await Promise.all(
    WEARABLE_PROVIDERS.map(async (provider) => {
      const me = await newWearer(world);
      await me.connect(me.accountAt(provider, { days: 0 }));
      const fault = fc.constantFrom(...ANYWHERE, ...(PARTICULAR[provider] ?? []));
      // A sound call before some faults lets a refresh through, so that the read after it fails.
      const script = fc
        .sample(fc.tuple(fc.boolean(), fault), FAULTS_EACH)
        .flatMap(([isLate, each]) => (isLate ? [null, each] : [each]));
      return { me, provider, script };
    }),
  );
  const realFetch = fetch;
  vi.stubGlobal('fetch', async (url: string, init: RequestInit) => {
    const { script } = wearers.find(({ provider }) =>
      url.startsWith(`${world.standInUrl}/${provider}`),
    )!;
    return script.shift()?.() ?? realFetch(url, init);
  });
  onTestFinished(() => void vi.unstubAllGlobals());

  /** A day on, every token has expired. The leases are taken once, which keeps this quick. */
  function readAllNextDay(leases: Lease[]) {
    world.clock.now += DAY_MS;
    return Promise.all(
      leases.map(async (lease) => {
        const [grant] = await grantsOf(services.database, lease.grant.userId);
        const { failure } = await readWindow(services, { ...lease, grant: grant! }).catch(
          (failure) => ({ failure }),
        );
        if (!failure) return 'read';
        const { state } = afterFault(grant!.state, asFault(failure), lease.situation);
        return connectionOf({ ...grant!, state }).status;
      }),
    );
  }

  await world.withoutWorker(async () => {
    world.clock.now += DAY_MS;
    const leases = compact(
      await Promise.all(
        wearers.map(({ me, provider }) => takeLease(services, { userId: me.user.id, provider })),
      ),
    );
    while (wearers.some(({ script }) => script.length > 0)) {
      expect(await readAllNextDay(leases)).not.toContain('error');
    }
    expect(await readAllNextDay(leases)).toEqual(wearers.map(() => 'read'));
  });
});
