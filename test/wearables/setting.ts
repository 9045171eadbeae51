import { EventEmitter, once } from 'node:events';
import { afterAll, afterEach } from 'vitest';
import type { SeenCall } from '../../dev/stand-ins/wearables/stage';
import { startWearableWorld, type WearableWorld } from '../support/wearable-world';

/** One world for a test file, emptied after each test. */
export async function worldForFile(env?: Record<string, string>) {
  const world = await startWearableWorld(env);
  afterEach(world.reset);
  afterAll(world.close);
  return world;
}

/** Keeps the first matching provider call waiting until `release`. */
export function holdCall(world: WearableWorld, matches: (call: SeenCall) => boolean = () => true) {
  const events = new EventEmitter();
  let isTaken = false;
  world.hooks.intercept = async (call) => {
    if (isTaken || !matches(call)) return;
    isTaken = true;
    events.emit('reached');
    await once(events, 'release');
  };
  return { reached: once(events, 'reached'), release: () => events.emit('release') };
}

export function isRefresh({ fields }: SeenCall): boolean {
  return fields.grant_type === 'refresh_token';
}
