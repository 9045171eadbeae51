import { linkFailureSchema, type LinkFailure } from '@dawnline/core/api/wearables';
import { WEARABLE_PROVIDERS, type WearableProvider } from '@dawnline/core/sources/providers';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { hashToken, randomToken } from '../../secrets';
import type { ServerServices } from '../../services';
import { retire } from '../access/revocation';
import { seal } from '../access/sealing';
import { withQuery } from '../access/send';
import { openSession } from '../access/session';
import { requestTokens } from '../access/token-requests';
import { ProviderFault, asFault } from '../provider/fault';
import { setUpOf } from '../settings';
import { wearableLinks } from '../tables';
import { LINK_LIFE_MS, callbackUrl } from './begin';

type Link = typeof wearableLinks.$inferSelect;
type Result = { code: string } | { error: LinkFailure };

const parameter = z.string().catch('');
const querySchema = z.object({ state: parameter, code: parameter, error: parameter });
type Query = z.infer<typeof querySchema>;

async function exchange(
  services: ServerServices,
  link: Link,
  code: string,
): Promise<Partial<Link>> {
  const { settings } = services;
  const setUp = setUpOf(settings, link.provider);
  if (!setUp) throw new ProviderFault('misconfigured');
  const { oauth } = setUp.wearable;
  const { tokens, reply } = await requestTokens(services, setUp, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: callbackUrl(settings, link.provider),
    ...(oauth.pkce && link.verifier && { code_verifier: link.verifier }),
  });
  const session = openSession(services, setUp, { tokens });
  const account = await oauth.identify(session, reply);
  return { ...account, sealedTokens: seal(settings, session.tokens()) };
}

/**
 * Swaps the provider's code at once, since it can expire in 30 seconds, but attaches nothing. The
 * browser gets a code of ours, which only the app that began the link can redeem.
 */
async function holdConsent(
  services: ServerServices,
  link: Link,
  providerCode: string,
): Promise<Result> {
  const { settings, database, now, log } = services;
  try {
    const consent = await exchange(services, link, providerCode);
    const code = randomToken();
    const { rowCount } = await database
      .update(wearableLinks)
      .set({ ...consent, codeHash: hashToken(code), expiresAt: now() + LINK_LIFE_MS })
      .where(eq(wearableLinks.id, link.id));
    if (rowCount === 1) return { code };
    await retire(settings, database, { ...link, ...consent });
    return { error: 'expired' };
  } catch (err) {
    const { reason } = asFault(err);
    log.warn({ err, provider: link.provider, reason }, 'A wearable service could not be connected');
    return { error: linkFailureSchema.catch('failed').parse(reason) };
  }
}

async function spendState({ database, now }: ServerServices, { id }: Link): Promise<boolean> {
  const { rowCount } = await database
    .update(wearableLinks)
    .set({ verifier: null })
    .where(
      and(
        eq(wearableLinks.id, id),
        isNotNull(wearableLinks.verifier),
        gt(wearableLinks.expiresAt, now()),
      ),
    );
  return rowCount === 1;
}

async function resultOf(
  services: ServerServices,
  link: Link | undefined,
  { code, error }: Query,
): Promise<Result> {
  const isOpen = link !== undefined && (await spendState(services, link));
  if (!code) return { error: ['', 'access_denied'].includes(error) ? 'refused' : 'failed' };
  return isOpen ? holdConsent(services, link, code) : { error: 'expired' };
}

async function returnAddress(
  services: ServerServices,
  provider: WearableProvider,
  query: Query,
): Promise<string> {
  const [link] = await services.database
    .select()
    .from(wearableLinks)
    .where(
      and(
        eq(wearableLinks.stateHash, hashToken(query.state)),
        eq(wearableLinks.provider, provider),
      ),
    );
  // intervals.icu reports a refusal without the state.
  const [usualUrl = services.settings.PUBLIC_URL] = services.settings.WEARABLE_RETURN_URLS;
  const result = await resultOf(services, link, query);
  return link
    ? withQuery(link.returnUrl, { ...result, state: query.state })
    : withQuery(usualUrl, result);
}

export function addCallbackRoutes(server: FastifyInstance, services: ServerServices): void {
  for (const provider of WEARABLE_PROVIDERS) {
    server.get(`/v1/wearables/${provider}/callback`, async (request, reply) => {
      const query = querySchema.parse(request.query);
      // Withings checks that the address answers before it lets an operator register it.
      if (request.method === 'HEAD' || !Object.values(query).some(Boolean)) return {};
      // The usual policy would cut a browser's popup off from the page that waits for it.
      reply.header('cross-origin-opener-policy', 'unsafe-none');
      return reply
        .header('cache-control', 'no-store')
        .redirect(await returnAddress(services, provider, query));
    });
  }
}
