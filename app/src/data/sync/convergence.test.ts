import { syncRoutes } from '@dawnline/core/api/sync';
import { DAY_MS, HOUR_MS } from '@dawnline/core/time/days';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import { HttpResponse } from 'msw';
import { afterAll, expect, test } from 'vitest';
import { exchangingDevice } from '../../../../test/support/devices';
import { LOGGED_AT, loggedMeal } from '../../../../test/support/log-records';
import { startMemoryApi } from '../../../../test/support/memory-api/memory-api';
import { lastClockReading } from '../store/clock';
import { countUnsentEdits } from '../store/outbox';
import { recordById, storedRecords } from '../store/record-queries';

const IDS = ['a', 'b', 'c', 'd', 'e'];
const DAY = { from: '2026-03-10', to: '2026-03-10' };

let time = LOGGED_AT;
const api = startMemoryApi(() => time);
afterAll(api.close);

const anyStep = fc.record({
  device: fc.nat(2),
  action: fc.constantFrom('save', 'save', 'save', 'remove', 'sync', 'sync', 'sync', 'resetClock'),
  id: fc.constantFrom(...IDS),
  faultOn: fc.constantFrom('push', 'push', 'pull'),
  fault: fc.constantFrom('none', 'requestLost', 'replyLost', 'repeated', 'late', 'editMeanwhile'),
  elapsedMs: fc.integer({ min: 10, max: HOUR_MS }),
});
const clockError = fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS });

async function play(errors: number[], steps) {
  const server = api.signIn();
  const devices = await Promise.all(
    errors.map((_, n) => exchangingDevice(api, server, `device-${n}`, () => time + errors[n])),
  );
  /** The kcal of each meal's last edit in true time, or null if that removed it. */
  const lastEdits = new Map<string, number | null>();
  const strayRequests: (() => Promise<Response>)[] = [];
  const resetClocks = new Set<number>();
  let kcal = 0;

  async function save({ store }, id: string) {
    time += 10;
    await store.save({ meals: [loggedMeal({ id, kcal: ++kcal })] });
    lastEdits.set(id, kcal);
  }

  async function syncWithFault(device, { fault, faultOn, id }) {
    const stray = strayRequests.shift();
    api.network.carry = async (route, handle) => {
      if (route !== syncRoutes[faultOn] || fault === 'none') return handle();
      if (fault === 'editMeanwhile') return handle().finally(() => save(device, id));
      if (fault === 'repeated' || fault === 'late') strayRequests.push(handle);
      if (fault === 'repeated') return handle().then(handle);
      if (fault === 'replyLost') await handle();
      return HttpResponse.error();
    };
    await device.sync().catch((error) => expect(error.code).toBe('unreachable'));
    await stray?.();
  }

  for (const step of steps) {
    const device = devices[step.device];
    const { read, remove } = device.store;
    time += step.elapsedMs;
    if (step.action === 'save') await save(device, step.id);
    if (step.action === 'sync') await syncWithFault(device, step);
    if (step.action === 'remove' && (await read((sql) => recordById(sql, 'meals', step.id)))) {
      await remove('meals', [step.id]);
      lastEdits.set(step.id, null);
    }
    // Without a reading on each side of a reset, no one can tell when an edit was made.
    if (step.action === 'resetClock' && (await read(lastClockReading.read))) {
      if (!resetClocks.has(step.device)) errors[step.device] += (kcal % 2 ? 9 : -9) * DAY_MS;
      resetClocks.add(step.device);
    }
  }

  api.reset();
  for (const device of devices) await device.sync();
  for (const stray of strayRequests) await stray();
  for (const device of devices) await device.sync();
  return { devices, lastEdits, onServer: sortBy(server.records.stored().meals, 'id') };
}

test('three devices with wrong clocks, repeats and lost replies agree on each last edit', async () => {
  const converges = fc.asyncProperty(
    fc.tuple(clockError, clockError, clockError),
    fc.array(anyStep, { minLength: 15, maxLength: 40 }),
    async (errors, steps) => {
      const { devices, lastEdits, onServer } = await play([...errors], steps);

      expect(new Map(onServer.map((m) => [m.id, m.deleted ? null : m.kcal]))).toEqual(lastEdits);
      for (const { store } of devices) {
        const meals = await store.read((sql) => storedRecords(sql, 'meals', IDS));
        expect(sortBy(meals, 'id')).toEqual(onServer);
        expect(await store.read(countUnsentEdits)).toBe(0);
        expect((await store.summaries(DAY))[0].kcalIn).toBe(sum([...lastEdits.values()]) || null);
        await store.close();
      }
    },
  );
  await fc.assert(converges, { numRuns: 40 });
});
