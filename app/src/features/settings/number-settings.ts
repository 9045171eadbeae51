import type { NumberRule } from '@dawnline/core/numbers/typed-number';
import { NUTRIENT_RULES } from '@dawnline/core/nutrition/meal-form';
import { settingsSchema } from '@dawnline/core/records/settings';

export const NUMBER_UNITS = {
  calorieTarget: 'kcal',
  proteinTargetG: 'g',
  carbsTargetG: 'g',
  fatTargetG: 'g',
  maxHr: 'bpm',
} as const;

export type NumberSetting = keyof typeof NUMBER_UNITS;

const SPELLINGS = {
  kcal: NUTRIENT_RULES.kcal.units,
  g: NUTRIENT_RULES.proteinG.units,
  bpm: ['bpm'],
};

export function ruleOf(setting: NumberSetting): NumberRule {
  const { minValue, maxValue } = settingsSchema.shape[setting];
  const units = SPELLINGS[NUMBER_UNITS[setting]];
  return { min: minValue ?? 0, max: maxValue ?? Infinity, whole: true, units };
}
