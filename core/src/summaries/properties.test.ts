import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import * as make from '../../../test/support/health-records';
import { DEFAULT_SETTINGS } from '../records/settings';
import { addDays, isInRange } from '../time/days';
import { dailySummarySchema, emptySummary, isEmptySummary } from './daily-summary';
import { deriveSummaries } from './derive';
import { inputRange, outdatedRanges } from './reach';

const FIRST = '2026-02-20';
const NOW = Date.parse('2026-06-01');
const everything = { from: addDays(FIRST, -3), to: addDays(FIRST, 80) };

const KINDS = [
  (time, n, more) => ['sleep', make.timedSleep(time, n * 5.1, more)],
  (time, n, more) => [
    'sleep',
    make.stagedSleep(
      time,
      [
        ['deep', n],
        ['rem', n * 2],
      ],
      more,
    ),
  ],
  (time, n, more) => ['sleep', make.untimedSleep(time.slice(0, 10), n * 5, more)],
  (time, n, more) => ['vitals', make.vitalReading('hrv_sdnn_ms', time, n / 1.3, more)],
  (time, n, more) => ['vitals', make.vitalReading('resting_hr_bpm', time, n / 1.1, more)],
  (time, n, more) => ['vitals', make.dailyVital('hrv_rmssd_ms', time.slice(0, 10), n / 0.7, more)],
  (time, n, more) => [
    'workouts',
    make.workoutCopy(time, n, { ...more, avgHr: n % 2 ? 141 : null }),
  ],
  (time, n) => [
    'meals',
    { date: time.slice(0, 10), kcal: n, proteinG: n / 10, carbsG: 0, fatG: 0 },
  ],
];

const history = fc
  .array(
    fc.tuple(
      fc.constantFrom(...KINDS),
      fc.nat(40),
      fc.constantFrom('00:20', '06:00', '14:00', '22:30', '23:40'),
      fc.constantFrom('+00:00', '+12:00', '-11:00'),
      fc.integer({ min: 20, max: 110 }),
      fc.constantFrom('oura', 'watch'),
    ),
    { minLength: 300, maxLength: 400 },
  )
  .map((drawn) =>
    drawn.map(([kind, day, clock, offset, size, source], index) =>
      kind(`${addDays(FIRST, day)}T${clock}${offset}`, size, { source, id: `r${index}` }),
    ),
  );

function summarise(arrivals, range = everything) {
  const records = { sleep: [], vitals: [], workouts: [], meals: [] };
  for (const [collection, record] of arrivals) records[collection].push(record);
  return deriveSummaries(records, { range, settings: DEFAULT_SETTINGS, now: NOW });
}

const check = (...parts) => fc.assert(fc.property(...parts), { numRuns: 15, endOnFailure: true });

afterEach(() => vi.unstubAllEnvs());

it('does not depend on arrival order', () => {
  const shuffled = (all) => fc.shuffledSubarray(all, { minLength: all.length });
  const twoOrders = history.chain((all) => fc.tuple(shuffled(all), shuffled(all)));
  check(twoOrders, ([one, other]) => {
    expect(summarise(one)).toEqual(summarise(other));
  });
});

it('does not depend on the process’s time zone', () => {
  check(history, (arrivals) => {
    const [east, west] = ['Pacific/Kiritimati', 'America/Los_Angeles'].map((zone) => {
      vi.stubEnv('TZ', zone);
      return { hour: new Date(NOW).getHours(), summaries: summarise(arrivals) };
    });
    expect(east.hour).not.toBe(west.hour);
    expect(east.summaries).toEqual(west.summaries);
  });
});

it('needs only the records of the input range', () => {
  check(history, fc.integer({ min: 30, max: 45 }), (arrivals, day) => {
    const range = { from: addDays(FIRST, day), to: addDays(FIRST, day) };
    const near = arrivals.filter(([, { date }]) => isInRange(date, inputRange(range)));
    expect(summarise(near, range)).toEqual(summarise(arrivals, range));
  });
});

it('changes only inside the outdated ranges', () => {
  check(history, ([added, ...stored]) => {
    const [collection, { date }] = added;
    const touched = collection === 'meals' ? { meals: [date] } : { health: [date] };
    const ranges = outdatedRanges({ health: [], meals: [], ...touched });
    const isUntouched = (summary) => !ranges.some((range) => isInRange(summary.date, range));
    expect(summarise([added, ...stored]).filter(isUntouched)).toEqual(
      summarise(stored).filter(isUntouched),
    );
  });
});

it('gives valid summaries, and calls empty only what an empty summary can stand for', () => {
  check(history, (arrivals) => {
    for (const summary of summarise(arrivals)) {
      expect(dailySummarySchema.parse(summary)).toEqual(summary);
      if (isEmptySummary(summary)) expect(summary).toEqual(emptySummary(summary.date, NOW));
    }
  });
});
