import {
  addDays,
  daysBetween,
  lastDays,
  mergeRanges,
  type DateRange,
} from '@dawnline/core/time/days';
import { dateInZone, type Instant } from '@dawnline/core/time/zones';
import clamp from 'lodash/clamp.js';
import difference from 'lodash/difference.js';
import sumBy from 'lodash/sumBy.js';
import type { Wearable } from '../provider/wearable';
import type { SyncState } from './sync-state';

/** Read again each time, for late uploads, edits and deletions. */
const TRAILING_DAYS = 14;
/** A wearable that has gone quiet may be holding days that it will upload all at once. */
const MAX_QUIET_DAYS = 60;

/** What a change of state depends on. */
export interface Situation {
  wearable: Wearable;
  now: Instant;
  timeZone: string;
  historyDays: number;
  minIntervalMs: number;
}

export function daysIn(ranges: DateRange[]): number {
  return sumBy(ranges, ({ from, to }) => daysBetween(from, to) + 1);
}

/** As far back as the provider and the operator allow, and up to today. */
export function reachOf({ wearable, now, timeZone, historyDays }: Situation): DateRange {
  const days = Math.min(historyDays, wearable.pace.historyDays ?? Infinity);
  return lastDays(days, dateInZone(now, timeZone));
}

export function isNewest(window: DateRange, situation: Situation): boolean {
  return window.to >= reachOf(situation).to;
}

function withUnread(state: SyncState, added: DateRange, situation: Situation): SyncState {
  const reach = reachOf(situation);
  const unread = mergeRanges([...state.unread, added])
    .map(({ from, to }) => ({ from: from > reach.from ? from : reach.from, to }))
    .filter(({ from, to }) => from <= to);
  return { ...state, unread };
}

function planHistory(state: SyncState, situation: Situation): SyncState {
  return withUnread(state, reachOf(situation), situation);
}

/** Everything since the last full read, however long ago that was. */
export function planGap(state: SyncState, situation: Situation): SyncState {
  if (state.lastSyncAt === null) return planHistory(state, situation);
  const lastRead = dateInZone(state.lastSyncAt, situation.timeZone);
  const quietDays = state.newestDate ? daysBetween(state.newestDate, lastRead) + 1 : Infinity;
  const { from } = lastDays(clamp(quietDays, TRAILING_DAYS, MAX_QUIET_DAYS), lastRead);
  return withUnread(state, { ...reachOf(situation), from }, situation);
}

/** What has newly been shared has a history too. */
export function withAccess(
  state: SyncState,
  {
    scopes = state.scopes,
    refused = state.refused,
  }: Partial<Pick<SyncState, 'scopes' | 'refused'>>,
  situation: Situation,
): SyncState {
  const gained = [...difference(scopes, state.scopes), ...difference(state.refused, refused)];
  const changed = { ...state, scopes, refused };
  return gained.length > 0 ? planHistory(changed, situation) : changed;
}

/** Newest first, so that Today fills before the history does. */
export function nextWindow({ unread }: SyncState, { pace }: Wearable): DateRange | null {
  const newest = unread.at(-1);
  if (!newest) return null;
  return lastDays(Math.min(pace.windowDays, daysIn([newest])), newest.to);
}

export function withoutWindow(state: SyncState, window: DateRange): SyncState {
  const unread = state.unread
    .flatMap(({ from, to }) => [
      { from, to: to < window.from ? to : addDays(window.from, -1) },
      { from: from > window.to ? from : addDays(window.to, 1), to },
    ])
    .filter(({ from, to }) => from <= to);
  return { ...state, unread, daysRead: unread.length > 0 ? state.daysRead + daysIn([window]) : 0 };
}
