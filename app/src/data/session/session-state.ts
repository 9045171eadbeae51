import { DEFAULT_SETTINGS, type Settings } from '@dawnline/core/records/settings';
import type { User } from '@dawnline/core/records/user';
import type { Account } from './account';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  user: User | null;
  account: Account | null;
  /** The defaults while no one is signed in. */
  settings: Settings;
  /** Why a sign-in ended that the user did not end, as `failureCode` names it. */
  endedBy: string | null;
}

export const SIGNED_OUT: SessionState = {
  status: 'signedOut',
  user: null,
  account: null,
  settings: DEFAULT_SETTINGS,
  endedBy: null,
};
