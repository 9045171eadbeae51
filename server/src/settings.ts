import { z } from 'zod';
import { signInSettings } from './accounts/settings';
import { assistantSettings } from './assistant/settings';
import { databaseSettings } from './db/settings';
import { httpSettings } from './http/settings';
import { mailSettings } from './mail/settings';
import { passkeySettings } from './passkeys/settings';
import { countSetting } from './setting-types';
import { StartError } from './start-error';
import { syncSettings } from './sync/settings';
import { wearableSettings } from './wearables/settings';

export const serverSettingsSchema = z.object({
  SECRET_KEY: z.string().min(32, 'Expected at least 32 characters'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  WORKER_CONCURRENCY: countSetting.default(10),
  ...databaseSettings,
  ...httpSettings,
  ...mailSettings,
  ...signInSettings,
  ...assistantSettings,
  ...passkeySettings,
  ...syncSettings,
  ...wearableSettings,
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** Names every setting that is missing or wrong, and never repeats a value. Blank means unset. */
export function readSettings(env: Record<string, string | undefined>): ServerSettings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = serverSettingsSchema.safeParse(given);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] ? `${name} is not valid. ${message}.` : `${name} is not set.`;
  });
  throw new StartError(problems.join('\n'));
}
