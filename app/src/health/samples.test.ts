import { HOUR_MS, lastDays } from '@dawnline/core/time/days';
import range from 'lodash/range.js';
import { describe, expect, test } from 'vitest';
import { healthKitWriter } from '../../../dev/health/healthkit/writer';
import { watchNights } from '../../../dev/health/nights';
import {
  NOW,
  STORES,
  TODAY,
  WATCH,
  ZONE,
  at,
  connectedPhone,
  stagesFrom,
  writerFor,
} from '../../../test/support/health-phone';
import { countSkipped } from './import/sample-queries';

const NIGHT = stagesFrom(`${TODAY} 00:00`, { light: 400 });

const FAULTS = {
  healthKit: [
    { uuid: 'a', startDate: 'soon' },
    { uuid: 'b', endDate: '2026-11-09T01:00:00Z' },
    { uuid: 'c', value: 17 },
    { uuid: 'd', sourceRevision: null },
    { uuid: 'e', endDate: '4001-01-01T00:00:00Z' },
  ],
  healthConnect: [
    { startTime: 'soon' },
    { endTime: '2026-11-09T01:00:00Z' },
    { stages: [{ stage: 4 }] },
    { stages: [null] },
    { endTime: '2026-12-01T00:00:00Z', stages: [] },
  ].map((fault, index) => ({ ...fault, metadata: { id: `bad-${index}`, dataOrigin: WATCH.id } })),
};

describe.each(STORES)('%s', (kind) => {
  const watch = writerFor(kind, WATCH);

  test('malformed samples are skipped and counted once, and the rest import', async () => {
    const [key, [good]] = Object.entries(watch.sleep(NIGHT))[0]!;
    const phone = await connectedPhone(kind, [
      { [key]: [...FAULTS[kind].map((fault) => ({ ...good, ...fault })), good!] },
      watch.restingHr(at(`${TODAY} 07:00`), 52),
      watch.restingHr(at(`${TODAY} 08:00`), NaN),
      watch.rmssd(at(`${TODAY} 03:00`), -4),
      watch.rmssd(at(`${TODAY} 04:00`), 65_535),
      watch.restingHr(at(`${TODAY} 09:00`), 255),
    ]);
    await phone.connect();
    expect(await phone.day()).toMatchObject({ sleepMin: 400, rhr: 52, hrv: null });
    expect(await phone.store.read(countSkipped)).toBe(9);
  });

  const hourly = (stageAt: (hour: number) => string) =>
    range(56).map((hour) =>
      watch.sleep(stagesFrom(at('2026-11-07 23:00') + hour * HOUR_MS, { [stageAt(hour)]: 60 })),
    );

  test('days marked as awake hour by hour do not chain the nights into one', async () => {
    const phone = await connectedPhone(
      kind,
      hourly((hour) => (hour % 24 < 8 ? 'light' : 'awake')),
    );
    expect((await phone.sleep()).map(({ asleepMin }) => asleepMin)).toEqual([480, 480, 480]);
  });

  test('the samples of a sleep that lasts for days are counted as skipped', async () => {
    const phone = await connectedPhone(
      kind,
      hourly(() => 'light'),
    );
    expect(await phone.sleep()).toEqual([]);
    expect(await phone.store.read(countSkipped)).toBe(56);
  });

  test('no device or source name reaches a record', async () => {
    const file = watchNights(kind, lastDays(3, TODAY), ZONE, NOW);
    const phone = await connectedPhone(kind, [file]);
    const rows = await phone.store.read((sql) => sql.all('select body from records'));
    expect(JSON.stringify(file)).toContain('Owner');
    expect(rows.length).toBeGreaterThan(20);
    expect(JSON.stringify(rows)).not.toContain('Owner');
  });

  test('the watch is connected once it has written something, and gives only that', async () => {
    const phone = await connectedPhone(kind, [
      writerFor(kind, { id: 'com.example.watchface' }).sleep(NIGHT),
    ]);
    expect((await phone.connections())[1]).toMatchObject({
      provider: 'watch',
      status: 'notConnected',
    });
    phone.write(watch.restingHr(at(`${TODAY} 07:00`), 52));
    await phone.read();
    expect(await phone.connections()).toMatchObject([
      { id: 'healthStore:phone', status: 'connected', metrics: ['sleep', 'sleepStages', 'rhr'] },
      { id: 'watch:phone', status: 'connected', metrics: ['rhr'] },
    ]);
    expect((await phone.state()).lastWatchReadingAt).toBe(at(`${TODAY} 07:00`));
  });
});

