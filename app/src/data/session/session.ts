import { accountRoutes, type SignedIn } from '@dawnline/core/api/accounts';
import type { User } from '@dawnline/core/records/user';
import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import without from 'lodash/without.js';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, type Api } from '../api/api-client';
import { failureCode, type ApiError } from '../api/api-error';
import type { DataServices } from '../data-services';
import { readSettings } from '../store/record-queries';
import { eraseAccount, openAccount, startAccount, type AccountFeature } from './account';
import { afterLeaving, afterSigningIn, keychainOn } from './keychain';
import { SIGNED_OUT, type SessionState } from './session-state';

export interface Session {
  state: StoreApi<SessionState>;
  /** For the routes that need no sign-in. */
  publicApi: Api;
  /** Reopens the stored sign-in, if any, without the network. */
  restore: () => Promise<void>;
  signIn: (signedIn: SignedIn) => Promise<void>;
  /** Takes the user from a reply of the server. */
  updateUser: (user: User) => Promise<void>;
  /** Revokes the token and wipes the account from this device. Warn of `countUnsent` first. */
  signOut: () => Promise<void>;
  /** Wipes the account from this device, once the server has deleted it. */
  wipe: () => Promise<void>;
}

export function createSession(
  services: DataServices,
  features: readonly AccountFeature[],
): Session {
  const state = createStore<SessionState>(() => ({ ...SIGNED_OUT, status: 'restoring' }));
  const keychain = keychainOn(services);
  const inTurn = pLimit(1);
  let stops: (() => void)[] = [];

  async function close(endedBy: string | null): Promise<void> {
    const { account } = state.getState();
    for (const stop of stops.splice(0)) stop();
    state.setState({ ...SIGNED_OUT, endedBy });
    await account?.store.close();
  }

  async function open({ token, user }: SignedIn, deviceId: string): Promise<void> {
    const onRefused = ({ code }: ApiError): void =>
      void inTurn(async () => {
        if (state.getState().account !== account) return;
        await leave(code === 'accountDeleted' ? 'erase' : 'keep', code);
      }).catch(noop);
    const api = createApi(services.apiUrl, { token, onRefused });
    const parts = { userId: user.id, deviceId, api, expectUser };
    const account = await openAccount(services, features, parts);
    const loadSettings = async (): Promise<void> => {
      const settings = await account.store.read(readSettings);
      if (state.getState().account === account) state.setState({ settings });
    };
    const settings = await account.store.read(readSettings);
    state.setState({ status: 'signedIn', user, account, settings, endedBy: null });
    stops = [
      account.store.subscribe((topics) => void (topics.has('settings') && loadSettings())),
      ...startAccount(services, features, account),
    ];
  }

  async function erase(userId: string): Promise<void> {
    await eraseAccount(services, features, userId);
    await keychain.update((entry) => ({ ...entry, toErase: without(entry.toErase, userId) }));
  }

  /** Makes the device match the keychain, which also finishes whatever a crash cut short. */
  async function followKeychain(): Promise<void> {
    const { toErase, signedIn, deviceId } = await keychain.read();
    // An erasure that fails stays listed for the next launch, and keeps no one from signing in.
    for (const userId of toErase) await erase(userId).catch(noop);
    if (signedIn) await open(signedIn, deviceId);
    else state.setState({ status: 'signedOut' });
  }

  async function leave(data: 'keep' | 'erase', endedBy: string | null): Promise<void> {
    await keychain.update((entry) => afterLeaving(entry, data));
    await close(endedBy);
    await followKeychain();
  }

  function updateUser(user: User): Promise<void> {
    return inTurn(async () => {
      const current = state.getState().user;
      if (current?.id !== user.id || isEqual(current, user)) return;
      state.setState({ user });
      await keychain.update((entry) => ({
        ...entry,
        signedIn: entry.signedIn && { ...entry.signedIn, user },
      }));
    });
  }

  /** A pull that was under way during a purchase must not bring the earlier user back. */
  function expectUser(): (user: User) => Promise<void> {
    const whenSent = state.getState().user;
    return async (user) => {
      if (state.getState().user === whenSent) await updateUser(user);
    };
  }

  function restore(): Promise<void> {
    return inTurn(async () => {
      if (state.getState().account) return;
      await followKeychain().catch((error: unknown) => close(failureCode(error)));
    });
  }

  // What kept the account from opening, a locked keychain or a full disk, may have passed.
  services.foreground.subscribe(() => void restore());

  return {
    state,
    publicApi: createApi(services.apiUrl),
    restore,
    signIn: (signedIn) =>
      inTurn(async () => {
        await keychain.update((entry) => afterSigningIn(entry, signedIn));
        await close(null);
        await followKeychain();
      }),
    updateUser,
    signOut() {
      // Offline the token cannot be revoked, but its only copy is about to go.
      void state.getState().account?.api.call(accountRoutes.signOut).catch(noop);
      return inTurn(leave, 'erase', null);
    },
    wipe: () => inTurn(leave, 'erase', 'accountDeleted'),
  };
}
