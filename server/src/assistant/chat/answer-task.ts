import { answerIdOf, type ChatMessage } from '@dawnline/core/records/assistant';
import { localDateSchema } from '@dawnline/core/records/fields';
import type { LocalDate } from '@dawnline/core/time/days';
import { z } from 'zod';
import { defineTask, type Job } from '../../jobs/task';
import type { ServerServices } from '../../services';
import { writeRecords } from '../../sync/record-writer';
import { answerQuestion, type Answer } from '../answer-question';
import { assistantOf, loadUserData } from '../from-services';
import { readEarlierTurns, readMessage } from './messages';

interface Asked {
  userId: string;
  today: LocalDate;
}

export const answerJob: Job<Asked & { questionId: string }> = {
  name: 'answer-question',
  payload: z.object({ userId: z.uuid(), today: localDateSchema, questionId: z.string() }),
  maxAttempts: 2,
};

export async function answerFor(
  services: ServerServices,
  { userId, today }: Asked,
  { text, createdAt }: Pick<ChatMessage, 'text' | 'createdAt'>,
): Promise<Answer> {
  const data = await loadUserData(services, userId, today);
  // What was asked before the user agreed stays away from the model.
  const span = { before: createdAt, notBefore: data.settings.aiConsentAt ?? 0 };
  const earlier = await readEarlierTurns(services.database, userId, span);
  return answerQuestion(assistantOf(services), data, text, earlier);
}

export const answerTask = defineTask(answerJob, async (services, asked, { isLast }) => {
  const { userId, questionId } = asked;
  const question = await readMessage(services.database, userId, questionId);
  if (!question || question.deleted) return;

  const settle = (result: Partial<Answer>): Promise<void> =>
    writeRecords(services, userId, async (writer) => {
      const waiting = await readMessage(writer.tx, userId, answerIdOf(questionId));
      if (waiting?.status !== 'pending' || waiting.deleted) return;
      await writer.save({ messages: [{ ...waiting, ...result }] });
    });
  try {
    await settle(await answerFor(services, asked, question));
  } catch (error) {
    if (isLast) await settle({ status: 'failed' });
    throw error;
  }
});
