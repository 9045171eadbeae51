import type { User } from '@dawnline/core/records/user';
import type { Instant } from '@dawnline/core/time/zones';
import { eq, getTableColumns } from 'drizzle-orm';
import omit from 'lodash/omit.js';
import type { Executor } from '../db/database';
import { accountDeleted } from '../http/api-error';
import { users } from './tables';

/** Selects a `User`. */
export const userColumns = omit(getTableColumns(users), 'version', 'historyId');

/** The one row of a query about a user. There is none once the account has been deleted. */
export function ofLivingUser<T>([row]: T[]): T {
  if (!row) throw accountDeleted();
  return row;
}

export async function findUser(executor: Executor, userId: string): Promise<User | null> {
  const [user] = await executor.select(userColumns).from(users).where(eq(users.id, userId));
  return user ?? null;
}

/** Other changes to this account wait until the transaction ends. */
export async function lockUser(tx: Executor, userId: string): Promise<typeof users.$inferSelect> {
  return ofLivingUser(
    await tx.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}

export async function findOrCreateUser(
  executor: Executor,
  email: string,
  now: Instant,
): Promise<User> {
  return ofLivingUser(
    await executor
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(userColumns),
  );
}

export async function updateUser(
  executor: Executor,
  userId: string,
  fields: Partial<Omit<User, 'id' | 'createdAt'>>,
): Promise<User> {
  return ofLivingUser(
    await executor.update(users).set(fields).where(eq(users.id, userId)).returning(userColumns),
  );
}
