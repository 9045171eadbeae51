import { SYNC_LIMITS, syncRoutes } from '@dawnline/core/api/sync';
import { DAY_MS, MINUTE_MS } from '@dawnline/core/time/days';
import times from 'lodash/times.js';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { exchangingDevice } from '../../../../test/support/devices';
import { dailyVital } from '../../../../test/support/health-records';
import { LOGGED_AT, loggedMeal } from '../../../../test/support/log-records';
import { startMemoryApi } from '../../../../test/support/memory-api/memory-api';
import { ApiError } from '../api/api-error';
import { countUnsentEdits } from '../store/outbox';
import { recordsIn } from '../store/record-queries';
import { discardRefusedEdits, refusedEdits, retryRefusedEdits } from '../store/refused-edits';

let time = LOGGED_AT;
let phoneIsAhead = 0;
const api = startMemoryApi(() => time);
let server, phone, tablet;

beforeEach(async () => {
  phoneIsAhead = 0;
  api.reset();
  server = api.signIn();
  phone = await exchangingDevice(api, server, 'phone', () => time + phoneIsAhead);
  tablet = await exchangingDevice(api, server, 'tablet', () => time);
});
afterAll(api.close);

const pushes = () => api.requests.filter(({ route }) => route === syncRoutes.push);

async function edit(device, kcal: number) {
  time += MINUTE_MS;
  await device.store.save({ meals: [loggedMeal({ kcal })] });
  time += MINUTE_MS;
}

async function agreedKcal() {
  for (const device of [tablet, phone, tablet]) await device.sync();
  const meals = await phone.store.read((sql) => recordsIn(sql, 'meals'));
  expect(await tablet.store.read((sql) => recordsIn(sql, 'meals'))).toEqual(meals);
  return meals[0].kcal;
}

describe.each([DAY_MS, -DAY_MS])('a clock that is out by %i ms', (error) => {
  const histories = {
    'from the start': async () => {
      phoneIsAhead = error;
      await edit(phone, 200);
    },
    'since the last sync': async () => {
      await phone.sync();
      phoneIsAhead = error;
      await edit(phone, 200);
    },
    'until just after the edit': async () => {
      phoneIsAhead = error;
      await phone.sync();
      await edit(phone, 200);
      phoneIsAhead = 0;
    },
  };

  test.each(Object.entries(histories))('%s still beats an earlier edit', async (_, editPhone) => {
    await edit(tablet, 100);
    await editPhone();
    expect(await agreedKcal()).toBe(200);
  });

  test.each(Object.entries(histories))('%s still loses to a later edit', async (_, editPhone) => {
    await editPhone();
    await edit(tablet, 300);
    expect(await agreedKcal()).toBe(300);
  });

  test('only between two syncs still lets an edit replace the device’s own', async () => {
    await edit(phone, 100);
    await phone.sync();
    phoneIsAhead = error;
    await edit(phone, 200);
    phoneIsAhead = 0;
    expect(await agreedKcal()).toBe(200);
  });
});

test('an edit made during a push is kept and sent next', async () => {
  await edit(phone, 100);
  api.network.carry = async (route, handle) => {
    if (route === syncRoutes.push) await edit(phone, 200);
    return handle();
  };
  await phone.sync();
  expect(await phone.store.read(countUnsentEdits)).toBe(1);
  expect(await agreedKcal()).toBe(200);
});

test('a refresh follows the push, so the briefing sees the new records', async () => {
  await edit(phone, 100);
  await phone.sync({ refresh: true });
  expect(api.requests.map(({ body }) => body.refresh ?? 'push')).toEqual([false, 'push', true]);
});

describe('batches', () => {
  const longMeals = (count: number) =>
    times(count, (n) => loggedMeal({ id: `${n}`, notes: '€'.repeat(1000) }));

  test('hold no more records than the server takes, and are pulled page by page', async () => {
    const vitals = times(SYNC_LIMITS.pushRecords + 1, (n) =>
      dailyVital('hrv_sdnn_ms', '2026-03-01', 50, { id: `${n}`, source: 'watch' }),
    );
    await phone.store.save({ vitals });
    await phone.sync();
    await tablet.sync();

    expect(pushes().map(({ body }) => body.changes.vitals.length)).toEqual([5000, 1]);
    expect(await tablet.store.read((sql) => recordsIn(sql, 'vitals'))).toHaveLength(vitals.length);
  });

  test('are measured in bytes, not characters', async () => {
    await phone.store.save({ meals: longMeals(1300) });
    await phone.sync();

    const sizes = pushes().map(({ body }) => Buffer.byteLength(JSON.stringify(body)));
    expect(Math.max(...sizes)).toBeLessThan(SYNC_LIMITS.pushBytes);
    expect(server.records.stored().meals).toHaveLength(1300);
  });

  test('that were read ahead lose no edit made before they leave', async () => {
    await phone.store.save({ meals: [...longMeals(700), loggedMeal({ kcal: 100 })] });
    api.network.carry = async (route, handle) => {
      if (route === syncRoutes.push) await edit(phone, 200);
      return handle();
    };
    await phone.sync();
    expect([pushes().length, await phone.store.read(countUnsentEdits)]).toEqual([2, 1]);

    await phone.sync();
    expect(server.records.stored().meals.find(({ id }) => id === 'meal').kcal).toBe(200);
  });

  test('shrink after a time-out, so that a slow link gets through', async () => {
    await phone.store.save({ meals: longMeals(300) });
    const { call } = phone.api;
    vi.spyOn(phone.api, 'call')
      .mockImplementationOnce(call)
      .mockRejectedValueOnce(new ApiError('timeout', null, ''));
    await expect(phone.sync()).rejects.toMatchObject({ code: 'timeout' });
    await phone.sync();
    expect(pushes()).toHaveLength(2);
  });
});

describe('a refused record', () => {
  const fromOura = dailyVital('hrv_rmssd_ms', '2026-03-10', 60);

  beforeEach(async () => {
    server.records.save({ vitals: [fromOura] });
    await phone.sync();
    await phone.store.save({ vitals: [{ ...fromOura, value: 99 }] });
    await edit(phone, 100);
    await phone.sync();
  });

  test('is listed, blocks nothing and is sent again only on request', async () => {
    expect(await agreedKcal()).toBe(100);
    expect(await phone.store.read(refusedEdits)).toMatchObject([{ record: { value: 99 } }]);
    expect(pushes()).toHaveLength(1);

    await phone.store.transaction(retryRefusedEdits);
    await phone.sync();
    expect(pushes()).toHaveLength(2);
  });

  test('gives way to the server’s version when discarded, even during a pull', async () => {
    api.network.carry = async (_, handle) => {
      api.reset();
      await phone.store.transaction(discardRefusedEdits);
      return handle();
    };
    await phone.sync();
    await phone.sync();

    expect(await phone.store.read(countUnsentEdits)).toBe(0);
    expect(await phone.store.read((sql) => recordsIn(sql, 'vitals'))).toMatchObject([fromOura]);
  });
});
