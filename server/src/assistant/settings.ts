import { providerSchema } from '@dawnline/core/sources/providers';
import { z } from 'zod';
import { countSetting, httpUrlSetting, listSetting } from '../setting-types';
import { connectModel } from './model/client';
import type { Assistant } from './reply';

export const assistantSettings = {
  /** An OpenAI-compatible base address, ending in `/v1`. Unset, answers are calculated without AI. */
  MODEL_URL: httpUrlSetting.optional(),
  /** The model to ask for. A server that has only one loaded ignores it. */
  MODEL_NAME: z.string().default('default'),
  /** Sent as a bearer token. */
  MODEL_KEY: z.string().optional(),
  /** How long one call to the model may take. */
  MODEL_TIMEOUT_MS: countSetting.default(60_000),
  /** Sources that no model sees, whatever a user allows, such as `oura,garmin`. */
  MODEL_WITHHELD_SOURCES: listSetting(providerSchema).prefault(''),
};

export function assistantFrom(
  settings: z.infer<z.ZodObject<typeof assistantSettings>>,
  onModelError: (error: unknown) => void,
): Assistant {
  const {
    MODEL_URL: url,
    MODEL_NAME: name,
    MODEL_KEY: key,
    MODEL_TIMEOUT_MS: timeoutMs,
  } = settings;
  return {
    model: url ? connectModel({ url, name, key, timeoutMs }, onModelError) : null,
    withheldSources: settings.MODEL_WITHHELD_SOURCES,
  };
}
