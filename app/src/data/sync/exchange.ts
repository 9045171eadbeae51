import type { RouteResponse } from '@dawnline/core/api/route';
import { SYNC_LIMITS, syncRoutes } from '@dawnline/core/api/sync';
import type { User } from '@dawnline/core/records/user';
import groupBy from 'lodash/groupBy.js';
import noop from 'lodash/noop.js';
import type { Api } from '../api/api-client';
import { failureCode } from '../api/api-error';
import type { DataServices } from '../data-services';
import type { Sql } from '../database/database';
import { onServerClock, type ClockReading } from '../store/clock';
import { advanceCursor, readCursor } from '../store/cursor';
import { checkEditTimes } from '../store/local-edits';
import { hasEditsToSend, nextBatch, settleBatch, type OutboxEntry } from '../store/outbox';
import { applyServerChanges } from '../store/server-changes';
import { knownHistoryId, requeueEverything } from '../store/server-history';
import type { Store, Transaction } from '../store/store';

const LARGEST_BATCH_BYTES = SYNC_LIMITS.pushBytes / 2;
const SMALLEST_BATCH_BYTES = 30_000;

interface ExchangeParts extends Pick<DataServices, 'now' | 'timeZone'> {
  store: Store;
  api: Api;
  /** Called as a pull is sent. Returns what takes the user in its reply. */
  expectUser: () => (user: User) => Promise<void>;
  /** Runs in the transaction that queues every record again. */
  onServerRestored?: (sql: Sql) => Promise<void>;
}

interface Page extends RouteResponse<typeof syncRoutes.pull> {
  /** The cursor that it was asked for with. */
  after: number;
  onArrival: ClockReading;
}

/** Brings the device and the server level. `refresh` also has the server read its sources. */
export type Exchange = (options: { refresh: boolean }) => Promise<void>;

/** Records leave as they are stored, which saves parsing each and writing it again. */
function pushJson(cursor: number, batch: readonly OutboxEntry[]): string {
  const lists = Object.entries(groupBy(batch, 'collection')).map(
    ([collection, entries]) => `"${collection}":[${entries.map(({ body }) => body).join()}]`,
  );
  return `{"cursor":${cursor},"changes":{${lists.join()}}}`;
}

export function createExchange({
  store,
  api,
  now,
  timeZone,
  expectUser,
  onServerRestored,
}: ExchangeParts): Exchange {
  let batchBytes = LARGEST_BATCH_BYTES;

  async function fetchPage(cursor: number, refresh: boolean): Promise<Page> {
    const takeUser = expectUser();
    const page = await api.call(syncRoutes.pull, {
      body: { cursor, timeZone: timeZone(), refresh },
    });
    const onArrival = { server: page.serverTime, device: now() };
    await takeUser(page.user);
    return { ...page, after: cursor, onArrival };
  }

  /** Starts over, and says so, if the server has been restored from a backup. */
  async function followHistory(transaction: Transaction, page: Page): Promise<boolean> {
    const known = await knownHistoryId.read(transaction);
    if (known !== page.historyId) await knownHistoryId.write(transaction, page.historyId);
    const wasRestored = (known !== null && known !== page.historyId) || page.cursor < page.after;
    if (!wasRestored) return false;
    await requeueEverything(transaction);
    await onServerRestored?.(transaction);
    return true;
  }

  async function storePages(page: Page): Promise<void> {
    // The next page travels while this one is stored. If it fails, that is heard below.
    const next = page.hasMore ? fetchPage(page.cursor, false) : null;
    next?.catch(noop);
    const startsOver = await store.transaction(async (transaction) => {
      if (await followHistory(transaction, page)) return true;
      const device = now();
      await checkEditTimes(transaction, { device, server: onServerClock(device, page.onArrival) });
      await applyServerChanges(transaction, page.changes);
      await advanceCursor(transaction, page.after, page.cursor);
      return false;
    });
    if (startsOver) return pull(false);
    if (!next) return;
    const wasRewound = (await store.read(readCursor)) !== page.cursor;
    return wasRewound ? pull(false) : storePages(await next);
  }

  async function pull(refresh: boolean): Promise<void> {
    return storePages(await fetchPage(await store.read(readCursor), refresh));
  }

  function readBatch(after?: OutboxEntry): Promise<OutboxEntry[]> {
    const limits = { records: SYNC_LIMITS.pushRecords, bytes: batchBytes };
    return store.read((sql) => nextBatch(sql, limits, after?.position));
  }

  /** While a batch travels, the one before it is settled and the one after it is read. */
  async function pushFrom(
    batch: OutboxEntry[],
    cursor: number,
    settlePrevious?: () => Promise<void>,
  ): Promise<void> {
    const [reply, , next] = await Promise.all([
      api.call(syncRoutes.push, { json: pushJson(cursor, batch) }),
      settlePrevious?.(),
      readBatch(batch.at(-1)),
    ]);
    const settle = (): Promise<void> =>
      store.transaction(async (transaction) => {
        await settleBatch(transaction, batch, reply.refused);
        await applyServerChanges(transaction, reply.corrections);
        await advanceCursor(transaction, cursor, reply.cursor);
      });
    return next.length > 0 ? pushFrom(next, reply.cursor, settle) : settle();
  }

  async function push(): Promise<void> {
    const batch = await readBatch();
    if (batch.length === 0) return;
    await pushFrom(batch, await store.read(readCursor));
    return push();
  }

  return async ({ refresh }) => {
    // The pull goes first because it sets the clock by which the edits are stamped. A refresh goes
    // last, so that the briefing is made from the night that was just sent.
    const refreshLast = refresh && (await store.read(hasEditsToSend));
    await pull(refresh && !refreshLast);
    try {
      await push();
      batchBytes = LARGEST_BATCH_BYTES;
    } catch (error) {
      // On a slow link the same batch would time out forever.
      if (failureCode(error) === 'timeout') {
        batchBytes = Math.max(SMALLEST_BATCH_BYTES, batchBytes / 4);
      }
      throw error;
    }
    if (refreshLast) await pull(true);
  };
}
