import type { ConnectionReason } from '@dawnline/core/records/connection';
import type { ServerServices } from '../../services';
import { ProviderFault, asFault } from '../provider/fault';
import type { Call, Reply, Session, Tokens } from '../provider/wearable';
import type { SetUp } from '../settings';
import { pauseProvider, spendQuota } from './quota';
import { retryAfterMs, send } from './send';
import { requestTokens } from './token-requests';

/** Far more than a window needs. It ends paging that never reaches a last page. */
const MAX_CALLS = 300;

/** Whoever has the sole use of a grant's tokens. */
interface TokenHolder {
  tokens: Tokens;
  /** Runs before every request, and throws once the tokens are no longer the holder's. */
  confirm?: () => Promise<void>;
  /** Stores a new pair, which is not used until this has succeeded. */
  save?: (tokens: Tokens) => Promise<void>;
}

function reasonFor({ status, body }: Reply): ConnectionReason | null {
  if (status < 300) return null;
  if (status === 401) return 'accessRevoked';
  if (status === 429) return 'throttled';
  // A 403 that is not JSON comes from a firewall, and says nothing about scopes.
  return status === 403 && body !== undefined ? 'partlyShared' : 'unreachable';
}

/** Its calls are to be made one after another. */
export function openSession(services: ServerServices, setUp: SetUp, holder: TokenHolder): Session {
  const { settings, now } = services;
  const { wearable, config } = setUp;
  let { tokens } = holder;
  let calls = 0;

  async function refresh(refreshToken: string): Promise<void> {
    await holder.confirm?.();
    const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
    const issued = (await requestTokens(services, setUp, grant)).tokens;
    const renewed = { ...issued, refreshToken: issued.refreshToken ?? refreshToken };
    await holder.save?.(renewed);
    tokens = renewed;
  }

  async function judge(reply: Reply): Promise<Reply> {
    const own = wearable.faultOf?.(reply);
    const reason = own?.reason ?? reasonFor(reply);
    if (!reason) return reply;
    const fault = new ProviderFault(reason, retryAfterMs(reply, now()) ?? own?.waitMs);
    if (reason === 'throttled' && wearable.pace.throttles === 'app') {
      await pauseProvider(services, setUp, fault.waitMs);
    }
    throw fault;
  }

  async function attempt(call: Call, needsRefresh: boolean): Promise<Reply> {
    if (++calls > MAX_CALLS) throw new ProviderFault('unreachable');
    // Before the refresh: Wahoo counts a token that was issued and never used against the user.
    await spendQuota(services, setUp);
    if (needsRefresh && tokens.refreshToken) await refresh(tokens.refreshToken);
    await holder.confirm?.();
    const bearer = call.anonymous ? undefined : { authorization: `Bearer ${tokens.accessToken}` };
    const headers = { ...bearer, ...call.headers };
    const reply = await send({ ...call, headers }, settings.WEARABLE_TIMEOUT_MS);
    return call.accept?.includes(reply.status) ? reply : judge(reply);
  }

  async function call(request: Call): Promise<Reply> {
    if (request.anonymous) return attempt(request, false);
    const isExpiring = now() >= (tokens.refreshAt ?? Infinity);
    try {
      return await attempt(request, isExpiring && !wearable.oauth.refreshesLate);
    } catch (error) {
      if (asFault(error).reason !== 'accessRevoked' || !tokens.refreshToken) throw error;
      return attempt(request, true);
    }
  }

  return { config, now, tokens: () => tokens, call };
}
