import { endsAccess } from '@dawnline/core/records/connection';
import { wearableProviderSchema, type WearableProvider } from '@dawnline/core/sources/providers';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/database';
import { enqueue } from '../../jobs/queue';
import { defineTask, type Job } from '../../jobs/task';
import type { ServerSettings } from '../../settings';
import { asFault } from '../provider/fault';
import type { Tokens } from '../provider/wearable';
import { setUpOf } from '../settings';
import { wearableGrants, wearableLinks } from '../tables';
import { seal, unseal } from './sealing';
import { openSession } from './session';

/** The waits double from a minute, which makes about a day and a half in all. */
const MAX_RETRIES = 11;

const payloadSchema = z.object({
  provider: wearableProviderSchema,
  sealedAccountId: z.string(),
  sealedTokens: z.string(),
  retries: z.int(),
});

/** It names no user, so it can outlive a deleted account while the provider is down. */
const revokeJob: Job<z.infer<typeof payloadSchema>> = {
  name: 'revokeWearable',
  payload: payloadSchema,
  maxAttempts: 3,
};

interface Held {
  provider: WearableProvider;
  accountId: string | null;
  sealedTokens: string | null;
}

/** Hands tokens that we no longer keep to the worker, so that no provider can hold up the caller. */
export async function retire(
  settings: ServerSettings,
  executor: Executor,
  { provider, accountId, sealedTokens }: Held,
): Promise<void> {
  if (!sealedTokens) return;
  const payload = {
    provider,
    sealedTokens,
    sealedAccountId: seal(settings, accountId),
    retries: 0,
  };
  await enqueue(executor, revokeJob, payload, { lane: provider });
}

/** Most providers revoke per account, which would also end a newer connection or someone else's. */
async function isStillInUse(
  database: Executor,
  provider: WearableProvider,
  accountId: string,
): Promise<boolean> {
  const holds = (table: typeof wearableGrants | typeof wearableLinks): SQL | undefined =>
    and(
      eq(table.provider, provider),
      eq(table.accountId, accountId),
      isNotNull(table.sealedTokens),
    );
  if (await database.$count(wearableLinks, holds(wearableLinks))) return true;
  const grants = await database.select().from(wearableGrants).where(holds(wearableGrants));
  return grants.some(({ state }) => state.endedAt === null);
}

export const revokeTask = defineTask(revokeJob, async (services, payload) => {
  const { settings, database, log, now } = services;
  const { provider, retries } = payload;
  const setUp = setUpOf(settings, provider);
  const accountId = unseal<string>(settings, payload.sealedAccountId);
  if (!setUp || (await isStillInUse(database, provider, accountId))) return;

  const session = openSession(services, setUp, {
    tokens: unseal<Tokens>(settings, payload.sealedTokens),
  });
  try {
    await setUp.wearable.oauth.revoke(session, accountId);
  } catch (error) {
    const { reason, waitMs } = asFault(error);
    if (endsAccess(reason)) return;
    log.warn({ provider, reason, retries }, 'A wearable grant could not be revoked');
    if (retries >= MAX_RETRIES) return;
    // A new job, since a refresh on the way may have replaced the tokens.
    const retry = {
      ...payload,
      sealedTokens: seal(settings, session.tokens()),
      retries: retries + 1,
    };
    const runAt = now() + Math.max(waitMs ?? 0, MINUTE_MS * 2 ** retries);
    await enqueue(database, revokeJob, retry, { lane: provider, runAt });
  }
});
