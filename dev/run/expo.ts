import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the dev project, which needs no network and no Expo account. */
export function runExpo(...args: string[]): ChildProcess {
  return spawn(process.execPath, [expoCli, ...args], {
    cwd: join(import.meta.dirname, '..'),
    stdio: ['ignore', process.stderr, process.stderr],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
  });
}
