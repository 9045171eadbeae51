import { assistantRoutes } from '@dawnline/core/api/assistant';
import type { Feature } from '../../feature';
import { implement } from '../../http/endpoint';
import { readRecords } from '../../sync/read-records';
import { writeRecords } from '../../sync/record-writer';
import { answerTask } from './answer-task';
import { ask } from './ask';
import { NO_CONTENT } from './messages';

const clear = implement(assistantRoutes.clearChat, ({ services, user }) =>
  writeRecords(services, user.id, async (writer) => {
    const messages = await readRecords(writer.tx, user.id, 'messages');
    const ids = messages.map(({ id }) => id);
    // A tombstone keeps its fields, so they are emptied first.
    await writer.save({ messages: messages.map((message) => ({ ...message, ...NO_CONTENT })) });
    await writer.remove('messages', ids);
    return {};
  }),
);

export const chatFeature: Feature = { routes: [ask, clear], tasks: [answerTask] };
