import { tickEntry } from '@dawnline/core/habits/entries';
import { DAY_MS, MINUTE_MS } from '@dawnline/core/time/days';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { countUnsentEdits } from '@/data/store/outbox';
import { recordsIn } from '@/data/store/record-queries';
import { exchangingDevice } from '../support/devices';
import { LOGGED_AT, loggedHabit, loggedMeal } from '../support/log-records';
import { startTestServer, type TestServer } from '../support/test-server';

type Device = Awaited<ReturnType<typeof exchangingDevice>>;

let now = LOGGED_AT;
let server: TestServer;
let phone: Device;
let tablet: Device;
let fastPhone: Device;

beforeAll(async () => {
  server = await startTestServer({ services: { now: () => now } });
});
beforeEach(async () => {
  const user = await server.signIn();
  phone = await exchangingDevice(server, user, 'phone', () => now);
  tablet = await exchangingDevice(server, user, 'tablet', () => now);
  fastPhone = await exchangingDevice(server, user, 'fast', () => now + DAY_MS);
});
afterAll(() => server.close());

async function sync(...devices: Device[]) {
  for (const device of devices) await device.sync();
  now += MINUTE_MS;
}

async function expectEverywhere(collection: 'meals' | 'habits' | 'habitEntries', live: object[]) {
  await sync(phone, tablet, fastPhone, phone, tablet);
  for (const { store } of [phone, tablet, fastPhone]) {
    expect(await store.read((sql) => recordsIn(sql, collection))).toMatchObject(live);
    expect(await store.read(countUnsentEdits)).toBe(0);
  }
}

it('keeps a meal deleted when a device with an older edit of it reconnects', async () => {
  await phone.store.save({ meals: [loggedMeal()] });
  await sync(phone, tablet);
  await tablet.store.save({ meals: [loggedMeal({ kcal: 700 })] });
  now += MINUTE_MS;
  await phone.store.remove('meals', ['meal']);
  await expectEverywhere('meals', []);
});

it.each([true, false])(
  'lets a later edit beat a clock a day fast (sent first: %s)',
  async (isFirst) => {
    await phone.store.save({ meals: [loggedMeal()] });
    await sync(phone, fastPhone);
    await fastPhone.store.save({ meals: [loggedMeal({ kcal: 700 })] });
    await sync(...(isFirst ? [fastPhone] : []));
    await phone.store.save({ meals: [loggedMeal({ kcal: 800 })] });
    now += MINUTE_MS;
    await expectEverywhere('meals', [{ kcal: 800 }]);
  },
);

it('makes one habit of "Alcohol" and "alcohol ", with a third device’s late entry too', async () => {
  await tablet.store.save({
    habits: [loggedHabit('later', 'alcohol ', { createdAt: LOGGED_AT + 1 })],
    habitEntries: [tickEntry('later', '2026-03-02'), tickEntry('later', '2026-03-03')],
  });
  await sync(tablet, fastPhone);
  await phone.store.save({
    habits: [loggedHabit('first', 'Alcohol')],
    habitEntries: [tickEntry('first', '2026-03-01'), tickEntry('first', '2026-03-02')],
  });
  await sync(phone);
  await fastPhone.store.save({ habitEntries: [tickEntry('later', '2026-03-04')] });

  await expectEverywhere('habits', [{ id: 'first', name: 'Alcohol' }]);
  const entries = [1, 2, 3, 4].map((day) => tickEntry('first', `2026-03-0${day}`));
  await expectEverywhere('habitEntries', entries);
});

it('keeps both habits when their kinds differ, and numbers the later', async () => {
  const counted = { kind: 'quantity', unit: 'drinks', createdAt: LOGGED_AT + 1 } as const;
  await phone.store.save({ habits: [loggedHabit('first', 'Alcohol')] });
  await tablet.store.save({ habits: [loggedHabit('later', 'Alcohol', counted)] });
  await expectEverywhere('habits', [{ name: 'Alcohol' }, { name: 'Alcohol (2)', ...counted }]);
});
