import type { User } from '@dawnline/core/records/user';
import type { Instant } from '@dawnline/core/time/zones';
import { desc, eq, sql } from 'drizzle-orm';
import { lockUser, updateUser } from '../accounts/users';
import { inTransaction, type Database, type Executor } from '../db/database';
import { ApiError } from '../http/api-error';
import { entitlements } from './tables';
import type { Purchase } from './verifier';

function changeEntitlements(
  database: Database,
  userId: string,
  change: (tx: Executor) => Promise<unknown>,
): Promise<User> {
  return inTransaction(database, async (tx) => {
    await lockUser(tx, userId);
    await change(tx);
    // Descending order puts null, which never ends, first.
    const [longest] = await tx
      .select()
      .from(entitlements)
      .where(eq(entitlements.userId, userId))
      .orderBy(desc(entitlements.expiresAt));
    return updateUser(tx, userId, {
      premium: longest !== undefined,
      premiumExpiresAt: longest?.expiresAt ?? null,
    });
  });
}

function entitle(database: Database, entitlement: typeof entitlements.$inferSelect): Promise<User> {
  const { userId, expiresAt } = entitlement;
  return changeEntitlements(database, userId, async (tx) => {
    const [saved] = await tx
      .insert(entitlements)
      .values(entitlement)
      .onConflictDoUpdate({
        target: [entitlements.kind, entitlements.id],
        set: { expiresAt },
        setWhere: eq(entitlements.userId, userId),
      })
      .returning();
    if (!saved)
      throw new ApiError(409, 'purchaseTaken', 'This purchase belongs to another account.');
  });
}

export function recordPurchase(
  database: Database,
  userId: string,
  { id, expiresAt }: Purchase,
): Promise<User> {
  return entitle(database, { kind: 'purchase', id, userId, expiresAt });
}

/** Replaces an earlier grant, and never shortens a purchase. */
export function grantPremium(
  database: Database,
  userId: string,
  expiresAt: Instant | null,
): Promise<User> {
  return entitle(database, { kind: 'grant', id: userId, userId, expiresAt });
}

export function endPremium(database: Database, userId: string, now: Instant): Promise<User> {
  return changeEntitlements(database, userId, (tx) =>
    tx
      .update(entitlements)
      .set({ expiresAt: sql`least(${entitlements.expiresAt}, ${now})` })
      .where(eq(entitlements.userId, userId)),
  );
}
