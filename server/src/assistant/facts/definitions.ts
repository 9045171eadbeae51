import type { UserData } from '../data/user-data';
import type { Metric, MetricPlan } from '../plan';
import { answered, joined, type Finding } from './finding';
import { NOT_UNDERSTOOD } from './replies';
import { findStatistic } from './statistic';

/** With no digits, so that an answer's first number is still the user's own. */
const DEFINITIONS: Partial<Record<Metric, string>> = {
  hrv: 'HRV, or heart rate variability, is how much the time between your heartbeats varies, and it is best read against your own baseline.',
  rhr: 'Resting heart rate is how often your heart beats in a minute when you are at rest.',
  recovery:
    'The recovery score combines your sleep with how your HRV and resting heart rate stand against your baseline.',
  deep: 'Deep sleep is the slow-wave stage, which comes mostly early in the night and is the hardest to wake from.',
  rem: 'REM sleep is the stage of rapid eye movement and vivid dreams, which comes mostly late in the night.',
  light:
    'Light sleep is all sleep that is neither deep nor REM, and is usually the largest part of the night.',
  efficiency: 'Sleep efficiency is the share of your time in bed that you spent asleep.',
  load: 'Training load adds up how long and how hard you trained in a day.',
  loadRatio:
    'The acute to chronic load ratio is your load of the last seven days, divided by your weekly average of the last four weeks.',
  acuteLoad: 'Acute load is your total training load over the last seven days.',
  chronicLoad: 'Chronic load is your average weekly training load over the last four weeks.',
};

/** What a metric is, and the user's latest value. */
export function findDefinition(data: UserData, plan: MetricPlan): Finding {
  const definition = DEFINITIONS[plan.metric];
  if (!definition) return NOT_UNDERSTOOD;
  return joined([
    answered({ facts: [definition] }),
    findStatistic(data, { ...plan, stat: 'latest' }),
  ]);
}
