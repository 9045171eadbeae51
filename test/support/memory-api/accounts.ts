import { randomInt, randomUUID } from 'node:crypto';
import type { SignedIn } from '@dawnline/core/api/accounts';
import type { User } from '@dawnline/core/records/user';
import { memoryRecords, type MemoryRecords } from './records';

export interface MemoryAccount {
  user: User;
  records: MemoryRecords;
}

export function memoryAccounts(now: () => number) {
  const byId = new Map<string, MemoryAccount>();
  const userIdByToken = new Map<string, string>();
  const codes = new Map<string, string>();

  function create(email: string): MemoryAccount {
    const user: User = {
      id: randomUUID(),
      email,
      createdAt: now(),
      timeZone: 'UTC',
      disclaimerAcceptedAt: null,
      premium: false,
      premiumExpiresAt: null,
    };
    const account = { user, records: memoryRecords(now) };
    byId.set(user.id, account);
    return account;
  }

  return {
    byId,
    userIdByToken,
    codes,
    mailCode: (email: string) => codes.set(email, String(randomInt(100_000, 1_000_000))),

    /** Finds or creates the account with that address, and gives it a new token. */
    signIn(fields: Partial<Omit<User, 'id'>> = {}): SignedIn & MemoryAccount {
      const email = fields.email ?? `${randomUUID()}@example.com`;
      const account = [...byId.values()].find(({ user }) => user.email === email) ?? create(email);
      const token = randomUUID();
      Object.assign(account.user, fields);
      userIdByToken.set(token, account.user.id);
      return { ...account, token };
    },
  };
}
