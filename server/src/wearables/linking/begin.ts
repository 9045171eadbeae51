import { wearableRoutes } from '@dawnline/core/api/wearables';
import type { WearableProvider } from '@dawnline/core/sources/providers';
import { HOUR_MS, MINUTE_MS } from '@dawnline/core/time/days';
import { randomUUID } from 'node:crypto';
import {
  calculatePKCECodeChallenge,
  generateRandomCodeVerifier,
  generateRandomState,
} from 'oauth4webapi';
import { ApiError } from '../../http/api-error';
import { implement } from '../../http/endpoint';
import { spendLimit } from '../../limits/rate-limit';
import type { ServerSettings } from '../../settings';
import { hashToken } from '../../secrets';
import { withQuery } from '../access/send';
import { setUpOf } from '../settings';
import { wearableLinks } from '../tables';

export const LINK_LIFE_MS = 15 * MINUTE_MS;
const LINK_LIMIT = { name: 'wearableLinks', max: 60, windowMs: HOUR_MS };

export function callbackUrl({ PUBLIC_URL }: ServerSettings, provider: WearableProvider): string {
  return `${PUBLIC_URL}/v1/wearables/${provider}/callback`;
}

export const beginLink = implement(
  wearableRoutes.beginWearableLink,
  async ({ services, user, params: { provider }, body: { returnUrl } }) => {
    const { settings, database, now } = services;
    const setUp = setUpOf(settings, provider);
    if (!setUp) throw new ApiError(409, 'wearableNotSetUp', 'This service is not set up here.');
    if (!settings.WEARABLE_RETURN_URLS.includes(returnUrl)) {
      throw new ApiError(400, 'invalidRequest', 'returnUrl is not among WEARABLE_RETURN_URLS.');
    }
    await spendLimit(services, LINK_LIMIT, user.id);

    const linkId = randomUUID();
    const state = generateRandomState();
    const verifier = generateRandomCodeVerifier();
    await database.insert(wearableLinks).values({
      id: linkId,
      userId: user.id,
      provider,
      returnUrl,
      stateHash: hashToken(state),
      verifier,
      expiresAt: now() + LINK_LIFE_MS,
    });

    const { scope, pkce } = setUp.wearable.oauth;
    const query = {
      response_type: 'code',
      client_id: setUp.config.CLIENT_ID,
      redirect_uri: callbackUrl(settings, provider),
      state,
      ...(scope && { scope }),
      ...(pkce && {
        code_challenge: await calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }),
    };
    return { linkId, state, authorizeUrl: withQuery(setUp.config.AUTHORIZE_URL, query) };
  },
);