test.each([
  ['watch', 'Montre', 'Watch6,1', undefined],
  ['watch', 'Montre', 'iPhone15,2', { model: 'Watch' }],
  ['healthStore', 'Apple Watch', 'iPhone15,2', { name: 'Apple Watch', model: 'iPhone' }],
])('HealthKit credits the %s for "%s" on %s', async (source, name, productType, device) => {
  const [sample] = healthKitWriter(WATCH).sleep(NIGHT).sleep!;
  const sourceRevision = { source: { name, bundleIdentifier: 'com.apple.health.1' }, productType };
  const phone = await connectedPhone('healthKit', [
    { sleep: [{ ...sample, sourceRevision, device }] },
  ]);
  expect(await phone.sleep()).toMatchObject([{ source }]);
});

test.each([
  ['GMT+0530', 330],
  ['GMT-0800', -480],
  ['GMT-3', -180],
  ['US/Eastern', -300],
  ['Nowhere/Else', 60],
])(
  'on a phone in Berlin, HealthKit’s zone %s is %i minutes east',
  async (HKTimeZone, endOffsetMin) => {
    const [sample] = healthKitWriter(WATCH).sleep(NIGHT).sleep!;
    const phone = await connectedPhone('healthKit', [
      { sleep: [{ ...sample, metadata: { HKTimeZone } }] },
    ]);
    expect(await phone.sleep()).toMatchObject([{ endOffsetMin }]);
  },
);

test.each([{ stage: 99 }, { endTime: 'soon' }, { endTime: '2026-11-09T01:00:00Z' }])(
  'a Health Connect stage with %o is left out, and its night stays',
  async (fault) => {
    const [night] = writerFor('healthConnect', WATCH).sleep(
      stagesFrom(`${TODAY} 00:00`, { light: 300, deep: 30, rem: 70 }),
    ).SleepSession as { stages: object[] }[];
    Object.assign(night!.stages[1]!, fault);
    const phone = await connectedPhone('healthConnect', [{ SleepSession: [night!] }]);
    expect(await phone.sleep()).toMatchObject([{ asleepMin: 370 }]);
  },
);

test.each(['ab', 'ba'])(
  'of two items for one time, with ids %s, the later version counts',
  async ([first, second]) => {
    const rate = (id: unknown, beatsPerMinute: number, hour: string) => ({
      time: `${TODAY}T00:00:00Z`,
      beatsPerMinute,
      metadata: { id, dataOrigin: WATCH.id, lastModifiedTime: `${TODAY}T${hour}:00:00Z` },
    });
    const android = await connectedPhone('healthConnect', [
      { RestingHeartRate: [rate(first, 58, '06'), rate(second, 54, '15')] },
    ]);
    expect((await android.day()).rhr).toBe(54);

    const [run] = healthKitWriter(WATCH).workout({
      ...NIGHT[0]!,
      type: 'run',
      distanceKm: 60,
    }).workouts!;
    const iphone = await connectedPhone('healthKit', [
      {
        workouts: [
          { ...run, uuid: first, totalDistance: undefined },
          { ...run, uuid: second },
        ],
      },
    ]);
    expect(await iphone.workouts()).toMatchObject([{ distanceKm: 60 }]);
  },
);
