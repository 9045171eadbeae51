import meanBy from 'lodash/meanBy.js';
import type { SleepStage } from '../records/sleep';
import type { DailySummary } from '../summaries/daily-summary';

export type StageMinutes = Record<SleepStage, number>;

/** How these dates' main sleeps divide into stages, per night. Null when none has any sleep. */
export function averageStages(summaries: readonly DailySummary[]): StageMinutes | null {
  const nights = summaries.flatMap(({ sleep }) => sleep?.main ?? []);
  if (nights.length === 0) return null;
  // A night with no stages is left out, where counting it would pull every stage towards 0.
  const staged = nights.filter(({ deepMin, lightMin, remMin }) => deepMin || lightMin || remMin);
  const counted = staged.length > 0 ? staged : nights;
  const perNight = (stage: SleepStage): number =>
    meanBy(counted, (night) => night[`${stage}Min`] ?? 0);
  return {
    deep: perNight('deep'),
    light: perNight('light'),
    rem: perNight('rem'),
    unstaged: staged.length > 0 ? perNight('unstaged') : meanBy(nights, 'asleepMin'),
    awake: perNight('awake'),
  };
}
