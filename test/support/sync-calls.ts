import { syncRoutes } from '@dawnline/core/api/sync';
import type { Changes, Collection } from '@dawnline/core/records/collections';
import type { Envelope } from '@dawnline/core/records/fields';
import { addChange, listChanges } from '@dawnline/core/sync/changes';
import type { ApiCaller } from './api-caller';
import { LOGGED_AT } from './log-records';

export function stamped<T>(draft: T, stamp: Partial<Envelope> = {}) {
  return { ...draft, updatedAt: LOGGED_AT, updatedBy: 'phone', deleted: false, ...stamp };
}

export function push(
  caller: ApiCaller,
  changes: Partial<Record<Collection, unknown[]>>,
  cursor = 0,
) {
  return caller.call(syncRoutes.push, { body: { cursor, changes } });
}

export function pull(caller: ApiCaller, cursor = 0, { timeZone = 'UTC', refresh = false } = {}) {
  return caller.call(syncRoutes.pull, { body: { cursor, timeZone, refresh } });
}

export async function pullAll(caller: ApiCaller, from = 0) {
  const changes: Changes = {};
  for (let pages = 1, cursor = from; ; pages++) {
    const page = await pull(caller, cursor);
    for (const [collection, records] of listChanges(page.changes)) {
      for (const record of records) addChange(changes, collection, record);
    }
    cursor = page.cursor;
    if (!page.hasMore) return { changes, cursor, pages };
  }
}
