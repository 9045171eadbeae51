import { afterAll, afterEach, describe } from 'vitest';
import { world } from './shared-world';

// Loading and starting the server costs more than most of these suites do, so they share one.
const SUITES = {
  contract: () => import('./contract.suite'),
  requests: () => import('./requests.suite'),
  fuzzing: () => import('./fuzzing.suite'),
  linking: () => import('./linking.suite'),
  reading: () => import('./reading.suite'),
  webhooks: () => import('./webhooks.suite'),
  'outside routes': () => import('./outside-routes.suite'),
  endings: () => import('./endings.suite'),
  'passing faults': () => import('./passing-faults.suite'),
  processes: () => import('./processes.suite'),
};

afterEach(world.reset);
afterAll(world.close);

describe.each(Object.entries(SUITES))('%s', async (_name, load) => void (await load()));
