import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartError } from '@dawnline/server/start-error';
import { ensureDatabase } from '../database';
import { DEFAULT_APP_PORT, portsFrom } from '../ports';
import { startBackend } from './backend';
import { runExpo } from './expo';
import { buildFirstBundle } from './first-bundle';

const host = process.env.DEV_HOST || 'localhost';
const ports = portsFrom(Number(process.env.DEV_PORT || DEFAULT_APP_PORT));
const appUrl = `http://${host}:${ports.app}`;

async function requireFree(port: number): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(() => {
    throw new StartError(`${host}:${port} is not free. Stop what uses it, or set DEV_PORT.`);
  });
  await once(probe.close(), 'close');
}

async function run(): Promise<void> {
  const databaseUrl = await ensureDatabase(process.env.DEV_DATABASE || 'dawnline_dev');
  for (const port of Object.values({ ...ports })) await requireFree(port);
  const stopBackend = await startBackend({ host, ports, databaseUrl });

  const reach = host === 'localhost' ? '--localhost' : '--lan';
  const metro = runExpo('start', '--port', String(ports.app), reach);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => metro.kill());
  console.log(`
  Dawnline is starting at ${appUrl}
  The tab on the page's right edge has test logins, mailed codes and scenarios.
  API: http://${host}:${ports.api}    Mail: http://${host}:${ports.standIns}/mail
  The first build takes a minute or two. Ctrl-C stops everything.
`);
  void buildFirstBundle(appUrl).then(() => console.log(`\n  Ready at ${appUrl}\n`));

  await once(metro, 'exit');
  await stopBackend();
  process.exit(metro.killed ? 0 : metro.exitCode);
}

await run().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
