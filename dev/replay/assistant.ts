import type { Drafts } from '@dawnline/core/records/collections';
import { DEFAULT_SETTINGS, type Settings } from '@dawnline/core/records/settings';
import { deriveSummaries } from '@dawnline/core/summaries/derive';
import type { LocalDate } from '@dawnline/core/time/days';
import { dataRange, userDataFrom, type UserData } from '@dawnline/server/assistant/data/user-data';
import type { Assistant } from '@dawnline/server/assistant/reply';
import { assistantFrom, assistantSettings } from '@dawnline/server/assistant/settings';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';

/** It has a model only if `MODEL_URL` is set. */
export function assistantFromEnvironment(): Assistant {
  const settings = z.object(assistantSettings).parse(pickBy(process.env));
  return assistantFrom(settings, (error) => console.error(String(error)));
}

/** What the server would load for a user with these records who has agreed to the model. */
export function userDataOf(
  records: Drafts,
  today: LocalDate,
  chosen: Partial<Settings> = {},
): UserData {
  const now = Date.parse(today);
  const settings = { ...DEFAULT_SETTINGS, aiConsentAt: now, ...chosen };
  const summaries = deriveSummaries(records, { range: dataRange(today), settings, now });
  return userDataFrom(records, { today, settings, summaries });
}
