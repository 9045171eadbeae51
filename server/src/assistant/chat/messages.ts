import { answerIdOf, type ChatMessage } from '@dawnline/core/records/assistant';
import { HOUR_MS } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import { sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import type { Executor } from '../../db/database';
import { readRecordsById, readRecordsWhere } from '../../sync/read-records';
import { planSchema, type Turn } from '../plan';

const EARLIER_TURNS = 3;
const CONVERSATION_MS = 6 * HOUR_MS;

export const NO_CONTENT = {
  text: '',
  sourcesUsed: [],
  chips: [],
  chart: [],
  shown: [],
  wordedByAi: false,
  outcome: null,
  plan: null,
} satisfies Partial<ChatMessage>;

/** A tombstone too. */
export async function readMessage(
  executor: Executor,
  userId: string,
  id: string,
): Promise<ChatMessage | undefined> {
  return (await readRecordsById(executor, userId, 'messages', [id]))[0];
}

/** The last data questions before this one. One that was referred is never passed on. */
export async function readEarlierTurns(
  executor: Executor,
  userId: string,
  { before, notBefore }: { before: Instant; notBefore: Instant },
): Promise<Turn[]> {
  const since = Math.max(notBefore, before - CONVERSATION_MS);
  const recent = sql`not deleted and created_at between ${since} and ${before + 1}`;
  const messages = await readRecordsWhere(executor, userId, 'messages', recent);
  const turns = sortBy(messages, 'createdAt').flatMap(({ id, text }) => {
    const answer = messages.find((message) => message.id === answerIdOf(id));
    const isOfData = answer?.outcome === 'answered' || answer?.outcome === 'unavailable';
    const plan = isOfData && planSchema.safeParse(answer.plan).data;
    return plan ? [{ question: text, plan }] : [];
  });
  return turns.slice(-EARLIER_TURNS);
}
