import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ServerServices } from '../services';
import { ApiError } from './api-error';
import { limitNesting } from './nesting';
import { sendRefusal } from './refusals';

const REQUEST_TIMEOUT_MS = 60_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

/** The API, not yet listening. */
export async function buildServer(services: ServerServices): Promise<FastifyInstance> {
  const { settings, database, features } = services;
  const loggerInstance: FastifyBaseLogger = services.log;
  const server = Fastify({
    loggerInstance,
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  });
  server.setErrorHandler(sendRefusal);
  server.setNotFoundHandler(() => {
    throw new ApiError(404, 'notFound', 'There is no such route.');
  });
  await server.register(helmet);
  await server.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  server.addHook('preValidation', limitNesting);
  // A connection that was busy as closing began would hold up the exit until its keep-alive ends.
  server.addHook('onResponse', (_request, _reply, done) => {
    if (!server.server.listening) server.server.closeIdleConnections();
    done();
  });

  server.get('/health', { logLevel: 'warn' }, async () => {
    await database.execute(sql`select 1`);
    return { status: 'ok' };
  });
  for (const { routes = [], outsideRoutes = [] } of features) {
    for (const register of routes.map((endpoint) => endpoint.register).concat(outsideRoutes)) {
      await server.register(async (scope) => register(scope, services));
    }
  }
  return server;
}
