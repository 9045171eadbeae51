import type { Briefing } from '@dawnline/core/records/assistant';
import type { UserData } from '../assistant/data/user-data';
import { findMorning, findShortMorning } from '../assistant/facts/morning';
import { consult, replyWith, type Assistant } from '../assistant/reply';

export type BriefingContent = Pick<
  Briefing,
  'text' | 'metricsUsed' | 'chips' | 'wordedByAi' | 'shown'
>;

/** The short version is computed only. The full one is worded and checked like an answer. */
export async function composeBriefing(
  assistant: Assistant,
  data: UserData,
  isFull: boolean,
): Promise<BriefingContent> {
  const { text, sourcesUsed, chips, wordedByAi, shown } = await replyWith(
    isFull ? findMorning(data) : findShortMorning(data),
    data,
    consult(isFull ? assistant : { ...assistant, model: null }, data),
  );
  return { text, metricsUsed: sourcesUsed, chips: isFull ? chips : [], wordedByAi, shown };
}
