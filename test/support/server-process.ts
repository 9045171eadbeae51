import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import pickBy from 'lodash/pickBy.js';
import { REQUIRED_SETTINGS } from './test-server';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs Node with these arguments, and waits until it prints the loopback address it serves. */
export async function startServerProcess(
  args: string[],
  env: Record<string, string> = {},
  cwd = ROOT,
) {
  const child = spawn(process.execPath, args, {
    cwd,
    // Of our own environment, only what the PostgreSQL driver reads.
    env: {
      ...pickBy(process.env, (_value, name) => /^(PG|USER$)/.test(name)),
      NODE_ENV: 'production',
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const lines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line);
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    void exited.then((code) => reject(new Error(`The server ended with code ${code}`)));
  });

  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exited;
  }

  return { url, lines, stop };
}

/** The API's production entry, from source. */
export function startApiProcess(env: Record<string, string>): Promise<ServerProcess> {
  const settings = {
    ...REQUIRED_SETTINGS,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...env,
  };
  return startServerProcess(['--import', 'tsx', 'server/src/api.ts'], settings);
}
