import clamp from 'lodash/clamp.js';
import { z } from 'zod';
import type { DayReading } from '../vitals/day-reading';

export const NEUTRAL_SCORE = 50;
export const REFERENCE_SLEEP_MIN = 450;
export const POINTS_PER_Z = 16.7;
const MAX_Z = 3;
export const RESTING_HR_WEIGHT = -0.5;
export const SLEEP_WEIGHT_PER_HOUR = 0.3;

/** What each term adds to 50, in points and before clamping. Null where it was left out. */
export const recoveryTermsSchema = z.object({
  hrv: z.number(),
  rhr: z.number().nullable(),
  sleep: z.number().nullable(),
});
export type RecoveryTerms = z.infer<typeof recoveryTermsSchema>;

export type RecoveryBand = 'red' | 'amber' | 'green';

type Compared = Pick<DayReading, 'value' | 'baseline'> | undefined;

function zScore(reading: Compared): number | null {
  return reading?.baseline ? (reading.value - reading.baseline.mean) / reading.baseline.sd : null;
}

/** Adding 0 turns −0, which would print with its sign, into 0. */
function inPoints(z: number): number {
  return POINTS_PER_Z * z + 0;
}

/** Null without today's HRV and its baseline. */
export function scoreRecovery(
  hrv: Compared,
  restingHr: Compared,
  sleepMin: number | null,
): { score: number; terms: RecoveryTerms } | null {
  const hrvZ = zScore(hrv);
  if (hrvZ === null) return null;
  const restingHrZ = zScore(restingHr);
  const rhrTerm = restingHrZ === null ? null : RESTING_HR_WEIGHT * restingHrZ;
  const sleepTerm =
    sleepMin === null ? null : (SLEEP_WEIGHT_PER_HOUR * (sleepMin - REFERENCE_SLEEP_MIN)) / 60;
  const total = clamp(hrvZ + (rhrTerm ?? 0) + (sleepTerm ?? 0), -MAX_Z, MAX_Z);
  return {
    score: Math.round(clamp(NEUTRAL_SCORE + inPoints(total), 0, 100)),
    terms: {
      hrv: inPoints(hrvZ),
      rhr: rhrTerm === null ? null : inPoints(rhrTerm),
      sleep: sleepTerm === null ? null : inPoints(sleepTerm),
    },
  };
}

export function recoveryBand(score: number): RecoveryBand {
  if (score < 34) return 'red';
  return score <= 66 ? 'amber' : 'green';
}
