import { randomInt } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { WearableProvider } from '@dawnline/core/sources/providers';
import type { LocalDate } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import type { Controls } from './controls';

export interface TokenPair {
  access: string;
  refresh: string | null;
  expiresAt: Instant | null;
  /** The access token of the pair that ends when this one is first used. */
  replaces?: string;
}

/** Someone's account at a service, and the grant that they have given the app. */
export interface Account extends Controls {
  provider: WearableProvider;
  id: string;
  scopes: string[];
  pairs: TokenPair[];
  /** Garmin's: the newest date that it has pushed, and the backfills that it was asked for. */
  pushedThrough?: LocalDate;
  backfills?: string[];
}

export interface Accounts {
  find: (provider: WearableProvider, id: string) => Account | undefined;
  open: (provider: WearableProvider, id: string) => Account;
  save: () => void;
}

export function newAccountId(): string {
  return String(randomInt(10_000_000, 100_000_000));
}

/** With a file, grants outlast the process, as the tokens in the server's database do. */
export function loadAccounts(file: string | undefined): Accounts {
  let saved = file && existsSync(file) ? readFileSync(file, 'utf8') : '{}';
  const accounts = JSON.parse(saved) as Record<string, Account>;
  return {
    find: (provider, id) => accounts[`${provider}/${id}`],
    open: (provider, id) =>
      (accounts[`${provider}/${id}`] ??= {
        provider,
        id,
        scopes: [],
        pairs: [],
        fault: null,
        timeZone: 'UTC',
        days: 90,
        lagDays: 0,
        deletedDates: [],
        malformedDates: [],
      }),
    save() {
      if (!file || saved === JSON.stringify(accounts)) return;
      saved = JSON.stringify(accounts);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(`${file}.new`, saved);
      renameSync(`${file}.new`, file);
    },
  };
}
