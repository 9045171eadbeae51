import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';
import type { Account } from './accounts';
import type { Fault } from './controls';
import { historyOf } from './days';
import { refusalsOf, type Answer, type Fields } from './service';
import type { Stage } from './stage';

const OUTAGE: Answer = { status: 503, body: '<h1>Service Unavailable</h1>' };

interface Call {
  account: Account | undefined;
  fault: Fault | null | undefined;
  bearer: string | undefined;
  fields: Fields;
  headers: IncomingHttpHeaders;
}

export function addApiRoutes(server: FastifyInstance, stage: Stage): void {
  const { provider, service, accounts, authority, intercept, apiUrl, now } = stage;
  const refusals = refusalsOf(service);
  const accountOf = (idOrToken = ''): Account | undefined =>
    accounts.find(provider, idOrToken.replace(/\..*/, ''));

  function add(route: string, answer: (call: Call) => Answer | Promise<Answer>): void {
    const [method = '', path = ''] = route.split(' ');
    server.route<{ Querystring: Fields; Body: Fields | undefined }>({
      method,
      url: path,
      async handler({ query, body: form, headers }, reply) {
        const fields = { ...query, ...form };
        const bearer = /^Bearer (.+)/.exec(headers.authorization ?? '')?.[1];
        const account = accountOf(
          bearer ?? fields.code ?? fields.refresh_token ?? fields.token ?? fields.userid,
        );
        const fault = account && ((await intercept?.({ account, path, fields })) ?? account.fault);
        if (fault === 'hanging') return once(reply.hijack().raw, 'close');
        const trouble =
          (fault === 'down' && OUTAGE) || (fault === 'throttled' && refusals.throttled);
        const answered = trouble || (await answer({ account, fault, bearer, fields, headers }));
        return reply
          .code(answered.status ?? 200)
          .headers(answered.headers ?? {})
          .send(answered.body);
      },
    });
  }

  add(`POST ${service.paths.TOKEN_URL}`, ({ account, fault, fields, headers }) => {
    const other = service.besideTokens?.(fields, accountOf);
    if (other) return other;
    if (fault === 'refusingKeys' || !authority.knowsClient(fields, headers.authorization))
      return refusals.client;
    if (fields.grant_type !== 'refresh_token')
      return account ? authority.exchange(account, fields) : refusals.code;
    return account && fault !== 'refusingRefresh'
      ? authority.refresh(account, fields)
      : refusals.refresh;
  });

  for (const { route, scope, answer } of service.endpoints) {
    add(route, ({ account, bearer, fields, headers }) => {
      if (!account || !authority.admits(account, bearer)) return refusals.unauthorized;
      if (scope && !account.scopes.includes(scope)) return refusals.scope;
      return answer({
        account,
        history: historyOf(account, now()),
        fields,
        headers,
        apiUrl,
        now: now(),
      });
    });
  }
  for (const { route, answer } of service.openEndpoints ?? []) {
    add(route, ({ fields }) => answer(fields, accountOf));
  }
}
