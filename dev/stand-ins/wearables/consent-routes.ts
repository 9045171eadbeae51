import { WEARABLE_NAMES } from '@dawnline/core/sources/makers';
import { withQuery } from '@dawnline/server/wearables/access/send';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { newAccountId, type Account } from './accounts';
import { consentPage } from './consent-page';
import { controlsSchema } from './controls';
import { KEYS, type Fields } from './service';
import type { Stage } from './stage';

const YEAR_SECONDS = 365 * 24 * 3600;

/** As at a real service, the browser stays signed in, so that a reconnect finds the same account. */
export function signInBrowser(reply: FastifyReply, { provider, id }: Account): FastifyReply {
  return reply.header('set-cookie', `${provider}Account=${id}; Path=/; Max-Age=${YEAR_SECONDS}`);
}

export function addConsentRoutes(server: FastifyInstance, stage: Stage): void {
  const { provider, service, accounts, authority, apiUrl } = stage;
  const { paths, choices } = service;
  const callbackUrl = `${apiUrl}/v1/wearables/${provider}/callback`;

  server.route<{ Querystring: Fields; Body: Fields }>({
    method: ['GET', 'POST'],
    url: paths.AUTHORIZE_URL,
    handler({ method, query, body, headers }, reply) {
      if (query.client_id !== KEYS.CLIENT_ID || query.redirect_uri !== callbackUrl) {
        return reply.code(400).send('This client or redirect address is not registered.');
      }
      if (method !== 'POST') {
        const signedIn = new RegExp(`${provider}Account=(\\d+)`).exec(headers.cookie ?? '')?.[1];
        return reply
          .type('text/html')
          .send(consentPage(WEARABLE_NAMES[provider], choices, signedIn ?? newAccountId()));
      }
      const { state = '', scope = Object.keys(choices).join(' ') } = query;
      if (body.decision !== 'allow') {
        return reply.redirect(withQuery(callbackUrl, { error: 'access_denied', state }));
      }
      const account = accounts.open(provider, body.account ?? newAccountId());
      const chosen = {
        timeZone: body.timeZone || account.timeZone,
        lagDays: Number(body.lagDays ?? account.lagDays),
      };
      Object.assign(account, controlsSchema.partial().parse(chosen));
      const granted = scope.split(/[ ,]/).filter((name) => name in body || !(name in choices));
      const code = authority.issueCode(account, query, granted);
      return signInBrowser(reply, account).redirect(withQuery(callbackUrl, { code, state }));
    },
  });
}
