import { DAY_MS, HOUR_MS, MINUTE_MS, addDays, lastDays } from '@dawnline/core/time/days';
import { afterAll, describe, expect, test, vi } from 'vitest';
import type { HealthFile } from '../../../../dev/health/contents';
import { healthConnectLibrary } from '../../../../dev/health/health-connect/library';
import { healthConnectWriter } from '../../../../dev/health/health-connect/writer';
import { watchNights } from '../../../../dev/health/nights';
import { HISTORY_PERMISSION } from '../../../../dev/health/phone';
import { exchangingDevice } from '../../../../test/support/devices';
import {
  NOW,
  STORES,
  TODAY,
  WATCH,
  ZONE,
  connectedPhone,
  phoneWith,
  stagesFrom,
  writerFor,
} from '../../../../test/support/health-phone';
import { startMemoryApi } from '../../../../test/support/memory-api/memory-api';
import { healthConnectSource } from '../health-connect/reader';
import type { HealthStore } from '../source';
import { createImporter } from './importer';
import { historyLimit } from './state';

type Device = Awaited<ReturnType<typeof phoneWith>>;

const CUTOFF = NOW - 30 * DAY_MS;
const CUTOFF_DATE = addDays(TODAY, -30);

const watch = healthConnectWriter(WATCH);
const ring = healthConnectWriter({ id: 'com.example.ring' });

const api = startMemoryApi(() => NOW);
afterAll(api.close);

function createHourSpan(hoursAfterCutoff: number) {
  const start = CUTOFF + hoursAfterCutoff * HOUR_MS;
  return { start, end: start + HOUR_MS };
}

/** Old and recent samples, and a night and an energy total whose samples straddle CUTOFF. */
function createHistory(kind: HealthStore = 'healthConnect'): HealthFile[] {
  const writer = writerFor(kind, WATCH);
  const stages = stagesFrom(CUTOFF - 2 * HOUR_MS, { light: 240, deep: 120 });
  return [
    ...[createHourSpan(-2400), createHourSpan(480)].flatMap((span) => [
      writer.sleep(stagesFrom(span.end, { light: 400 })),
      writer.restingHr(span.start, 50),
      writer.workout({ type: 'run', ...span }),
      writer.energy(span, 500),
    ]),
    ...stages.map((stage) => writer.sleep([stage])),
    writer.energy(createHourSpan(-8), 400),
    writer.energy(createHourSpan(1.5), 100),
  ];
}

async function allowAllButHistory(types: string[]) {
  return types.filter((type) => type !== HISTORY_PERMISSION);
}

async function connectWithoutHistory(...options: Parameters<typeof phoneWith>) {
  const device = await phoneWith(...options);
  device.phone.showSheet = allowAllButHistory;
  await device.connect();
  return device;
}

function grantHistory({ phone }: Device) {
  phone.state.setState(({ asked }) => ({ granted: asked }));
}

function revokeHistory({ phone }: Device) {
  phone.showSheet = async () => [];
  phone.state.setState(({ granted }) => ({
    granted: granted.filter((type) => type !== HISTORY_PERMISSION),
  }));
}

async function readWithExpiredToken(device: Device) {
  device.contents.edition = 'second';
  await device.read();
}

async function getRecords(device: Device) {
  const records = await Promise.all([device.sleep(), device.vitals(), device.workouts()]);
  return records.flat().map(({ updatedAt, updatedBy, ...record }) => record);
}

describe.each([
  ['Read history again', (device: Device) => device.connect()],
  ['an expired token', readWithExpiredToken],
])('after history access is revoked, %s', (_trigger, reimport) => {
  const workoutSpan = createHourSpan(2);

  test.each([
    ['keeps old and straddling records', createHistory()],
    [
      'keeps an energy total whose samples all precede the cutoff',
      [ring.energy(createHourSpan(-8), 400), watch.energy(createHourSpan(1.5), 100)],
    ],
    [
      'keeps a workout heart rate whose series starts before the cutoff',
      [
        watch.workout({ type: 'run', ...workoutSpan }),
        watch.heartRate(workoutSpan.start + MINUTE_MS, 160),
        {
          HeartRate: [
            {
              ...watch.heartRate(workoutSpan.start, 120).HeartRate![0],
              startTime: new Date(CUTOFF - HOUR_MS).toISOString(),
            },
          ],
        },
      ],
    ],
  ])('%s', async (_case, files) => {
    const device = await connectedPhone('healthConnect', files);
    const expected = await getRecords(device);

    revokeHistory(device);
    await reimport(device);

    expect(await getRecords(device)).toEqual(expected);
  });
});

