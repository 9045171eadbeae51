import { settingDrafts } from '@dawnline/core/records/settings';
import { datesIn, lastDays } from '@dawnline/core/time/days';
import times from 'lodash/times.js';
import { describe, expect, test } from 'vitest';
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
  stagesFrom,
  writerFor,
} from '../../../test/support/health-phone';

const watch = healthKitWriter(WATCH);
const DATES = datesIn(lastDays(9, TODAY));
const NIGHTS = DATES.map((date) => watch.sleep(stagesFrom(`${date} 00:00`, { light: 420 })));
const asleep = at(`${TODAY} 03:00`);
const ROUTES = [
  watch.rmssd(asleep, 41),
  watch.beats(
    asleep,
    times(40, (beat) => 1000 + (beat % 2) * 125),
  ),
  watch.sdnn(asleep, 83),
];

test('RMSSD and SDNN each have their own baseline', async () => {
  const readings = DATES.flatMap((date) => [
    watch.rmssd(at(`${date} 02:00`), 40),
    watch.sdnn(at(`${date} 02:00`), 90),
  ]);
  const phone = await connectedPhone('healthKit', [...NIGHTS, ...readings]);
  expect((await phone.day()).hrvReadings).toMatchObject([
    { series: { measure: 'rmssd' }, value: 40, baseline: { mean: 40 } },
    { series: { measure: 'sdnn' }, value: 90, baseline: { mean: 90 } },
  ]);
});

test.each([
  [0, 'rmssd', 41],
  [1, 'beatsRmssd', 125],
  [2, 'sdnn', 83],
])(
  'with %i better measures absent, HRV is %s, from sleep alone',
  async (absent, measure, value) => {
    const daytime = watch.sdnn(at(`${TODAY} 10:00`), 20);
    const phone = await connectedPhone('healthKit', [...NIGHTS, ...ROUTES.slice(absent), daytime]);
    expect((await phone.day()).hrvReadings[0]).toMatchObject({ series: { measure }, value });
  },
);

test('an app’s value under the SDNN type, stamped at waking, is its own series', async () => {
  const app = healthKitWriter({ id: 'com.example.strap' });
  const readings = DATES.flatMap((date) => [
    watch.sdnn(at(`${date} 02:00`), 90),
    app.sdnn(at(`${date} 07:00`), 35),
  ]);
  const phone = await connectedPhone('healthKit', [...NIGHTS, ...readings]);
  expect((await phone.day()).hrvReadings).toMatchObject([
    { series: { writer: WATCH.id }, value: 90, baseline: { mean: 90 } },
    { series: { writer: 'com.example.strap', waking: false }, value: 35, baseline: { mean: 35 } },
  ]);
});

test('before iOS 27 the RMSSD type is neither asked for nor read', async () => {
  const phone = await phoneWith('healthKit', [...NIGHTS, ...ROUTES]);
  phone.phone.state.setState({ isOlderSystem: true });
  await phone.connect();
  expect((await phone.day()).hrv).toBe(125);
});

test('a short heartbeat series gives no RMSSD', async () => {
  const phone = await connectedPhone('healthKit', [
    watch.beats(
      asleep,
      times(15, (beat) => 900 + beat),
    ),
  ]);
  expect(await phone.vitals()).toEqual([]);
});

test('preferring the health store prefers the watch that comes through it', async () => {
  const phone = await connectedPhone('healthKit', [...NIGHTS, watch.sdnn(asleep, 83)]);
  const [reading] = await phone.vitals();
  await phone.store.save({
    vitals: [
      { ...reading!, id: 'ring', source: 'oura', writer: '', type: 'hrv_rmssd_ms', value: 44 },
    ],
  });
  expect((await phone.day()).hrv).toBe(44);
  await phone.store.save({ settings: settingDrafts({ preferredSource: 'healthStore' }) });
  expect((await phone.day()).hrv).toBe(83);
});

test('a resting rate that spans midnight is dated by its middle, and a later version replaces it', async () => {
  const spanning = (uuid: string, to: string, bpm: number) => ({
    restingHeartRate: [
      {
        ...watch.restingHr(at('2026-11-09 23:00'), bpm).restingHeartRate![0],
        uuid,
        endDate: iso(at(to)),
      },
    ],
  });
  const phone = await connectedPhone('healthKit', [spanning('early', `${TODAY} 06:00`, 50)]);
  expect((await phone.day()).rhr).toBe(50);
  phone.contents.change(spanning('late', `${TODAY} 18:00`, 54), ['early']);
  await phone.read();
  expect(await phone.vitals()).toMatchObject([{ date: TODAY, value: 54 }]);
});

describe.each(STORES)('energy from %s', (kind) => {
  const [wrist, pocket] = [writerFor(kind, WATCH), writerFor(kind, { id: 'com.example.steps' })];

  test('is one daily total for each writer, which grows through the day', async () => {
    const morning = between(`${TODAY} 08:00`, `${TODAY} 09:00`);
    const phone = await connectedPhone(kind, [
      wrist.energy(morning, 200),
      pocket.energy(morning, 150),
    ]);
    phone.write(wrist.energy(between(`${TODAY} 17:00`, `${TODAY} 18:00`), 120));
    await phone.read();
    expect(await phone.vitals()).toMatchObject([
      { method: 'daily', date: TODAY, writer: 'com.example.steps', value: 150 },
      { method: 'daily', date: TODAY, writer: WATCH.id, value: 320 },
    ]);
    expect((await phone.day()).activeEnergy?.kcal).toBe(320);
  });

  test('follows local midnights across a clock change', async () => {
    const dates = ['2026-10-24', '2026-10-25', '2026-10-26'];
    const phone = await connectedPhone(
      kind,
      dates.flatMap((date) => [
        wrist.energy(between(`${date} 00:05`, `${date} 00:20`), 10),
        wrist.energy(between(`${date} 23:35`, `${date} 23:50`), 100),
      ]),
    );
    expect(await phone.vitals()).toMatchObject(dates.map((date) => ({ date, value: 110 })));
  });
});
