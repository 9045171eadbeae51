import { MINUTE_MS } from '@dawnline/core/time/days';
import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { eq, lte } from 'drizzle-orm';
import attempt from 'lodash/attempt.js';
import { z } from 'zod';
import { hashToken } from '../secrets';
import type { ServerServices } from '../services';
import { refusePasskey } from './relying-party';
import { passkeyChallenges } from './tables';

export const CHALLENGE_LIFE_MS = 5 * MINUTE_MS;

export type Ceremony = Pick<
  typeof passkeyChallenges.$inferInsert,
  'purpose' | 'userId' | 'newUserId'
>;

const clientDataSchema = z.object({ challenge: z.string() }).catch({ challenge: '' });

export async function keepChallenge(
  { database, now }: ServerServices,
  challenge: string,
  ceremony: Ceremony,
): Promise<void> {
  const expiresAt = now() + CHALLENGE_LIFE_MS;
  await database
    .insert(passkeyChallenges)
    .values({ ...ceremony, challengeHash: hashToken(challenge), expiresAt });
}

/** Uses up the challenge that a credential answers, whether or not the answer then holds. */
export async function spendChallenge(
  { database, now }: ServerServices,
  clientDataJSON: string,
  { purpose, userId = null }: Ceremony,
): Promise<{ challenge: string; newUserId: string | null }> {
  const { challenge } = clientDataSchema.parse(attempt(decodeClientDataJSON, clientDataJSON));
  const [kept] = await database
    .delete(passkeyChallenges)
    .where(eq(passkeyChallenges.challengeHash, hashToken(challenge)))
    .returning();
  if (kept?.purpose !== purpose || kept.userId !== userId || kept.expiresAt <= now()) {
    refusePasskey(new Error('Its challenge is unknown, used or expired'));
  }
  return { challenge, newUserId: kept.newUserId };
}

export async function removeExpiredChallenges({ database, now }: ServerServices): Promise<void> {
  await database.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now()));
}
