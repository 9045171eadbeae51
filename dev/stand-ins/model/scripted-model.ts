import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import type { StandIn } from '../stand-in';
import { BEHAVIOURS, type Behaviour } from './behaviours';
import { scriptedReply } from './script';

/** Two calls of this outlast the app's 15 s time-out. */
const SLOW_CALL_MS = 10_000;

const completionRequestSchema = z.object({
  messages: z.tuple([z.unknown(), z.object({ content: z.string() })]),
  response_format: z.object({ json_schema: z.object({ name: z.enum(['plan', 'wording']) }) }),
});

const choiceSchema = z.object({
  behaviour: z.enum(Object.keys(BEHAVIOURS) as Behaviour[]),
  /** Limits it to requests that hold this text, so that tests can share one server. */
  when: z.string().default(''),
});

/** An OpenAI-compatible endpoint. `PUT /model/behaviour` makes it misbehave. */
export function scriptedModel(): StandIn {
  return {
    prefix: '/model',
    settings: ({ url }) => ({ MODEL_URL: `${url}/v1` }),
    routes(server) {
      const choices = new Map<string, Behaviour>([['', 'faithful']]);
      server.get('/behaviour', () => ({ behaviour: choices.get('') }));
      server.put('/behaviour', ({ body }) => {
        const { when, behaviour } = choiceSchema.parse(body);
        choices.set(when, behaviour);
        return { behaviour };
      });
      server.post('/v1/chat/completions', async ({ body }, reply) => {
        const { messages, response_format: format } = completionRequestSchema.parse(body);
        const input = messages[1].content;
        const behaviour =
          [...choices].findLast(([when]) => input.includes(when))?.[1] ?? 'faithful';
        if (behaviour === 'down') {
          const error = { message: 'Loading model', type: 'unavailable_error', code: 503 };
          return reply.code(503).send({ error });
        }
        if (behaviour === 'slow') await setTimeout(SLOW_CALL_MS, null, { ref: false });
        if (behaviour === 'hangs') await once(reply.raw, 'close');
        const content = scriptedReply({ purpose: format.json_schema.name, input }, behaviour);
        const reason = behaviour === 'brokenJson' ? 'length' : 'stop';
        return { choices: [{ message: { role: 'assistant', content }, finish_reason: reason }] };
      });
    },
  };
}
