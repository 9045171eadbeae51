import { expect, test, vi } from 'vitest';
import { readCase } from './case';
import { replay } from './replay';

const source = 'watch';
const at = (time: string) => `2026-03-10T${time}:00+01:00`;
const span = (start: string, end: string) => ({ start: at(start), end: at(end) });

async function todayOf(given: object) {
  const { days } = await replay(
    readCase({ timeZone: 'Europe/Oslo', today: '2026-03-10', ...given }),
  );
  return days.at(-1)!;
}

test('a null field counts as left out', async () => {
  const today = await todayOf({
    sleep: [{ source, ...span('00:00', '07:00'), stages: null }],
    vitals: [{ source, type: 'hrv_rmssd_ms', value: null, recordedAt: at('03:00') }],
    meals: [{ eatenAt: at('12:00'), kcal: 600, proteinG: null, notes: null }],
    workouts: null,
  });
  expect(today).toMatchObject({ sleepMin: 420, hrv: null, kcalIn: 600 });
});

test('stages may have the names that exports give them', async () => {
  const stages = ['in_bed', 'asleepCore', 'wake', 'REM', 'asleep'].map((stage, hour) => ({
    stage,
    ...span(`0${hour}:00`, `0${hour + 1}:00`),
  }));
  const { sleep } = await todayOf({ sleep: [{ source, ...span('00:00', '05:00'), stages }] });
  expect(sleep).toMatchObject({ asleepMin: 180, main: { lightMin: 60, awakeMin: 60, remMin: 60 } });
});

test('a record with no length is named and skipped, and the rest count', async () => {
  const said = vi.spyOn(console, 'error').mockReturnValue();
  const today = await todayOf({
    sleep: [{ source, ...span('07:00', '01:00') }],
    workouts: [50, 0].map((durationMin) => ({ source, start: at('17:00'), durationMin })),
  });
  expect(today).toMatchObject({ sleepMin: null, workoutCount: 1, acuteLoad: 30 });
  expect(said.mock.calls.join()).toMatch(/sleep\[0].*workouts\[1]/);
  said.mockRestore();
});

test('workouts replace each other only under a real id', async () => {
  const workouts = ['', '', 7, 7].map((externalId, hour) => ({
    source,
    externalId,
    start: at(`1${hour}:00`),
    durationMin: 30,
  }));
  expect((await todayOf({ workouts })).workoutCount).toBe(3);
});
