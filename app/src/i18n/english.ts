import { assistant } from './en/assistant';
import { briefing } from './en/briefing';
import { bands, common, metrics, origins, pickers, stages, tabs, units } from './en/common';
import { errors } from './en/errors';
import { glance } from './en/glance';
import { habits } from './en/habits';
import { legal } from './en/legal';
import { log } from './en/log';
import { passkeys } from './en/passkeys';
import { premium } from './en/premium';
import { settings } from './en/settings';
import { sleep } from './en/sleep';
import { sources } from './en/sources';
import { sync } from './en/sync';
import { today } from './en/today';
import { trends } from './en/trends';
import { wearables } from './en/wearables';
import { welcome } from './en/welcome';
import { workouts } from './en/workouts';

export const english = {
  assistant,
  bands,
  briefing,
  common,
  errors,
  glance,
  habits,
  legal,
  log,
  metrics,
  origins,
  passkeys,
  pickers,
  premium,
  settings,
  sleep,
  sources,
  stages,
  sync,
  tabs,
  today,
  trends,
  units,
  wearables,
  welcome,
  workouts,
};
