import { DAY_MS } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import union from 'lodash/union.js';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Availability } from '@/health/source';

/** What the system remembers, apart from the samples. */
export interface PhoneState {
  availability: Availability;
  /** Locked on iOS, out of quota on Android. */
  isLocked: boolean;
  /** Before iOS 27 or Android 14. */
  isOlderSystem: boolean;
  asked: string[];
  granted: string[];
  refusals: number;
  firstGrantAt: Instant | null;
}

export const NEW_PHONE: PhoneState = {
  availability: 'ready',
  isLocked: false,
  isOlderSystem: false,
  asked: [],
  granted: [],
  refusals: 0,
  firstGrantAt: null,
};

/** Android's name for it. On iOS 27 it is a choice on the sheet, and is offered under this name too. */
export const HISTORY_PERMISSION = 'ReadHealthDataHistory';

export interface Phone {
  state: Pick<StoreApi<PhoneState>, 'getState' | 'setState'>;
  now: () => Instant;
  /** Shows the permission sheet, and resolves with the types that were allowed. */
  showSheet: (types: string[]) => Promise<string[]>;
  /** Leaves the app for an address, or for the store's `settings`. */
  open: (place: string) => void;
}

/** A phone whose owner allows whatever is asked. */
export function willingPhone(now: () => Instant): Phone {
  return {
    state: createStore(() => NEW_PHONE),
    now,
    showSheet: (types) => Promise.resolve(types),
    open: () => undefined,
  };
}

export async function askOwner({ state, showSheet, now }: Phone, types: string[]): Promise<void> {
  const allowed = await showSheet(types);
  state.setState(({ asked, granted, refusals, firstGrantAt }) => ({
    asked: union(asked, types),
    granted: union(granted, allowed),
    refusals: allowed.length > 0 ? refusals : refusals + 1,
    firstGrantAt: firstGrantAt ?? (allowed.length > 0 ? now() : null),
  }));
}

/** The oldest readable instant, or null if all history is shared. */
export function historyBound({ state, now }: Phone): Instant | null {
  const { granted, firstGrantAt } = state.getState();
  return granted.includes(HISTORY_PERMISSION) ? null : (firstGrantAt ?? now()) - 30 * DAY_MS;
}

/** Runs as a native call does: later, and rejecting where it throws. */
export function natively<T>(call: () => T): Promise<Awaited<T>> {
  return Promise.resolve().then(call) as Promise<Awaited<T>>;
}
