import { endsAccess, type ConnectionReason } from '@dawnline/core/records/connection';
import type { SourceMetric } from '@dawnline/core/sources/providers';
import { DAY_MS, HOUR_MS, MINUTE_MS, type DateRange } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import difference from 'lodash/difference.js';
import max from 'lodash/max.js';
import { Postponed, type ProviderFault } from '../provider/fault';
import type { Reading } from '../provider/reading';
import { isNewest, planGap, withAccess, withoutWindow, type Situation } from './planning';
import { metricsIn } from './reconcile';
import type { SyncState } from './sync-state';

const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 2 * HOUR_MS;
const PUSH_WAIT_MS = 2 * MINUTE_MS;
/** The app keeps looking out for a read through this many short waits for the quota. */
const MAX_SHORT_WAITS = 3;
/** How long a provider may go on retrying a delivery. */
const LATE_DELIVERY_MS = 7 * DAY_MS;
const SECOND_OPINION = { everyMs: 6 * HOUR_MS, forMs: 7 * DAY_MS };

/** A grant's next state, and when to read it next. */
export interface Next {
  state: SyncState;
  dueAt: Instant | null;
}

export function readNow(state: SyncState, situation: Situation): Next {
  // A pushing provider sends each day unasked, so its routine read only checks the grant.
  const planned = situation.wearable.pushes ? state : planGap(state, situation);
  return { state: { ...planned, isReading: true }, dueAt: situation.now };
}

export interface Read extends Partial<Pick<SyncState, 'scopes' | 'refused'>> {
  window: DateRange | null;
  reading: Reading;
  promised?: SourceMetric[];
}

export function afterRead(before: SyncState, read: Read, situation: Situation): Next {
  const { now, wearable, minIntervalMs } = situation;
  const { window, reading, promised: metrics = [] } = read;
  const isUpToDate = !window || isNewest(window, situation);
  const advanced = window ? withoutWindow(before, window) : before;
  const state = isUpToDate
    ? withAccess({ ...advanced, lastSyncAt: now, notice: null }, read, situation)
    : advanced;
  const dates = [...reading.sleep, ...reading.workouts].map(({ date }) => date);
  const isReading = state.unread.length > 0;
  const awaited = metrics.length > 0 ? { metrics, until: now + PUSH_WAIT_MS } : state.promised;
  const promised = awaited && awaited.until > now ? awaited : null;
  return {
    state: {
      ...state,
      isReading,
      promised,
      newestDate: max([state.newestDate, ...dates]) ?? null,
      notice: reading.notice ?? state.notice,
      notBefore: now + minIntervalMs,
      fault: null,
      endedAt: null,
      // Every retry begins with the newest dates, so they alone do not end the backing off.
      failures: isUpToDate && isReading ? state.failures : 0,
    },
    dueAt: isReading ? now : (promised?.until ?? now + wearable.pace.scheduleHours * HOUR_MS),
  };
}

export function afterEnd(
  state: SyncState,
  fault: ConnectionReason,
  { now, wearable }: Situation,
): Next {
  const endedAt = state.endedAt ?? now;
  const asksAgain =
    fault === 'refreshRefused' &&
    wearable.oauth.refusalsCanBeFalse &&
    now < endedAt + SECOND_OPINION.forMs;
  return {
    state: { ...state, fault, endedAt, isReading: false, promised: null },
    dueAt: asksAgain ? now + SECOND_OPINION.everyMs : null,
  };
}

export function afterFault(state: SyncState, fault: ProviderFault, situation: Situation): Next {
  if (endsAccess(fault.reason)) return afterEnd(state, fault.reason, situation);
  if (state.fault && state.endedAt !== null) return afterEnd(state, state.fault, situation);

  const { now, minIntervalMs } = situation;
  const waitMs = fault.waitMs ?? 0;
  const failures = state.failures + 1;
  if (fault instanceof Postponed && waitMs <= MINUTE_MS && failures <= MAX_SHORT_WAITS) {
    return { state: { ...state, failures }, dueAt: now + waitMs };
  }
  const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** state.failures, LONGEST_RETRY_MS);
  const notBefore = now + Math.max(waitMs, Math.min(backoffMs, minIntervalMs));
  return {
    state: { ...state, fault: fault.reason, failures, notBefore, isReading: false, promised: null },
    dueAt: now + Math.max(waitMs, backoffMs),
  };
}

/** Soon after a reconnect, word of an end may be about the earlier grant, so a read decides. */
function afterDeregistration(state: SyncState, situation: Situation): Next {
  const mayBeStale = situation.now < (state.relinkedAt ?? -Infinity) + LATE_DELIVERY_MS;
  return mayBeStale ? readNow(state, situation) : afterEnd(state, 'deregistered', situation);
}

export function afterEvents({ state, dueAt }: Next, reading: Reading, situation: Situation): Next {
  if (reading.access === 'ended') return afterDeregistration(state, situation);
  const metrics = difference(state.promised?.metrics, metricsIn(reading));
  const promised = state.promised && metrics.length > 0 ? { ...state.promised, metrics } : null;
  const changed = withAccess({ ...state, promised }, { scopes: reading.access }, situation);
  const hasMoreToRead = changed.unread !== state.unread && state.endedAt === null;
  return hasMoreToRead ? readNow(changed, situation) : { state: changed, dueAt };
}
