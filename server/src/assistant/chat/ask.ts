import { QUESTION_LIMITS, assistantRoutes } from '@dawnline/core/api/assistant';
import { answerIdOf, hasFailed, type ChatMessage } from '@dawnline/core/records/assistant';
import type { Draft } from '@dawnline/core/records/fields';
import { DAY_MS } from '@dawnline/core/time/days';
import { dateInZone } from '@dawnline/core/time/zones';
import { implement } from '../../http/endpoint';
import { enqueue } from '../../jobs/queue';
import { spendLimit } from '../../limits/rate-limit';
import { writeRecords } from '../../sync/record-writer';
import { concernOf } from '../safety/guard';
import { answerFor, answerJob } from './answer-task';
import { NO_CONTENT, readMessage } from './messages';

/** Someone waits on an answer, so it goes ahead of briefings and imports. */
const ANSWER_PRIORITY = -10;

export const ask = implement(assistantRoutes.askQuestion, async ({ services, user, body }) => {
  const { database, settings, now } = services;
  const isSettled = (answer: ChatMessage): boolean => answer.deleted || !hasFailed(answer, now());
  const answerId = answerIdOf(body.id);
  const held = await readMessage(database, user.id, answerId);
  if (held && isSettled(held)) return held;

  const question: Draft<ChatMessage> = (await readMessage(database, user.id, body.id)) ?? {
    ...NO_CONTENT,
    ...body,
    role: 'user',
    status: 'ready',
    createdAt: now(),
  };
  // Advice to get help has its own allowance, and never waits for a worker.
  const needsCare = concernOf(question.text) !== null;
  const limit = { max: QUESTION_LIMITS.perDay, windowMs: DAY_MS };
  await spendLimit(services, { ...limit, name: needsCare ? 'referrals' : 'questions' }, user.id);
  const asked = { userId: user.id, today: dateInZone(now(), user.timeZone) };
  const answer: Draft<ChatMessage> = {
    ...NO_CONTENT,
    id: answerId,
    role: 'assistant',
    status: 'pending',
    createdAt: question.createdAt + 1,
    ...((needsCare || !settings.MODEL_URL) && (await answerFor(services, asked, question))),
  };

  return writeRecords(services, user.id, async (writer) => {
    const rival = await readMessage(writer.tx, user.id, answerId);
    if (rival && isSettled(rival)) return rival;
    // An unchanged record is not saved, so a stalled one is marked failed to restart its clock.
    if (rival) await writer.save({ messages: [{ ...rival, status: 'failed' }] });
    await writer.save({ messages: [question, answer] });
    if (answer.status === 'pending') {
      const payload = { ...asked, questionId: body.id };
      await enqueue(writer.tx, answerJob, payload, { priority: ANSWER_PRIORITY });
    }
    return answer;
  });
});
