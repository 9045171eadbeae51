import type { SignedIn } from '@dawnline/core/api/accounts';
import type { User } from '@dawnline/core/records/user';
import { DAY_MS } from '@dawnline/core/time/days';
import { and, eq, gt } from 'drizzle-orm';
import { accountDeleted, unauthorized } from '../http/api-error';
import { hashToken, randomToken } from '../secrets';
import type { ServerServices } from '../services';
import { sessions, users } from './tables';
import { userColumns } from './users';

/** A token lapses after this long without use. */
const IDLE_LIFE_MS = 180 * DAY_MS;

export interface Session {
  user: User;
  tokenHash: string;
}

export async function startSession(
  { database, now }: ServerServices,
  user: User,
): Promise<SignedIn> {
  const token = randomToken();
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt: now() + IDLE_LIFE_MS });
  return { token, user };
}

export async function resumeSession(
  { database, now }: ServerServices,
  token: string,
): Promise<Session> {
  const tokenHash = hashToken(token);
  const isThisSession = eq(sessions.tokenHash, tokenHash);
  const [found] = await database
    .select({ user: userColumns, expiresAt: sessions.expiresAt })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(and(isThisSession, gt(sessions.expiresAt, now())));
  if (!found) throw unauthorized();
  if (!found.user) throw accountDeleted();
  const expiresAt = now() + IDLE_LIFE_MS;
  if (expiresAt - found.expiresAt > DAY_MS) {
    await database.update(sessions).set({ expiresAt }).where(isThisSession);
  }
  return { user: found.user, tokenHash };
}

export async function endSession({ database }: ServerServices, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
