import { WEARABLE_PROVIDERS, type WearableProvider } from '@dawnline/core/sources/providers';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { inTransaction } from '../../db/database';
import { ApiError } from '../../http/api-error';
import type { ServerServices } from '../../services';
import { parseJson } from '../provider/json';
import type { WebhookEvent } from '../provider/wearable';
import { setUpOf, type SetUp } from '../settings';
import { wearableGrants, wearableInbox } from '../tables';
import { queueStep } from './grants';

const DEFAULT_MAX_BYTES = 2_000_000;
const EVENTS_A_ROW = 25;

/** Events for an account that nobody has connected are dropped. */
function deliver(
  { database, now }: ServerServices,
  provider: WearableProvider,
  accountId: string,
  events: WebhookEvent[],
): Promise<void> {
  return inTransaction(database, async (tx) => {
    const grants = await tx
      .select()
      .from(wearableGrants)
      .where(
        and(
          eq(wearableGrants.provider, provider),
          eq(wearableGrants.accountId, accountId),
          isNotNull(wearableGrants.sealedTokens),
        ),
      )
      .orderBy(wearableGrants.id)
      // So that a disconnect, or a job letting go of its lease, either sees these rows or is seen.
      .for('share');
    for (const grant of grants) {
      for (const part of chunk(
        events.map(({ event }) => event),
        EVENTS_A_ROW,
      )) {
        await tx
          .insert(wearableInbox)
          .values({ grantId: grant.id, events: JSON.stringify(part), receivedAt: now(), dueAt: 0 });
      }
      await queueStep(tx, grant, {});
    }
  });
}

function notAuthentic(): ApiError {
  return new ApiError(403, 'forbidden', 'This delivery could not be verified.');
}

function addWebhook(server: FastifyInstance, services: ServerServices, setUp: SetUp): void {
  const { provider, wearable, config, webhookSecret: secret } = setUp;
  if (!wearable.webhook || !secret) return;
  const { admits, verifies, split, maxBytes = DEFAULT_MAX_BYTES } = wearable.webhook;

  server.route<{ Params: { pathSecret: string }; Body: Buffer | undefined }>({
    method: 'POST',
    url: `/v1/wearables/${provider}/webhook${admits ? '/:pathSecret' : ''}`,
    bodyLimit: maxBytes,
    onRequest({ headers, params: { pathSecret } }, _reply, done) {
      done(
        admits?.({ headers, pathSecret }, secret, config) === false ? notAuthentic() : undefined,
      );
    },
    async handler({ headers, body: raw = Buffer.alloc(0) }) {
      const body = parseJson(raw.toString());
      if (verifies?.({ headers, raw, body }, secret) === false) throw notAuthentic();
      if (body === undefined) throw new ApiError(400, 'invalidRequest', 'The body is not JSON.');
      const byAccount = groupBy(split(body), 'accountId');
      for (const [accountId, events] of Object.entries(byAccount)) {
        await deliver(services, provider, accountId, events);
      }
      return {};
    },
  });
}

/** A delivery is verified and stored before the reply, and applied by the worker afterwards. */
export function addWebhookRoutes(server: FastifyInstance, services: ServerServices): void {
  // A signature is over the raw bytes.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, raw, done) => done(null, raw));
  for (const provider of WEARABLE_PROVIDERS) {
    const setUp = setUpOf(services.settings, provider);
    if (setUp) addWebhook(server, services, setUp);
  }
}
