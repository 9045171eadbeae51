import type { RouteInput, RouteResponse } from '@dawnline/core/api/route';
import { SYNC_LIMITS, type syncRoutes } from '@dawnline/core/api/sync';
import { withHabitsMerged } from '@dawnline/core/habits/merge-push';
import type { Changes, Collection, Drafts } from '@dawnline/core/records/collections';
import { addChange, listChanges, type SyncedRecord } from '@dawnline/core/sync/changes';
import { SERVER_WRITER } from '@dawnline/core/sync/ownership';
import { screenPush } from '@dawnline/core/sync/screen-push';
import { settlePush } from '@dawnline/core/sync/settle-push';
import mapValues from 'lodash/mapValues.js';

type Push = typeof syncRoutes.push;

interface Row {
  collection: Collection;
  record: SyncedRecord;
  version: number;
}

function asChanges(rows: Iterable<Row>): Changes {
  const changes: Changes = {};
  for (const { collection, record } of rows) addChange(changes, collection, record);
  return changes;
}

export type MemoryRecords = ReturnType<typeof memoryRecords>;

/** One user's records. The decisions are the real server's own, from core. */
export function memoryRecords(now: () => number) {
  /** In order of version. */
  const rows = new Map<string, Row>();
  let version = 0;
  const stored = (): Changes => asChanges(rows.values());

  function put(changes: Changes): void {
    for (const [collection, records] of listChanges(changes)) {
      for (const record of records) {
        const key = `${collection} ${record.id}`;
        rows.delete(key);
        rows.set(key, { collection, record, version: ++version });
      }
    }
  }

  return {
    /** Tombstones included. */
    stored,

    /** Writes as the server does for a wearable service or the assistant. */
    save(drafts: Drafts): void {
      const stamp = { updatedAt: now(), updatedBy: SERVER_WRITER, deleted: false };
      put(mapValues(drafts, (list) => list?.map((draft) => ({ ...draft, ...stamp }))) as Changes);
    },

    async push({ cursor, changes }: RouteInput<Push>['body']): Promise<RouteResponse<Push>> {
      const hadMissedNothing = cursor === version;
      const held = stored();
      const settled = settlePush(screenPush(changes), held, now());
      const { writes, ...outcome } = await withHabitsMerged(settled, {
        habits: async () => held.habits ?? [],
        entriesOf: async (ids) => held.habitEntries?.filter((e) => ids.includes(e.habitId)) ?? [],
      });
      put(writes);
      return { ...outcome, serverTime: now(), cursor: hadMissedNothing ? version : cursor };
    },

    pull(given: number) {
      const cursor = given > version ? 0 : given;
      const unseen = [...rows.values()].filter((row) => row.version > cursor);
      const page = unseen.slice(0, SYNC_LIMITS.pullRecords);
      return {
        serverTime: now(),
        changes: asChanges(page),
        cursor: page.at(-1)?.version ?? cursor,
        historyId: 'unbroken',
        hasMore: page.length < unseen.length,
      };
    },
  };
}
