import { syncRoutes } from '@dawnline/core/api/sync';
import { wearableRoutes, type HistoryChoice } from '@dawnline/core/api/wearables';
import type { WearableProvider } from '@dawnline/core/sources/providers';
import { addDays } from '@dawnline/core/time/days';
import { dateInZone } from '@dawnline/core/time/zones';
import { readRecords } from '@dawnline/server/sync/read-records';
import { storedFrom } from '@dawnline/server/wearables/engine/stored-records';
import { newAccountId, type Account } from '../../dev/stand-ins/wearables/accounts';
import type { Controls } from '../../dev/stand-ins/wearables/controls';
import type { WearableWorld } from './wearable-world';

export const WEARER_ZONE = 'Europe/Helsinki';
export const RETURN_URL = 'dawnline://wearables/return';

export type Wearer = Awaited<ReturnType<typeof newWearer>>;

/** Where an address sends the browser. */
export async function redirectOf(url: string | URL, form?: Record<string, string>): Promise<URL> {
  const post = form && { method: 'POST', body: new URLSearchParams(form) };
  const response = await fetch(url, { redirect: 'manual', ...post });
  return new URL(response.headers.get('location')!);
}

/** Answers a consent page, and gives the callback address that the service redirects to. */
export async function consentAt(authorizeUrl: string, { id }: Account, unticked: string[] = []) {
  const page = await (await fetch(authorizeUrl)).text();
  const ticks = [...page.matchAll(/type="checkbox" name="([^"]+)"/g)]
    .filter(([, scope]) => !unticked.includes(scope!))
    .map(([, scope]) => [scope, 'on']);
  return redirectOf(authorizeUrl, { ...Object.fromEntries(ticks), account: id, decision: 'allow' });
}

/** A signed-in user who does what the app does. */
export async function newWearer(world: WearableWorld) {
  const me = await world.server.signIn();
  const { database } = world.server.services;
  const pull = (refresh: boolean, cursor = 0, timeZone = WEARER_ZONE) =>
    me.call(syncRoutes.pull, { body: { cursor, timeZone, refresh } });
  let { cursor } = await pull(false);

  function accountAt(provider: WearableProvider, controls: Partial<Controls> = {}): Account {
    const account = world.accounts.open(provider, newAccountId());
    return Object.assign(account, { timeZone: WEARER_ZONE, days: 6 }, controls);
  }

  const begin = (provider: WearableProvider) =>
    me.call(wearableRoutes.beginWearableLink, {
      params: { provider },
      body: { returnUrl: RETURN_URL },
    });

  /** Goes as far as the browser's return to the app. */
  async function consent(account: Account, unticked?: string[]) {
    const { linkId, authorizeUrl } = await begin(account.provider);
    const returned = await redirectOf(await consentAt(authorizeUrl, account, unticked));
    const body = { linkId, code: returned.searchParams.get('code') ?? '' };
    return { params: { provider: account.provider }, body };
  }

  const link = async (account: Account, unticked?: string[]) =>
    me.call(wearableRoutes.completeWearableLink, await consent(account, unticked));

  async function refresh() {
    const pulled = await pull(true, cursor);
    cursor = pulled.cursor;
    return pulled;
  }

  const records = (provider: WearableProvider) =>
    storedFrom(database, { userId: me.user.id, provider });

  return {
    ...me,
    pull,
    accountAt,
    begin,
    consent,
    link,
    refresh,
    records,
    sync: () => refresh().then(world.idle),
    daysAgo: (days: number) => addDays(dateInZone(world.clock.now, WEARER_ZONE), -days),
    async connect(account: Account, unticked?: string[]): Promise<Account> {
      await link(account, unticked);
      await world.idle();
      return account;
    },
    disconnect: (provider: WearableProvider, history: HistoryChoice) =>
      me.call(wearableRoutes.disconnectWearable, { params: { provider }, body: { history } }),
    connection: async (provider: WearableProvider) =>
      (await readRecords(database, me.user.id, 'connections')).find(({ id }) => id === provider),
    /** Every stored record, stamps included, in a fixed order. */
    async everything(provider: WearableProvider) {
      const { sleep, vitals, workouts } = await records(provider);
      return [...sleep, ...vitals, ...workouts].sort((a, b) => (a.id < b.id ? -1 : 1));
    },
  };
}