describe.each(STORES)('%s without history access', (kind) => {
  test.each([
    ['a new device id', 'second-install'],
    ['the same device id', 'first-install'],
  ])('an empty database with %s keeps the account’s records', async (_case, deviceId) => {
    const session = api.signIn({});
    const first = await exchangingDevice(api, session, 'first-install', () => NOW);
    const original = await connectedPhone(kind, createHistory(kind), {
      store: first.store,
      deviceId: 'first-install',
    });
    await first.sync();
    const { store, sync } = await exchangingDevice(api, session, deviceId, () => NOW);
    await sync();

    const reinstalled = await connectWithoutHistory(kind, createHistory(kind), { store, deviceId });

    expect(await getRecords(reinstalled)).toEqual(await getRecords(original));
  });

  test('the read after a later grant imports the full history', async () => {
    const expected = await getRecords(await connectedPhone(kind, createHistory(kind)));
    const device = await connectWithoutHistory(kind, createHistory(kind));
    device.clock.now += 10 * DAY_MS;
    await device.read();

    grantHistory(device);
    await device.read();

    expect(await getRecords(device)).toEqual(expected);
  });
});

describe('when the oldest readable sample starts at the expected cutoff', () => {
  const stages = stagesFrom(CUTOFF - 4 * HOUR_MS, { light: 250, deep: 60 });
  const files = [
    ...stages.map((stage) => watch.sleep([stage])),
    watch.energy(createHourSpan(-8), 400),
    watch.energy(createHourSpan(1.5), 100),
  ];

  test('the truncated night and energy total are not imported', async () => {
    const device = await connectWithoutHistory('healthConnect', files);

    expect(await getRecords(device)).toEqual([]);
  });

  test('the history limit is reported on later days too', async () => {
    const device = await connectWithoutHistory('healthConnect', files);

    device.clock.now += 10 * DAY_MS;
    await device.read();

    expect(historyLimit(await device.state())).toBe(CUTOFF + DAY_MS);
  });

  test('a later grant imports both in full and clears the limit', async () => {
    const device = await connectWithoutHistory('healthConnect', files);

    grantHistory(device);
    await device.read();

    expect(await device.day(CUTOFF_DATE)).toMatchObject({
      sleepMin: 310,
      activeEnergy: { kcal: 500 },
    });
    expect(historyLimit(await device.state())).toBeNull();
  });
});

describe('on a system that rejects a range before the cutoff', () => {
  async function connectOlderSystem() {
    const device = await phoneWith('healthConnect', createHistory());
    device.phone.state.setState({ isOlderSystem: true });
    device.phone.showSheet = allowAllButHistory;
    await device.connect();
    return device;
  }

  test('the recent window is imported and reported as the limit', async () => {
    const device = await connectOlderSystem();

    expect(await device.sleep()).toHaveLength(1);
    expect(historyLimit(await device.state())).toBe(NOW - 27 * DAY_MS);
  });

  test('a later grant imports the older nights', async () => {
    const device = await connectOlderSystem();

    grantHistory(device);
    await device.read();

    expect(await device.sleep()).toHaveLength(3);
  });
});

test('a reported deletion shortens the oldest night', async () => {
  const samples = stagesFrom(NOW - 100 * DAY_MS, { light: 240, deep: 120 }).map((stage) =>
    watch.sleep([stage]),
  );
  const device = await connectedPhone('healthConnect', samples);

  device.erase(samples[0]!);
  await device.read();

  expect(await device.sleep()).toMatchObject([{ asleepMin: 120 }]);
});

test('a short history is not reported as limited', async () => {
  const device = await connectedPhone('healthConnect', [watch.restingHr(NOW - 10 * DAY_MS, 50)]);

  expect(historyLimit(await device.state())).toBeNull();
});

test('a later grant imports a store that had no readable sample', async () => {
  const device = await connectWithoutHistory('healthConnect', [
    watch.restingHr(NOW - 100 * DAY_MS, 50),
  ]);

  grantHistory(device);
  await device.read();

  expect(await device.vitals()).toMatchObject([{ value: 50 }]);
});

test('a second grant imports a sample that was rewritten while access was revoked', async () => {
  const original = watch.restingHr(NOW - 100 * DAY_MS, 50);
  const device = await connectedPhone('healthConnect', [original]);
  revokeHistory(device);
  device.erase(original);
  device.write(watch.restingHr(NOW - 100 * DAY_MS, 55));
  await device.read();

  grantHistory(device);
  await device.read();

  expect(await device.vitals()).toMatchObject([{ value: 55 }]);
});

async function countIdleReadCalls(storedDayCount: number) {
  const nights = watchNights('healthConnect', lastDays(storedDayCount, TODAY), ZONE, NOW);
  const device = await connectedPhone('healthConnect', [nights]);
  const library = healthConnectLibrary(device.phone, device.contents);
  const source = healthConnectSource(library, { openURL: vi.fn(), openSettings: vi.fn() });
  const importer = createImporter({ ...device, source });
  const readRecords = vi.spyOn(library, 'readRecords');
  const readStream = vi.spyOn(source, 'read');

  await importer.readNew();
  await importer.readHistory();

  return {
    nativeReadCount: readRecords.mock.calls.length,
    windowCount: readStream.mock.calls.length,
  };
}

test('a read with unchanged access makes the same calls for any length of history', async () => {
  const { nativeReadCount } = await countIdleReadCalls(10);

  // The one window is the last week's workouts.
  expect(await countIdleReadCalls(120)).toEqual({ nativeReadCount, windowCount: 1 });
});
