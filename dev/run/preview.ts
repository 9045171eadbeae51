import { once } from 'node:events';
import { join } from 'node:path';
import files from '@fastify/static';
import Fastify from 'fastify';
import { dropDatabase, ensureDatabase } from '../database';
import { portsFrom } from '../ports';
import { startBackend, type Stop } from './backend';
import { runExpo } from './expo';

const host = 'localhost';

/** An optimised web build on a fresh database, for browser tests and benchmarks. */
export async function startPreview(port: number): Promise<Stop> {
  const databaseName = `dawnline_preview_${port}`;
  await dropDatabase(databaseName);
  const databaseUrl = await ensureDatabase(databaseName);

  const build = runExpo('export', '--platform', 'web', '--output-dir', 'dist');
  await once(build, 'exit');
  if (build.exitCode !== 0) throw new Error('The web build failed');

  const stopBackend = await startBackend({ host, ports: portsFrom(port), databaseUrl });
  const site = Fastify({ forceCloseConnections: true });
  await site.register(files, { root: join(import.meta.dirname, '../dist') });
  site.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  await site.listen({ host, port });

  return async () => {
    await Promise.all([site.close(), stopBackend()]);
    await dropDatabase(databaseName);
  };
}
