import { ACUTE_DAYS, CHRONIC_DAYS, INTENSITY_WITHOUT_HR } from '@dawnline/core/load/training-load';
import { MIN_GROUP_NIGHTS } from '@dawnline/core/patterns/habit-patterns';
import { FREE_TREND_DAYS } from '@dawnline/core/premium/gates';
import { REFERENCE_SLEEP_MIN } from '@dawnline/core/recovery/score';
import { SESSION_GAP_MS } from '@dawnline/core/sleep/stitch';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { BASELINE_DAYS, MIN_BASELINE_VALUES } from '@dawnline/core/vitals/baseline';
import { format } from '@/i18n/format';

/** The pages quote the rules' own constants, so they cannot fall out of step with them. */
export const RULE_FIGURES = {
  acuteDays: format.number(ACUTE_DAYS),
  baselineDays: format.number(BASELINE_DAYS),
  baselineValues: format.number(MIN_BASELINE_VALUES),
  chronicDays: format.number(CHRONIC_DAYS),
  freeTrendDays: format.number(FREE_TREND_DAYS),
  intensityWithoutHr: format.number(INTENSITY_WITHOUT_HR, 2),
  patternNights: format.number(MIN_GROUP_NIGHTS),
  referenceSleep: format.duration(REFERENCE_SLEEP_MIN),
  sleepGapMin: format.number(SESSION_GAP_MS / MINUTE_MS),
};
