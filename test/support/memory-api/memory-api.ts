import { accountRoutes } from '@dawnline/core/api/accounts';
import type { Route, RouteResponse } from '@dawnline/core/api/route';
import { syncRoutes } from '@dawnline/core/api/sync';
import { isTimeZone } from '@dawnline/core/time/zones';
import { http, HttpResponse, type HttpResponseResolver } from 'msw';
import { setupServer } from 'msw/node';
import type { z } from 'zod';
import { memoryAccounts, type MemoryAccount } from './accounts';

// fetch refuses port 1, so a request that msw does not answer goes nowhere.
const API_URL = 'http://localhost:1';

type Body<R extends Route> = z.output<NonNullable<R['body']>>;
type Answer<R extends Route> = RouteResponse<R> | Promise<RouteResponse<R>> | Response;

/** An msw handler for a route of the contract. */
export function onRoute(route: Route, resolver: HttpResponseResolver, { once = false } = {}) {
  const method = route.method.toLowerCase() as Lowercase<Route['method']>;
  return http[method](API_URL + route.path, resolver, { once });
}

export function refusal(status: number, code: string) {
  return HttpResponse.json({ code, message: code }, { status });
}

/** Accounts, push and pull, served by msw until `close`. */
export function startMemoryApi(now: () => number = () => Date.now()) {
  const accounts = memoryAccounts(now);
  const requests: { route: Route; body: unknown }[] = [];
  const network = {
    /** Decides what becomes of a request. `handle` does the server's work and gives its reply. */
    carry: (_route: Route, handle: () => Promise<Response>): Promise<Response> => handle(),
  };
  const perfectNetwork = { ...network };

  function serve<R extends Route>(route: R, answer: (body: Body<R>, token: string) => Answer<R>) {
    return onRoute(route, async ({ request }) => {
      const sent: unknown = route.body && (await request.json());
      requests.push({ route, body: sent });
      return network.carry(route, async () => {
        const body = route.body?.safeParse(sent);
        if (body?.error) return refusal(400, 'invalidRequest');
        const token = request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
        const reply = await answer(body?.data as Body<R>, token);
        return reply instanceof Response ? reply : HttpResponse.json(reply as object);
      });
    });
  }

  function serveUser<R extends Route>(
    route: R,
    answer: (account: MemoryAccount, body: Body<R>, token: string) => Answer<R>,
  ) {
    return serve(route, (body, token) => {
      const userId = accounts.userIdByToken.get(token);
      const account = userId && accounts.byId.get(userId);
      if (!account) return refusal(401, userId ? 'accountDeleted' : 'unauthorized');
      return answer(account, body, token);
    });
  }

  const server = setupServer(
    serveUser(syncRoutes.push, ({ records }, body) => records.push(body)),
    serveUser(syncRoutes.pull, ({ records, user }, { cursor, timeZone }) => {
      if (timeZone !== user.timeZone && isTimeZone(timeZone)) user.timeZone = timeZone;
      return { ...records.pull(cursor), user };
    }),
    serve(accountRoutes.requestEmailCode, ({ email }) => {
      accounts.mailCode(email);
      return {};
    }),
    serve(accountRoutes.verifyEmailCode, ({ email, code }) => {
      if (accounts.codes.get(email) !== code) return refusal(400, 'wrongCode');
      accounts.codes.delete(email);
      const { token, user } = accounts.signIn({ email });
      return { token, user };
    }),
    serveUser(accountRoutes.currentUser, ({ user }) => user),
    serveUser(accountRoutes.acceptDisclaimer, ({ user }) => {
      user.disclaimerAcceptedAt ??= now();
      return user;
    }),
    serveUser(accountRoutes.signOut, (_account, _body, token) => {
      accounts.userIdByToken.delete(token);
      return {};
    }),
    serveUser(accountRoutes.deleteAccount, ({ user }) => {
      accounts.byId.delete(user.id);
      return {};
    }),
  );
  server.listen({ onUnhandledRequest: 'error' });

  return {
    url: API_URL,
    requests,
    network,
    signIn: accounts.signIn,
    lastCode: (email: string) => accounts.codes.get(email)!,
    /** Adds handlers, for a feature's own routes or in place of these, until `reset`. */
    use: server.use.bind(server),
    reset(): void {
      server.resetHandlers();
      requests.length = 0;
      Object.assign(network, perfectNetwork);
    },
    close: () => server.close(),
  };
}
