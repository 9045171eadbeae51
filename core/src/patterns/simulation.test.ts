import { randomLcg, randomNormal } from 'd3-random';
import { describe, expect, it } from 'vitest';
import { deriveSummaries } from '../summaries/derive';
import { DEFAULT_SETTINGS } from '../records/settings';
import { addDays, datesIn, lastDays } from '../time/days';
import { dailyVital, untimedSleep } from '../../../test/support/health-records';
import { habitPatterns } from './habit-patterns';

const USERS = 200;
const range = lastDays(90, '2026-06-30');
const dates = datesIn(range);

/** Unit-variance noise that lingers, on a level that wanders and swings with the season. */
function signal(random, carryOver) {
  const normal = randomNormal.source(random)();
  const phase = random() * 2 * Math.PI;
  let noise = normal();
  let level = 0;
  return dates.map((_, day) => {
    noise = carryOver * noise + Math.sqrt(1 - carryOver ** 2) * normal();
    level += 0.08 * normal();
    return noise + level + 0.5 * Math.sin(phase + day / 20);
  });
}

function onNights(random, count, firstNight = 0) {
  const order = dates.map((_, night) => ({ night, lot: random() })).slice(firstNight);
  const chosen = order.sort((a, b) => a.lot - b.lot).slice(0, count);
  return dates.map((_, night) => chosen.some((pick) => pick.night === night));
}

function inStreaks(random) {
  let on = false;
  return dates.map(() => (on = random() < 0.15 ? !on : on));
}

/** The first schedule lowers HRV by `effectSd`. */
function patternsOfUser(random, schedules, effectSd) {
  const [hrv, rhr, sleep] = [0.3, 0.8, 0.1].map((carryOver) => signal(random, carryOver));
  const records = {
    sleep: dates.map((date, i) => untimedSleep(date, 440 + 40 * sleep[i])),
    vitals: dates.flatMap((date, i) => [
      dailyVital('hrv_rmssd_ms', date, 70 + 8 * (hrv[i] - (schedules[0][i] ? effectSd : 0))),
      dailyVital('resting_hr_bpm', date, 55 + 3 * rhr[i]),
    ]),
  };
  return habitPatterns({
    habits: schedules.map((_, id) => ({ id: `h${id}`, kind: 'boolean' })),
    entries: schedules.flatMap((days, id) =>
      days.map((done, i) => ({
        habitId: `h${id}`,
        date: addDays(dates[i], -1),
        done,
        amount: null,
      })),
    ),
    summaries: deriveSummaries(records, { range, settings: DEFAULT_SETTINGS, now: 0 }),
    range,
  });
}

function shareOfUsers(schedulesOf, effectSd, holds) {
  const random = randomLcg(0.2027);
  let count = 0;
  for (let user = 0; user < USERS; user++) {
    if (holds(patternsOfUser(random, schedulesOf(random), effectSd))) count++;
  }
  return count / USERS;
}

const threeHabits = (random) => [20, 45, 30].map((count) => onNights(random, count));

describe('with drift and day-to-day correlation', () => {
  it.each([
    ['three scattered habits', threeHabits],
    ['a habit kept daily from half-way', () => [dates.map((_, night) => night >= 45)]],
    ['a habit kept now and then from half-way', (random) => [onNights(random, 20, 45)]],
    ['a habit that comes in streaks', (random) => [inStreaks(random)]],
  ])('at most 1 user in 20 sees a false pattern in %s', (_, schedulesOf) => {
    const anyPattern = (all) => all.some(({ verdict }) => ['higher', 'lower'].includes(verdict));
    expect(shareOfUsers(schedulesOf, 0, anyPattern)).toBeLessThanOrEqual(0.05);
  });

  it.each([
    ['alone', (random) => [onNights(random, 20)]],
    ['among three habits', threeHabits],
  ])('a 1 SD effect on 20 of 90 nights, %s, is found for 4 users in 5', (_, schedulesOf) => {
    const found = ([hrvOfFirst]) => hrvOfFirst.verdict === 'lower';
    expect(shareOfUsers(schedulesOf, 1, found)).toBeGreaterThanOrEqual(0.8);
  });
});
