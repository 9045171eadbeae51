import { describeIssue } from '@dawnline/core/api/issues';
import { REQUEST_LIMITS, type Route, type RouteResponse } from '@dawnline/core/api/route';
import { hasPremium } from '@dawnline/core/premium/gates';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { resumeSession, type Session } from '../accounts/sessions';
import type { ServerServices } from '../services';
import { ApiError, unauthorized } from './api-error';

export type Call<R extends Route> = {
  services: ServerServices;
  ip: string;
  params: R extends { params: z.ZodType } ? z.output<R['params']> : undefined;
  body: R extends { body: z.ZodType } ? z.output<R['body']> : undefined;
} & (R['access'] extends 'public' ? unknown : Session);

/** An answer that is JSON already. It is sent as it is, so its writer must keep to the contract. */
export class WrittenJson {
  constructor(readonly text: string) {}
}

type Answer<R extends Route> = R extends { responseType: string }
  ? Uint8Array | NodeJS.ReadableStream
  : RouteResponse<R> | WrittenJson;

export interface Endpoint {
  route: Route;
  register: (server: FastifyInstance, services: ServerServices) => Promise<void> | void;
}

async function admit(
  services: ServerServices,
  { access }: Route,
  { headers }: FastifyRequest,
): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw unauthorized();
  const session = await resumeSession(services, token);
  if (access === 'premium' && !hasPremium(session.user, services.now())) {
    throw new ApiError(403, 'premiumRequired', 'This needs Premium.');
  }
  return session;
}

function checked(schema: z.ZodType | undefined, value: unknown): unknown {
  const parsed = schema?.safeParse(value);
  if (parsed?.error) throw new ApiError(400, 'invalidRequest', describeIssue(parsed.error));
  return parsed?.data;
}

/** The handler runs only for a caller whom the route admits, with input that its schemas accept. */
export function implement<R extends Route>(
  route: R,
  handle: (call: Call<R>) => Answer<R> | Promise<Answer<R>>,
): Endpoint {
  const response = z.compile(route.response);
  const sessions = new WeakMap<FastifyRequest, Session>();
  const register: Endpoint['register'] = (server, services) => {
    if (route.bodyType) {
      server.addContentTypeParser(route.bodyType, { parseAs: 'buffer' }, (_request, bytes, done) =>
        done(null, bytes),
      );
    }
    server.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.maxBodyBytes ?? REQUEST_LIMITS.bodyBytes,
      // Before the body is read, so that a stranger's upload costs nothing.
      onRequest: async (request) => {
        if (route.access !== 'public') sessions.set(request, await admit(services, route, request));
      },
      handler: async (request, reply) => {
        const answer = await handle({
          ...sessions.get(request),
          services,
          ip: request.ip,
          params: checked(route.params, request.params),
          body: checked(route.body, request.body),
        } as Call<R>);
        reply.header('cache-control', 'no-store').type(route.responseType ?? 'application/json');
        if (answer instanceof WrittenJson) return reply.send(answer.text);
        // Parsing drops any field that the contract does not name.
        return reply.send(route.responseType ? answer : response.parse(answer));
      },
    });
  };
  return { route, register };
}
