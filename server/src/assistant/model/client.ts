import type { ModelRequest } from '@dawnline/core/records/assistant';
import { z } from 'zod';

interface ModelEndpoint {
  /** The base address of an OpenAI-compatible API, such as `http://localhost:11434/v1`. */
  url: string;
  name: string;
  key?: string;
  timeoutMs: number;
}

/** `invalid`: it replied, but not as asked. `unreachable`: an error, a refusal or silence. */
export type ModelReply<T> = { value: T } | { failure: 'invalid' | 'unreachable' };

export type Model = <T>(request: ModelRequest, schema: z.ZodType<T>) => Promise<ModelReply<T>>;

const MAX_REPLY_TOKENS = 700;
const MAX_REPLY_BYTES = 200_000;

/** Ollama silently cuts a prompt at this, and vLLM counts the reply against it too. */
const CONTEXT_TOKENS = 4096;

/** On the high side for every tokenizer: three letters a token, and one for any other byte. */
function estimateTokens(text: string): number {
  const other = Buffer.byteLength(text.replace(/[a-z ]/gi, ''));
  return Math.ceil((Buffer.byteLength(text) - other) / 3) + other;
}

export function fitsContext({ instructions, input }: ModelRequest): boolean {
  return estimateTokens(instructions + input) + MAX_REPLY_TOKENS <= CONTEXT_TOKENS;
}

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })),
});

async function readBody({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new Error('The model’s reply is too large');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

async function complete(
  { url, name, key, timeoutMs }: ModelEndpoint,
  { purpose, instructions, input }: ModelRequest,
  schema: z.ZodType,
): Promise<string> {
  const response = await fetch(`${url.replace(/\/$/, '')}/chat/completions`, {
    method: 'POST',
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
    headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
    body: JSON.stringify({
      model: name,
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: input },
      ],
      temperature: 0,
      max_tokens: MAX_REPLY_TOKENS,
      reasoning_effort: 'none',
      response_format: {
        type: 'json_schema',
        json_schema: { name: purpose, strict: true, schema: z.toJSONSchema(schema) },
      },
    }),
  });
  const body = await readBody(response);
  // The body stays out of the error, since a server may quote the prompt in it.
  if (!response.ok) throw new Error(`The model endpoint answered ${response.status}`);
  return completionSchema.parse(JSON.parse(body)).choices[0]?.message.content ?? '';
}

/** Some servers leave the model's thinking, or a code fence, around the JSON. */
function jsonIn(content: string): unknown {
  const reply = content.split('</think>').at(-1) ?? '';
  try {
    return JSON.parse(reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1));
  } catch {
    return undefined;
  }
}

export function connectModel(endpoint: ModelEndpoint, onError: (error: unknown) => void): Model {
  return async (request, schema) => {
    try {
      const parsed = schema.safeParse(jsonIn(await complete(endpoint, request, schema)));
      return parsed.success ? { value: parsed.data } : { failure: 'invalid' };
    } catch (error) {
      onError(error);
      return { failure: 'unreachable' };
    }
  };
}
