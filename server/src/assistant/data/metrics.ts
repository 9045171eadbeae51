import type { Metric } from '../plan';

export type Unit = 'ms' | 'bpm' | 'min' | '%' | 'kcal' | 'g' | 'km' | 'min/km' | 'clock' | '';

interface MetricInfo {
  /** As it reads after "your". */
  name: string;
  unit: Unit;
  /** `night` is measured by the morning of its date, so a `day` metric acts on the next date's. */
  during: 'night' | 'day';
  /** Whether a total means anything. */
  adds: boolean;
}

const night = (name: string, unit: Unit): MetricInfo => ({
  name,
  unit,
  during: 'night',
  adds: unit === 'min',
});
const amount = (name: string, unit: Unit): MetricInfo => ({
  name,
  unit,
  during: 'day',
  adds: true,
});
const level = (name: string, unit: Unit): MetricInfo => ({
  name,
  unit,
  during: 'day',
  adds: false,
});

export const METRICS: Record<Metric, MetricInfo> = {
  hrv: night('HRV', 'ms'),
  rhr: night('resting heart rate', 'bpm'),
  recovery: night('recovery score', ''),
  sleep: night('sleep', 'min'),
  deep: night('deep sleep', 'min'),
  rem: night('REM sleep', 'min'),
  light: night('light sleep', 'min'),
  awake: night('time awake', 'min'),
  deepShare: night('share of deep sleep', '%'),
  remShare: night('share of REM sleep', '%'),
  lightShare: night('share of light sleep', '%'),
  awakeShare: night('share of time awake', '%'),
  efficiency: night('sleep efficiency', '%'),
  bedtime: night('bedtime', 'clock'),
  wakeTime: night('wake time', 'clock'),
  timeInBed: night('time in bed', 'min'),
  naps: amount('nap time', 'min'),
  load: amount('training load', ''),
  acuteLoad: level('acute load', ''),
  chronicLoad: level('chronic load', ''),
  loadRatio: level('acute to chronic load ratio', ''),
  workoutCount: amount('workout count', ''),
  caloriesEaten: amount('calorie intake', 'kcal'),
  protein: amount('protein intake', 'g'),
  carbs: amount('carb intake', 'g'),
  fat: amount('fat intake', 'g'),
  activeEnergy: amount('active energy', 'kcal'),
  workoutDuration: amount('duration', 'min'),
  workoutDistance: amount('distance', 'km'),
  workoutCalories: amount('calorie burn', 'kcal'),
  workoutAvgHr: level('heart rate', 'bpm'),
  workoutMaxHr: level('peak heart rate', 'bpm'),
  workoutLoad: amount('load', ''),
  workoutPace: level('pace', 'min/km'),
  workoutStart: level('start time', 'clock'),
  mealTime: level('time', 'clock'),
  habitAmount: amount('amount', ''),
};

type TargetSetting = 'calorieTarget' | `${'protein' | 'carbs' | 'fat'}TargetG`;

export const TARGETS: Partial<Record<Metric, TargetSetting>> = {
  caloriesEaten: 'calorieTarget',
  protein: 'proteinTargetG',
  carbs: 'carbsTargetG',
  fat: 'fatTargetG',
};
