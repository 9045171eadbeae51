import { signedInSchema, type SignedIn } from '@dawnline/core/api/accounts';
import { userSchema } from '@dawnline/core/records/user';
import without from 'lodash/without.js';
import { z } from 'zod';
import type { DataServices } from '../data-services';

const KEY = 'dawnline.device';

/** One entry, so that a sign-out and the duty to erase are written together. */
const keychainSchema = z.object({
  deviceId: z.string(),
  signedIn: signedInSchema.nullable(),
  /** Accounts whose token was refused. Their data waits for them to sign in again. */
  waiting: z.array(userSchema.pick({ id: true, email: true })),
  /** Accounts whose data has still to be removed. */
  toErase: z.array(z.string()),
});

type KeychainEntry = z.infer<typeof keychainSchema>;

interface Keychain {
  read: () => Promise<KeychainEntry>;
  update: (change: (entry: KeychainEntry) => KeychainEntry) => Promise<KeychainEntry>;
}

export function keychainOn({ secrets, newId }: DataServices): Keychain {
  async function read(): Promise<KeychainEntry> {
    const stored = await secrets.get(KEY);
    return stored === null
      ? { deviceId: newId(), signedIn: null, waiting: [], toErase: [] }
      : keychainSchema.parse(JSON.parse(stored));
  }

  return {
    read,
    async update(change) {
      const entry = change(await read());
      await secrets.set(KEY, JSON.stringify(entry));
      return entry;
    },
  };
}

/** Ends the current sign-in, if there is one. */
export function afterLeaving(entry: KeychainEntry, data: 'keep' | 'erase'): KeychainEntry {
  if (!entry.signedIn) return entry;
  const { id, email } = entry.signedIn.user;
  return data === 'keep'
    ? { ...entry, signedIn: null, waiting: [...entry.waiting, { id, email }] }
    : { ...entry, signedIn: null, toErase: [...entry.toErase, id] };
}

/** An address that comes back under a new id proves that its earlier account was deleted. */
export function afterSigningIn(before: KeychainEntry, signedIn: SignedIn): KeychainEntry {
  const entry = afterLeaving(before, 'keep');
  const others = entry.waiting.filter(({ id }) => id !== signedIn.user.id);
  const deleted = others.filter(({ email }) => email !== null && email === signedIn.user.email);
  return {
    ...entry,
    signedIn,
    waiting: others.filter((account) => !deleted.includes(account)),
    toErase: [...without(entry.toErase, signedIn.user.id), ...deleted.map(({ id }) => id)],
  };
}
