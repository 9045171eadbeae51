import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

const RELEASE_ENVIRONMENT = {
  API_URL: 'https://api.dawnline.test',
  APPLE_TEAM_ID: 'ABCDE12345',
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Runs Expo's command line as a release build would. */
export function expo(cwd: string, args: string[], settings: Record<string, string> = {}) {
  const env = { ...process.env, ...RELEASE_ENVIRONMENT, ...settings };
  return promisify(execFile)(process.execPath, [CLI, ...args], { cwd, env });
}
