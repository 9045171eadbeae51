import { z } from 'zod';
import { originSchema, type SourceMetric } from '../sources/providers';
import { envelopeSchema, instantSchema, localDateSchema, offsetMinSchema } from './fields';

export const vitalSampleSchema = z.object({
  ...envelopeSchema.shape,
  ...originSchema.shape,
  type: z.enum(['hrv_rmssd_ms', 'hrv_sdnn_ms', 'resting_hr_bpm', 'active_energy_kcal']),
  /**
   * `reading`: one measurement. `beats`: one RMSSD that we computed from a heartbeat series.
   * `daily`: the source's own value for the night or day of `date`.
   */
  method: z.enum(['reading', 'beats', 'daily']),
  /** 0 means that the source had no reading. */
  value: z.number().min(0).max(100_000),
  date: localDateSchema,
  /** Null where the source gives only a date. For a sample that spans time, its midpoint. */
  recordedAt: instantSchema.nullable(),
  offsetMin: offsetMinSchema.nullable(),
});

export type VitalSample = z.infer<typeof vitalSampleSchema>;

export const VITAL_METRICS = {
  hrv_rmssd_ms: 'hrv',
  hrv_sdnn_ms: 'hrv',
  resting_hr_bpm: 'rhr',
  active_energy_kcal: 'energy',
} as const satisfies Record<VitalSample['type'], SourceMetric>;
