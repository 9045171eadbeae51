import { MINUTE_MS } from '@dawnline/core/time/days';
import fc from 'fast-check';
import range from 'lodash/range.js';
import { describe, expect, test } from 'vitest';
import { healthKitWriter } from '../../../dev/health/healthkit/writer';
import { readHealthFile } from '../../../dev/health/read-file';
import { joinFiles } from '../../../dev/health/writers';
import {
  STORES,
  WATCH,
  ZONE,
  at,
  between,
  connectedPhone,
  stagesFrom,
  writerFor,
} from '../../../test/support/health-phone';

const NIGHT = stagesFrom('2026-11-09 23:00', { light: 200, deep: 70, awake: 20, rem: 90 });

describe.each(STORES)('%s', (kind) => {
  const watch = writerFor(kind, WATCH);
  const app = writerFor(kind, { id: 'com.example.sleepapp' });

  test('a watch and a sleep app are not added up, and the staged night is kept', async () => {
    const phone = await connectedPhone(kind, [
      app.sleep(stagesFrom('2026-11-09 22:50', { unstaged: 400 })),
      watch.sleep(NIGHT),
    ]);
    expect(await phone.day()).toMatchObject({
      sleepMin: 360,
      sleep: { main: { source: 'watch' } },
    });
    expect(await phone.sleep()).toHaveLength(2);
  });

  test('a whole-night sample adds nothing to the stages under it', async () => {
    const phone = await connectedPhone(kind, [
      watch.sleep(NIGHT),
      watch.sleep(stagesFrom('2026-11-09 23:01', { unstaged: 379 })),
    ]);
    expect(await phone.sleep()).toMatchObject([
      { asleepMin: 360, awakeMin: 20, unstagedMin: null },
    ]);
  });

  test.each([
    [45, 1],
    [60, 1],
    [61, 2],
  ])('halves %i minutes apart make %i session(s), and neither is lost', async (gap, count) => {
    const second = at('2026-11-10 02:00') + gap * MINUTE_MS;
    const phone = await connectedPhone(kind, [
      watch.sleep(stagesFrom('2026-11-09 23:00', { light: 180 })),
      watch.sleep(stagesFrom(second, { rem: 200 })),
    ]);
    expect(await phone.sleep()).toHaveLength(count);
    expect((await phone.day()).sleepMin).toBe(380);
  });

  test('ever longer copies of a night, read one by one, leave one night', async () => {
    const copies = range(1, 7).map((hours) =>
      watch.sleep(stagesFrom('2026-11-09 23:30', { light: hours * 60 })),
    );
    const phone = await connectedPhone(kind, copies.slice(0, 1));
    for (const copy of copies.slice(1)) {
      phone.write(copy);
      await phone.read();
    }
    expect(await phone.sleep()).toMatchObject([{ asleepMin: 360 }]);
  });

  test('stages written as a record each, under a whole-night record, are one night', async () => {
    const phone = await connectedPhone(kind, [
      ...NIGHT.map((stage) => app.sleep([stage])),
      app.sleep(stagesFrom('2026-11-09 23:00', { unstaged: 380 })),
    ]);
    expect(await phone.sleep()).toMatchObject([{ asleepMin: 360, stages: NIGHT }]);
  });

  test('however one writer’s samples overlap, each minute asleep counts once', async () => {
    const piece = fc.record({
      from: fc.nat(600),
      minutes: fc.integer({ min: 1, max: 200 }),
      stage: fc.constantFrom('light', 'deep', 'rem', 'unstaged'),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { minLength: 1 }), async (pieces) => {
        const files = pieces.map(({ from, minutes, stage }) =>
          watch.sleep(stagesFrom(at('2026-11-09 22:00') + from * MINUTE_MS, { [stage]: minutes })),
        );
        const { records } = await readHealthFile(kind, joinFiles(files), ZONE);
        const minutesAsleep = new Set(
          pieces.flatMap(({ from, minutes }) => range(from, from + minutes)),
        );
        expect(records.sleep.reduce((sum, { asleepMin }) => sum + asleepMin, 0)).toBe(
          minutesAsleep.size,
        );
      }),
    );
  });

  test('a nap adds to the day’s sleep and does not move the wake time', async () => {
    const phone = await connectedPhone(kind, [
      watch.sleep(NIGHT),
      watch.sleep(stagesFrom('2026-11-10 13:00', { light: 40 })),
    ]);
    expect(await phone.day()).toMatchObject({
      sleepMin: 400,
      sleep: { main: { end: at('2026-11-10 05:20') } },
    });
  });

  test('sleep counts at every hour of the day, on the date when it ends', async () => {
    for (const hour of range(24)) {
      const end = at('2026-11-08 00:30') + hour * 60 * MINUTE_MS;
      const file = watch.sleep(stagesFrom(end - 300 * MINUTE_MS, { light: 300 }));
      const { records } = await readHealthFile(kind, file, ZONE);
      expect(records.sleep).toMatchObject([{ date: '2026-11-08', asleepMin: 300 }]);
    }
  });

  test('a night keeps the zone in which it was recorded, wherever it is read', async () => {
    const inTokyo = writerFor(kind, { ...WATCH, timeZone: 'Asia/Tokyo' });
    const night = inTokyo.sleep(stagesFrom(at('2026-11-04 23:00', 'Asia/Tokyo'), { light: 420 }));
    const phone = await connectedPhone(kind, [night], { timeZone: 'America/Los_Angeles' });
    expect(await phone.sleep()).toMatchObject([{ date: '2026-11-05', endOffsetMin: 540 }]);
  });

  test.each([ZONE, undefined])(
    'the night the clocks change has both offsets (zone given: %s)',
    async (timeZone) => {
      const writer = writerFor(kind, { ...WATCH, timeZone });
      const phone = await connectedPhone(kind, [
        writer.sleep([{ stage: 'light', ...between('2026-03-28 23:00', '2026-03-29 07:00') }]),
        writer.sleep([{ stage: 'light', ...between('2026-10-24 23:00', '2026-10-25 07:00') }]),
      ]);
      expect(await phone.sleep()).toMatchObject([
        { asleepMin: 420, startOffsetMin: 60, endOffsetMin: 120 },
        { asleepMin: 540, startOffsetMin: 120, endOffsetMin: 60 },
      ]);
    },
  );

  test('a writer that marks the days as awake still has separate nights', async () => {
    const days = ['06', '07', '08'].map((day) =>
      app.sleep(stagesFrom(`2026-11-${day} 23:00`, { light: 480, awake: 960 })),
    );
    const phone = await connectedPhone(kind, days);
    expect((await phone.sleep()).map(({ asleepMin }) => asleepMin)).toEqual([480, 480, 480]);
  });
});

