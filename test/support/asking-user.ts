import { datesIn, lastDays } from '@dawnline/core/time/days';
import { answerQuestion } from '@dawnline/server/assistant/answer-question';
import { userDataOf } from '../../dev/replay/assistant';
import { dailyVital, untimedSleep, workoutCopy } from './health-records';

/** A Sunday. */
export const TODAY = '2026-03-15';
export const WATCH = { source: 'watch', writer: 'com.apple.health' };
const NO_MODEL = { model: null, withheldSources: [] };

/** Counting back from today, HRV is 60, 59, 58… ms and sleep is 400, 405, 410… min. */
export function steadyHistory(origin = WATCH, days = 40) {
  const dates = datesIn(lastDays(days, TODAY)).reverse();
  const stages = (asleep) => ({ deepMin: 80, remMin: 100, lightMin: asleep - 180, awakeMin: 100 });
  return {
    sleep: dates.map((date, ago) =>
      untimedSleep(date, 400 + 5 * ago, { ...origin, ...stages(400 + 5 * ago) }),
    ),
    vitals: dates.flatMap((date, ago) => [
      dailyVital('hrv_rmssd_ms', date, 60 - ago, origin),
      dailyVital('resting_hr_bpm', date, 50 + (ago % 2), origin),
    ]),
    workouts: [
      workoutCopy('2026-03-01T08:00', 90, { ...origin, distanceKm: 16.09344, avgHr: 140 }),
      workoutCopy('2026-03-10T08:00', 30, { ...origin, distanceKm: 5, avgHr: 150, kcal: 300 }),
      workoutCopy('2026-03-10T18:00', 60, { ...origin, type: 'ride', distanceKm: 25 }),
      workoutCopy('2026-03-14T08:00', 50, { ...origin, distanceKm: 10, avgHr: 160, kcal: 500 }),
    ],
  };
}

export function askWithoutModel(
  question: string,
  records: object = steadyHistory(),
  settings = {},
) {
  return answerQuestion(NO_MODEL, userDataOf(records, TODAY, settings), question);
}
