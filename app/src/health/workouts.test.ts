import { describe, expect, test } from 'vitest';
import { healthConnectWriter } from '../../../dev/health/health-connect/writer';
import { healthKitWriter } from '../../../dev/health/healthkit/writer';
import { iso } from '../../../dev/health/writers';
import {
  STORES,
  TODAY,
  WATCH,
  at,
  between,
  connectedPhone,
  phoneWith,
  writerFor,
} from '../../../test/support/health-phone';

const RUN = { type: 'run', ...between(`${TODAY} 17:00`, `${TODAY} 18:00`) } as const;

describe.each(STORES)('%s', (kind) => {
  const watch = writerFor(kind, WATCH);
  const heartRateBy = (id: string) =>
    [
      ['17:10', 140],
      ['17:40', 164],
    ].map(([time, bpm]) => writerFor(kind, { id }).heartRate(at(`${TODAY} ${time}`), Number(bpm)));

  test('a workout has its type, distance, energy and its own writer’s heart rate', async () => {
    const phone = await connectedPhone(kind, [
      watch.workout({ ...RUN, distanceKm: 11.5, kcal: 640.4 }),
      ...heartRateBy(WATCH.id),
      watch.heartRate(at(`${TODAY} 18:30`), 70),
      writerFor(kind, { id: 'com.example.ring' }).heartRate(at(`${TODAY} 17:20`), 90),
    ]);
    expect(await phone.workouts()).toMatchObject([
      {
        type: 'run',
        source: 'watch',
        date: TODAY,
        durationMin: 60,
        distanceKm: 11.5,
        kcal: 640,
        avgHr: 152,
        maxHr: 164,
      },
    ]);
  });

  test('zeros mean missing, so the load falls back on duration', async () => {
    const phone = await connectedPhone(kind, [watch.workout(RUN)]);
    expect(await phone.workouts()).toMatchObject([
      { distanceKm: null, kcal: null, avgHr: null, maxHr: null },
    ]);
    expect((await phone.day()).load).toBe(36);
  });

  test('heart rate that reaches the store after the workout is picked up', async () => {
    const phone = await connectedPhone(kind, [watch.workout(RUN)]);
    phone.write(...heartRateBy(WATCH.id));
    await phone.read();
    expect(await phone.workouts()).toMatchObject([{ avgHr: 152 }]);
  });

  test.each([
    ['com.example.strap', 152],
    ['com.ouraring.oura', null],
  ])(
    'heart rate from %s gives %s, since a service’s data never passes as another’s',
    async (lender, avgHr) => {
      const phone = await connectedPhone(kind, [watch.workout(RUN), ...heartRateBy(lender)]);
      expect(await phone.workouts()).toMatchObject([{ avgHr }]);
    },
  );
});

test('HealthKit’s indoor run is a treadmill run, and its pauses are left out', async () => {
  const [workout] = healthKitWriter(WATCH).workout(RUN).workouts!;
  const indoors = {
    ...workout,
    metadata: { HKIndoorWorkout: true },
    duration: { unit: 's', quantity: 3000 },
  };
  const phone = await connectedPhone('healthKit', [{ workouts: [indoors] }]);
  expect(await phone.workouts()).toMatchObject([{ type: 'treadmill', durationMin: 50 }]);
});

describe('Health Connect', () => {
  const watch = healthConnectWriter(WATCH);
  const allDay = watch.energy(between(`${TODAY} 00:00`, `${TODAY} 20:00`), 2000);
  const otherApp = healthConnectWriter({ id: 'com.example.steps' }).energy(RUN, 300);
  const halves = [
    watch.energy(between(`${TODAY} 17:00`, `${TODAY} 17:30`), 200),
    watch.energy(between(`${TODAY} 17:30`, `${TODAY} 18:00`), 250),
  ];

  test.each([
    ['never a share of an all-day estimate or another app’s', [allDay, otherApp], 0, null],
    [
      'the record that matches it, not added to the total',
      [watch.energy(RUN, 500), allDay, otherApp],
      600,
      500,
    ],
    ['its writer’s short records added up', [...halves, otherApp], 0, 450],
    ['the total where there is no active energy', [allDay], 600, 600],
  ])('a workout’s energy is %s', async (_case, files, totalKcal, kcal) => {
    const phone = await connectedPhone('healthConnect', [
      watch.workout({ ...RUN, kcal: totalKcal }),
      ...files,
    ]);
    expect(await phone.workouts()).toMatchObject([{ kcal }]);
  });

  test('pauses are left out of the duration', async () => {
    const pause = {
      segmentType: 39,
      startTime: iso(at(`${TODAY} 17:20`)),
      endTime: iso(at(`${TODAY} 17:35`)),
    };
    const session = { ...watch.workout(RUN).ExerciseSession![0], segments: [pause] };
    const phone = await connectedPhone('healthConnect', [{ ExerciseSession: [session] }]);
    expect(await phone.workouts()).toMatchObject([{ durationMin: 45 }]);
  });

  test('a workout imports when only exercise is allowed', async () => {
    const phone = await phoneWith('healthConnect', [watch.workout({ ...RUN, distanceKm: 10 })]);
    phone.phone.showSheet = async () => ['ExerciseSession'];
    await phone.connect();
    expect(await phone.workouts()).toMatchObject([{ durationMin: 60, distanceKm: null }]);
  });
});
