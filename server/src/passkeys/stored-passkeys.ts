import { MAX_PASSKEYS } from '@dawnline/core/api/passkeys';
import { eq } from 'drizzle-orm';
import { lockUser } from '../accounts/users';
import type { Executor } from '../db/database';
import { ApiError } from '../http/api-error';
import { passkeys } from './tables';

type StoredPasskey = typeof passkeys.$inferSelect;
export type VerifiedPasskey = Omit<typeof passkeys.$inferInsert, 'userId'>;

export function passkeysOf(executor: Executor, userId: string): Promise<StoredPasskey[]> {
  return executor
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt, passkeys.id);
}

export async function addPasskey(
  tx: Executor,
  userId: string,
  passkey: VerifiedPasskey,
): Promise<void> {
  await lockUser(tx, userId);
  if ((await passkeysOf(tx, userId)).length >= MAX_PASSKEYS) {
    throw new ApiError(
      409,
      'tooManyPasskeys',
      `An account holds at most ${MAX_PASSKEYS} passkeys.`,
    );
  }
  const [added] = await tx
    .insert(passkeys)
    .values({ ...passkey, userId })
    .onConflictDoNothing()
    .returning({ id: passkeys.id });
  if (!added) throw new ApiError(409, 'passkeyTaken', 'This passkey is already registered.');
}

/** The lock stops two removals at once from each counting on the other's passkey. */
export async function removePasskey(tx: Executor, userId: string, id: string): Promise<void> {
  const { email } = await lockUser(tx, userId);
  const owned = await passkeysOf(tx, userId);
  if (!owned.some((passkey) => passkey.id === id)) return;
  if (email === null && owned.length === 1) {
    throw new ApiError(409, 'lastSignInMethod', 'Add an email or another passkey first.');
  }
  await tx.delete(passkeys).where(eq(passkeys.id, id));
}
