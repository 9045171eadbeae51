import { buildServer } from '@dawnline/server/http/server';
import { startWorker } from '@dawnline/server/jobs/start-worker';
import { closeServices, openServices, type ServerServices } from '@dawnline/server/services';
import { readSettings } from '@dawnline/server/settings';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { sandboxExpiry, sandboxVerifier } from '../billing/server';
import { testLogins } from '../logins/feature';
import type { Ports } from '../ports';
import { allStandIns } from '../stand-ins/all';

interface BackendOptions {
  host: string;
  ports: Ports;
  databaseUrl: string;
}

export type Stop = () => Promise<void>;

/** The real API and worker, with stand-ins for every outside service that the environment does not name. */
export async function startBackend({ host, ports, databaseUrl }: BackendOptions): Promise<Stop> {
  const appUrl = `http://${host}:${ports.app}`;
  const apiUrl = `http://${host}:${ports.api}`;
  const defaults = {
    PUBLIC_URL: apiUrl,
    CORS_ORIGINS: appUrl,
    SECRET_KEY: 'a development key, which guards nothing',
    LOG_LEVEL: 'warn',
    DATABASE_POOL_SIZE: '8',
    WORKER_CONCURRENCY: '8',
    SIGN_INS_PER_IP_PER_HOUR: '10000',
  };

  const outside = Fastify({ forceCloseConnections: true });
  await outside.register(cors, { origin: appUrl, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  for (const { prefix, routes, settings } of allStandIns(ports)) {
    const addresses = { url: `http://${host}:${ports.standIns}${prefix}`, apiUrl };
    await outside.register(async (scope) => routes(scope, addresses), { prefix });
    Object.assign(defaults, settings(addresses));
  }
  await outside.listen({ host, port: ports.standIns });

  const own = { HOST: host, PORT: String(ports.api), DATABASE_URL: databaseUrl };
  const real = await openServices(readSettings({ ...defaults, ...process.env, ...own }));
  const services: ServerServices = {
    ...real,
    features: [...real.features, testLogins, sandboxExpiry],
    verifyPurchase: sandboxVerifier,
  };
  const api = await buildServer(services);
  await api.listen({ host, port: ports.api });
  const worker = await startWorker(services);

  return async () => {
    await Promise.all([outside.close(), api.close(), worker.stop()]);
    await closeServices(services);
  };
}
