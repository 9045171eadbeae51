import { EventEmitter, once } from 'node:events';
import { WEARABLE_PROVIDERS } from '@dawnline/core/sources/providers';
import { settingName } from '@dawnline/server/wearables/settings';
import { onTestFinished } from 'vitest';
import { KEYS } from '../../dev/stand-ins/wearables/service';
import type { SeenCall } from '../../dev/stand-ins/wearables/stage';
import { startWearableWorld } from '../support/wearable-world';

export const world = await startWearableWorld();
// Counting costs a write for each call, so only the tests of quotas set one.
for (const provider of WEARABLE_PROVIDERS) {
  Object.assign(world.server.services.settings, { [settingName(provider, 'QUOTA')]: [] });
}

/** Keeps the first matching provider call waiting until `release`. */
export function holdCall(matches: (call: SeenCall) => boolean = () => true) {
  const events = new EventEmitter();
  const released = once(events, 'release').then(() => undefined);
  let isTaken = false;
  world.hooks.intercept = async (call) => {
    if (isTaken || !matches(call)) return;
    isTaken = true;
    events.emit('reached');
    await released;
  };
  return { reached: once(events, 'reached'), released, release: () => events.emit('release') };
}

export function isRefresh({ fields }: SeenCall): boolean {
  return fields.grant_type === 'refresh_token';
}

/** For the rest of this test. */
export function withSettings(changed: Record<string, unknown>) {
  const { settings } = world.server.services;
  const before = { ...settings };
  const restore = () => void Object.assign(settings, before);
  Object.assign(settings, changed);
  onTestFinished(restore);
  return restore;
}

/** Every row of every table, the job queue's included. */
export async function databaseText(): Promise<string> {
  const tables = await world.server.query<{ rows: string }>(`
    select query_to_xml(format('table %I.%I', schemaname, tablename), true, false, '') as rows
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return tables.map(({ rows }) => rows).join();
}

/** Posts to a webhook, and gives its status once the worker has done what came of it. */
export async function deliver(path: string, body: unknown, headers = {}) {
  const { status } = await fetch(`${world.server.url}/v1/wearables/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  if (world.hasWorker()) await world.idle();
  return status;
}

export function pushFromGarmin(body: unknown, { WEBHOOK_SECRET, CLIENT_ID } = KEYS) {
  return deliver(`garmin/webhook/${WEBHOOK_SECRET}`, body, {
    'garmin-client-id': CLIENT_ID,
  });
}
