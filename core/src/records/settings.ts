import { z } from 'zod';
import { PROVIDERS, providerSchema } from '../sources/providers';
import { clockTimeSchema, envelopeSchema, instantSchema, type Draft } from './fields';

export const LATEST_DAY_START = '06:00';

const macroTargetSchema = z.int().min(0).max(1000);

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  appearance: z.enum(['system', 'light', 'dark']),
  calorieTarget: z.int().min(500).max(10_000),
  proteinTargetG: macroTargetSchema,
  carbsTargetG: macroTargetSchema,
  fatTargetG: macroTargetSchema,
  maxHr: z.int().min(100).max(240),
  briefingTime: clockTimeSchema,
  briefingReminder: z.boolean(),
  dayStartsAt: clockTimeSchema.refine((time) => time <= LATEST_DAY_START),
  preferredSource: providerSchema.nullable(),
  /** When the user agreed to a model seeing their data. */
  aiConsentAt: instantSchema.nullable(),
  withheldSources: z.array(providerSchema).max(PROVIDERS.length),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  appearance: 'system',
  calorieTarget: 2200,
  proteinTargetG: 120,
  carbsTargetG: 260,
  fatTargetG: 75,
  maxHr: 190,
  briefingTime: '07:00',
  briefingReminder: false,
  dayStartsAt: '00:00',
  preferredSource: null,
  aiConsentAt: null,
  withheldSources: ['oura'],
};

/** Each setting is its own record, so two devices can change different ones without a conflict. */
export const settingRecordSchema = z
  .object({
    ...envelopeSchema.shape,
    id: settingsSchema.keyof(),
    value: z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]),
  })
  .refine(
    ({ id, value }) => settingsSchema.shape[id].safeParse(value).success,
    'This setting does not take that value',
  );

export type SettingRecord = z.infer<typeof settingRecordSchema>;

export function settingsFrom(records: readonly Draft<SettingRecord>[]): Settings {
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(records.map(({ id, value }) => [id, value])),
  };
}

export function settingDrafts(changed: Partial<Settings>): Draft<SettingRecord>[] {
  return settingsSchema.keyof().options.flatMap((id) => {
    const value = changed[id];
    return value === undefined ? [] : [{ id, value }];
  });
}
