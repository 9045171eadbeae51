import { z } from 'zod';
import { chatMessageSchema } from '../records/assistant';
import { textSchema } from '../records/fields';
import { emptySchema, type Route } from './route';

export const QUESTION_LIMITS = { length: 2000, perDay: 100 } as const;

export const assistantRoutes = {
  askQuestion: {
    method: 'POST',
    path: '/v1/assistant/questions',
    summary: 'Ask about the last 30 days. A pending answer arrives by sync; the same id retries',
    access: 'premium',
    body: z.object({ id: z.uuid(), text: textSchema(QUESTION_LIMITS.length).min(1) }),
    response: chatMessageSchema.pick({ status: true, text: true, sourcesUsed: true }),
  },
  clearChat: {
    method: 'DELETE',
    path: '/v1/assistant/messages',
    summary: 'Erase the chat on every device',
    access: 'user',
    response: emptySchema,
  },
  requestBriefing: {
    method: 'POST',
    path: '/v1/briefing',
    summary: 'Make today’s briefing if it is due, out of date or failed. It arrives by sync',
    access: 'user',
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
