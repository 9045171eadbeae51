import { habitNamed, type UserData } from '../data/user-data';
import type { MetricPlan } from '../plan';
import { figuresFor } from './figures';
import { inHabitUnit } from './phrases';

/** Formats `value` to two decimals, in the unit of the plan's metric or habit. */
export function formatValue(data: UserData, plan: MetricPlan, value: number): string {
  const text = figuresFor(plan, data.settings).exact(value);
  return plan.metric === 'habitAmount'
    ? inHabitUnit(text, habitNamed(data, plan.habit)?.unit)
    : text;
}
