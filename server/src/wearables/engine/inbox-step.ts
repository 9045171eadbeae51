import { endsAccess } from '@dawnline/core/records/connection';
import { MINUTE_MS, lastDays } from '@dawnline/core/time/days';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import takeWhile from 'lodash/takeWhile.js';
import type { ServerServices } from '../../services';
import type { RecordWriter } from '../../sync/record-writer';
import { asFault, type ProviderFault } from '../provider/fault';
import type { Session, Webhook } from '../provider/wearable';
import { wearableInbox, type Grant } from '../tables';
import { sessionUnder, settle, type Lease } from './lease';
import { logFailure, logSkipped } from './logging';
import { reachOf } from './planning';
import { contextFor, storeReading } from './stored-records';
import { afterEnd, afterEvents } from './transitions';

const ROWS_A_STEP = 10;
/** How far back a delivery is compared with what is stored. */
const COMPARED_DAYS = 31;

type Row = typeof wearableInbox.$inferSelect;

interface Opened {
  events: unknown[];
  done: Row[];
  fault?: ProviderFault;
}

/** A row whose data cannot be fetched now waits, and holds up none that needs no call. */
async function open(rows: Row[], { follow }: Webhook, session: Session): Promise<Opened> {
  const opened: Opened = { events: [], done: [] };
  const call: Session['call'] = (request) =>
    opened.fault ? Promise.reject(opened.fault) : session.call(request);
  for (const row of rows) {
    try {
      const events: unknown[] = [];
      for (const event of JSON.parse(row.events) as unknown[]) {
        events.push(...(follow ? await follow({ ...session, call }, event) : [event]));
      }
      opened.events.push(...events);
      opened.done.push(row);
    } catch (error) {
      opened.fault = asFault(error);
    }
  }
  return opened;
}

function among(rows: Row[]): SQL {
  const ids = rows.map(({ id }) => id);
  return inArray(wearableInbox.id, ids);
}

/** Each wait is as long as the row is old. */
async function postpone({ tx, now }: RecordWriter, rows: Row[]): Promise<Partial<Grant>> {
  await tx
    .update(wearableInbox)
    .set({ dueAt: sql`greatest(${now + MINUTE_MS}, ${2 * now} - ${wearableInbox.receivedAt})` })
    .where(among(rows));
  return {};
}

async function apply(services: ServerServices, lease: Lease, rows: Row[]): Promise<void> {
  const { webhook } = lease.situation.wearable;
  if (!webhook) throw new Error('The inbox holds events of a provider that has no webhook');
  const { events, done, fault } = await open(rows, webhook, sessionUnder(services, lease));
  const recent = lastDays(COMPARED_DAYS, reachOf(lease.situation).to);
  const reading = webhook.map(events, await contextFor(services.database, lease, recent));
  if (fault) logFailure(services, lease, fault);
  logSkipped(services, lease, reading);

  await settle(services, lease, async (grant, { writer, situation }) => {
    const next = afterEvents(grant, reading, situation);
    const isDeregistered = next.state.fault === 'deregistered';
    await storeReading(writer, reading, grant.state);
    await writer.tx
      .delete(wearableInbox)
      .where(isDeregistered ? eq(wearableInbox.grantId, grant.id) : among(done));
    if (fault) await postpone(writer, rows);
    if (isDeregistered) return { ...next, sealedTokens: null };
    return fault && endsAccess(fault.reason) ? afterEnd(next.state, fault.reason, situation) : next;
  });
}

/** A row that has had to wait is tried alone, so that one which always fails costs no other. */
function nextBatch(due: Row[]): Row[] {
  const untried = takeWhile(due, ({ dueAt }) => dueAt === 0);
  return untried.length > 0 ? untried : due.slice(0, 1);
}

/** Applies a grant's oldest webhook events. */
export async function inboxStep(services: ServerServices, lease: Lease): Promise<void> {
  const due = await services.database
    .select()
    .from(wearableInbox)
    .where(and(eq(wearableInbox.grantId, lease.grant.id), lte(wearableInbox.dueAt, services.now())))
    .orderBy(wearableInbox.id)
    .limit(ROWS_A_STEP);
  const rows = nextBatch(due);
  try {
    await apply(services, lease, rows);
  } catch (failure) {
    await settle(services, lease, (_grant, { writer }) => postpone(writer, rows));
    logFailure(services, lease, failure);
  }
}
