import type { Settings } from '@dawnline/core/records/settings';
import type { User } from '@dawnline/core/records/user';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../session/account';
import type { Session } from '../session/session';
import type { SessionState } from '../session/session-state';
import type { SyncStatus } from '../sync/sync';
import { SessionContext, useProvided } from './data-provider';

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useSessionState<T>(select: (state: SessionState) => T): T {
  return useStore(useSession().state, select);
}

/** A screen may draw once more on its way out after a sign-out, so it keeps what it began with. */
function useWhileSignedIn<T>(select: (state: SessionState) => T | null): T {
  const current = useSessionState(select);
  const [first] = useState(current);
  const value = current ?? first;
  if (value === null) throw new Error('This component needs a signed-in user');
  return value;
}

export function useUser(): User {
  return useWhileSignedIn(({ user }) => user);
}

export function useAccount(): Account {
  return useWhileSignedIn(({ account }) => account);
}

export function useSettings(): Settings {
  return useSessionState(({ settings }) => settings);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().sync.status);
}
