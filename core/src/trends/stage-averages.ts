import mean from 'lodash/mean.js';
import meanBy from 'lodash/meanBy.js';
import type { SleepStage } from '../records/sleep';
import { hasStages } from '../sleep/detail';
import type { DailySummary } from '../summaries/daily-summary';

export type StageMinutes = Record<SleepStage, number | null>;

/** Each stage's minutes per main sleep, over the nights that report it. Null with no sleep. */
export function averageStages(summaries: readonly DailySummary[]): StageMinutes | null {
  const nights = summaries.flatMap(({ sleep }) => sleep?.main ?? []);
  if (nights.length === 0) return null;
  const perNight = (stage: SleepStage): number | null => {
    const reported = nights.flatMap((night) => night[`${stage}Min`] ?? []);
    return reported.length > 0 ? mean(reported) : null;
  };
  // Stacked on the other nights' stages, a night with none would add a second night's sleep.
  const staged = nights.filter(hasStages);
  const unstaged =
    staged.length > 0
      ? meanBy(staged, ({ unstagedMin }) => unstagedMin ?? 0)
      : meanBy(nights, 'asleepMin');
  return {
    deep: perNight('deep'),
    light: perNight('light'),
    rem: perNight('rem'),
    unstaged: unstaged || null,
    awake: perNight('awake'),
  };
}