test('time in bed is not sleep, whoever writes it', async () => {
  const [watch, handset] = [
    healthKitWriter(WATCH),
    healthKitWriter({ id: 'com.apple.health.phone' }),
  ];
  const phone = await connectedPhone('healthKit', [
    handset.inBed(between('2026-11-08 22:30', '2026-11-09 07:00')),
    handset.inBed(between('2026-11-09 22:30', '2026-11-10 07:00')),
    watch.inBed(between('2026-11-09 22:45', '2026-11-10 06:00')),
    watch.sleep(NIGHT),
  ]);
  expect(await phone.sleep()).toMatchObject([{ asleepMin: 360, start: at('2026-11-09 23:00') }]);
});

test('a Health Connect session with no stages is unstaged, and out of bed is awake', async () => {
  const [session] = writerFor('healthConnect', WATCH).sleep(NIGHT).SleepSession as {
    stages: object[];
  }[];
  const read = async (stages: object[] | null) =>
    (await readHealthFile('healthConnect', { SleepSession: [{ ...session, stages }] }, ZONE))
      .records.sleep;
  expect(await read(null)).toMatchObject([{ unstagedMin: 380, lightMin: null }]);
  const recoded = session!.stages.map((stage, index) => ({ ...stage, stage: [0, 3, 7, 2][index] }));
  expect(await read(recoded)).toMatchObject([{ unstagedMin: 290, awakeMin: 90 }]);
});
