import { z } from 'zod';
import { epochSeconds, externalIdSchema, grantedScopes } from '../provider/fields';
import { hmacHex } from '../provider/signatures';
import type { Config, Wearable } from '../provider/wearable';
import { dataFault, tokenFault, unwrap } from './envelope';
import { feeds } from './feeds';

const SCOPE = 'user.activity';

function signed(config: Config, action: string, proof: string | number): Record<string, string> {
  return {
    action,
    client_id: config.CLIENT_ID,
    signature: hmacHex(config.CLIENT_SECRET, `${action},${config.CLIENT_ID},${proof}`),
  };
}

export const withings: Wearable = {
  defaults: {
    AUTHORIZE_URL: 'https://account.withings.com/oauth2_user/authorize2',
    TOKEN_URL: 'https://wbsapi.withings.net/v2/oauth2',
    API_URL: 'https://wbsapi.withings.net',
  },
  oauth: {
    scope: SCOPE,
    pkce: false,
    clientAuth: 'body',
    tokenForm: { action: 'requesttoken' },
    unwrap,
    faultOf: tokenFault,
    identify: (_session, tokenReply) =>
      Promise.resolve({
        accountId: z.object({ userid: externalIdSchema }).parse(tokenReply).userid,
        scopes: grantedScopes(tokenReply, SCOPE),
      }),
    async revoke({ config, call, now }, accountId) {
      const timestamp = epochSeconds(now());
      const { body } = await call({
        url: `${config.API_URL}/v2/signature`,
        form: { ...signed(config, 'getnonce', timestamp), timestamp },
        anonymous: true,
      });
      const { nonce } = z.object({ nonce: z.string() }).parse(unwrap(body));
      await call({
        url: config.TOKEN_URL,
        form: { ...signed(config, 'revoke', nonce), nonce, userid: accountId },
        anonymous: true,
      });
    },
  },
  pace: {
    windowDays: 20,
    scheduleHours: 6,
    minIntervalSeconds: 600,
    quota: '120/60',
    throttles: 'grant',
  },
  feeds,
  faultOf: dataFault,
};
