import { describe, expect, it } from 'vitest';
import { dailyVital, timedSleep, vitalReading } from '../../../test/support/health-records';
import { DEFAULT_SETTINGS } from '../records/settings';
import { addDays } from '../time/days';
import { deriveSummaries } from './derive';

const TODAY = '2026-03-31';
const RMSSD = 'hrv_rmssd_ms';

function today(records, settings = {}) {
  const request = { range: { from: TODAY, to: TODAY }, now: 0 };
  return deriveSummaries(records, {
    ...request,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  })[0];
}

/** One value a day, the last of them today's. */
function nightly(values, more = {}, type = RMSSD) {
  return values.map((value, i) =>
    dailyVital(type, addDays(TODAY, i + 1 - values.length), value, more),
  );
}

const steady = (nights, value) => Array(nights).fill(value);

describe('a night’s HRV', () => {
  const sleep = [timedSleep('2026-03-30T23:00', 480)];
  const readings = Object.entries({
    '2026-03-30T22:59': 200,
    '2026-03-30T23:00': 40,
    '2026-03-31T03:00': 0,
    '2026-03-31T07:00': 60,
    '2026-03-31T11:59': 30,
    '2026-03-31T12:00': 200,
  }).map(([time, value]) => vitalReading(RMSSD, time, value));

  it('is the mean inside the main sleep, ends included and zeros left out', () => {
    expect(today({ sleep, vitals: readings }).hrvReadings).toMatchObject([
      { value: 50, series: { waking: false } },
    ]);
  });

  it('is the source’s own value where it gives one', () => {
    expect(today({ sleep, vitals: [...readings, ...nightly([55])] }).hrv).toBe(55);
  });

  it('comes from the morning, as its own series, on a date with no sleep times', () => {
    const earlier = nightly(steady(10, 80)).slice(0, 8);
    expect(today({ vitals: [...readings, ...earlier] })).toMatchObject({
      hrvReadings: [{ value: 45, series: { waking: true }, baseline: null }],
      recovery: null,
    });
  });
});

describe('baselines', () => {
  it.each([
    [5, 5, null],
    [7, 7, null],
    [8, 7, 50],
  ])('%i nights show %i/7 and score %s', (nights, baselineNights, recovery) => {
    expect(today({ vitals: nightly(steady(nights, 60)) })).toMatchObject({
      baselineNights,
      recovery,
    });
  });

  it('cover the 30 days before, with the sample SD', () => {
    const values = [500, ...steady(15, 50), ...steady(15, 70), 90];
    expect(today({ vitals: nightly(values) }).hrvReadings[0].baseline).toEqual({
      mean: 60,
      sd: expect.closeTo(Math.sqrt(3000 / 29)),
      count: 30,
    });
  });

  it('have an SD of at least 1', () => {
    expect(today({ vitals: nightly([...steady(10, 60), 61]) }).recovery).toBe(67);
  });
});

describe('of several series', () => {
  const sdnn = nightly(steady(20, 90), { source: 'watch' }, 'hrv_sdnn_ms');
  const computed = nightly(steady(20, 45), { source: 'watch' });

  it('one with a baseline comes first, even before the preferred source', () => {
    const vitals = [...sdnn, ...nightly([40, 41])];
    expect(today({ vitals }, { preferredSource: 'oura' })).toMatchObject({ hrv: 90, recovery: 50 });
  });

  it('then the preferred source, then RMSSD, then the longest record', () => {
    const vitals = [...sdnn, ...nightly(steady(10, 40))];
    expect(today({ vitals }, { preferredSource: 'watch' }).hrv).toBe(90);
    expect(today({ vitals }).hrv).toBe(40);
    expect(today({ vitals: [...vitals, ...computed] }).hrv).toBe(45);
  });
});

it('takes the latest resting HR of the date', () => {
  const at = (time, value) => vitalReading('resting_hr_bpm', `${TODAY}T${time}`, value);
  expect(today({ vitals: [at('15:00', 52), at('06:00', 58)] }).rhr).toBe(52);
});

it('tells a day without meals from a logged 0', () => {
  const water = { date: TODAY, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };
  expect(today({})).toMatchObject({ kcalIn: null, proteinG: null, sleepMin: null, hrv: null });
  expect(today({ meals: [water] })).toMatchObject({ kcalIn: 0, proteinG: 0 });
});
