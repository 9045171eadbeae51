import type { ConnectionReason } from '@dawnline/core/records/connection';
import { MINUTE_MS } from '@dawnline/core/time/days';
import { z } from 'zod';
import type { ServerServices } from '../../services';
import { ProviderFault } from '../provider/fault';
import type { Call, Reply, Tokens } from '../provider/wearable';
import type { SetUp } from '../settings';
import { retryAfterMs, send } from './send';

const EARLY_REFRESH_MS = 10 * MINUTE_MS;
const OUR_MISTAKES = ['invalid_client', 'unauthorized_client', 'unsupported_grant_type'];
const PASSING = ['server_error', 'temporarily_unavailable'];
const REFUSALS = ['invalid_grant', 'invalid_token', 'invalid_request'];

const tokenReplySchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().nullish(),
  expires_in: z.coerce.number().positive().nullable().catch(null),
});
const errorSchema = z.object({ error: z.string() }).catch({ error: '' });

function reasonFor({ status, body }: Reply): ConnectionReason {
  if (status === 429) return 'throttled';
  // A page that is not JSON comes from a gateway, which knows nothing of the grant.
  if (![400, 401].includes(status) || body === undefined) return 'unreachable';
  const { error } = errorSchema.parse(body);
  if (PASSING.includes(error)) return 'unreachable';
  if (REFUSALS.includes(error)) return 'refreshRefused';
  return status === 401 || OUR_MISTAKES.includes(error) ? 'misconfigured' : 'refreshRefused';
}

function tokenCall({ wearable: { oauth }, config }: SetUp, grant: Call['form']): Call {
  const { TOKEN_URL: url, CLIENT_ID, CLIENT_SECRET } = config;
  const form = { ...oauth.tokenForm, ...grant };
  const credentials = Buffer.from(`${CLIENT_ID}:${CLIENT_SECRET}`).toString('base64');
  return oauth.clientAuth === 'basic'
    ? { url, form, headers: { authorization: `Basic ${credentials}` } }
    : { url, form: { ...form, client_id: CLIENT_ID, client_secret: CLIENT_SECRET } };
}

/** Spends a code or a refresh token. `reply` also holds the provider's own fields. */
export async function requestTokens(
  { settings, now }: ServerServices,
  setUp: SetUp,
  grant: Call['form'],
): Promise<{ tokens: Tokens; reply: unknown }> {
  const { faultOf, unwrap } = setUp.wearable.oauth;
  const answer = await send(tokenCall(setUp, grant), settings.WEARABLE_TIMEOUT_MS);
  const fault = faultOf?.(answer);
  if (fault) throw fault;
  if (answer.status >= 300) throw new ProviderFault(reasonFor(answer), retryAfterMs(answer, now()));

  const reply = unwrap ? unwrap(answer.body) : answer.body;
  const { access_token, refresh_token, expires_in } = tokenReplySchema.parse(reply);
  const lifeMs = expires_in && expires_in * 1000;
  const refreshAt = lifeMs && now() + Math.max(lifeMs - EARLY_REFRESH_MS, lifeMs / 2);
  return {
    reply,
    tokens: { accessToken: access_token, refreshToken: refresh_token || null, refreshAt },
  };
}
