import type { ConnectionReason, Notice } from '@dawnline/core/records/connection';
import type { SourceMetric } from '@dawnline/core/sources/providers';
import type { DateRange, LocalDate } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';

/** Where the reading of one grant stands. The connection that the app sees is derived from it. */
export interface SyncState {
  scopes: string[];
  /** What the provider turns away although the scopes allow it. */
  refused: SourceMetric[];
  /** Dates still to read, oldest first. A window leaves in the transaction that stores it. */
  unread: DateRange[];
  /** Dates read since `unread` was last empty. */
  daysRead: number;
  /** Earlier dates hold the history of another account of this provider, and are left alone. */
  firstDate: LocalDate | null;
  /** The date of the newest night or workout that has been read. */
  newestDate: LocalDate | null;
  /** A read is queued or running. */
  isReading: boolean;
  /** History that a pushing provider has agreed to send, and how long we look out for it. */
  promised: { metrics: SourceMetric[]; until: Instant } | null;
  /** When the newest dates were last read in full. */
  lastSyncAt: Instant | null;
  /** The app cannot ask for a read before this. */
  notBefore: Instant;
  /** What the data itself gave to explain. */
  notice: Notice | null;
  /** Why the last read failed. */
  fault: ConnectionReason | null;
  failures: number;
  /** When the grant was found dead. */
  endedAt: Instant | null;
  /** When this grant took the place of an earlier one. */
  relinkedAt: Instant | null;
}

export const NEW_STATE: SyncState = {
  scopes: [],
  refused: [],
  unread: [],
  daysRead: 0,
  firstDate: null,
  newestDate: null,
  isReading: false,
  promised: null,
  lastSyncAt: null,
  notBefore: 0,
  notice: null,
  fault: null,
  failures: 0,
  endedAt: null,
  relinkedAt: null,
};

/** What a grant's history keeps across a disconnect or a reconnect. */
export function restingState(state: SyncState): SyncState {
  const { scopes, refused, unread, firstDate, newestDate, lastSyncAt } = state;
  return { ...NEW_STATE, scopes, refused, unread, firstDate, newestDate, lastSyncAt };
}
