import { z } from 'zod';

/** One call of the API. The server implements these, the app calls them, OpenAPI describes them. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** `:name` stands for a field of `params`. */
  path: string;
  summary: string;
  access: 'public' | 'user' | 'premium';
  params?: z.ZodObject;
  body?: z.ZodType;
  /** The media type of a `bytesSchema` body. Any other body is JSON. */
  bodyType?: string;
  /** Replaces `REQUEST_LIMITS.bodyBytes`. */
  maxBodyBytes?: number;
  response: z.ZodType;
  /** The media type of a `bytesSchema` response, which the server may stream. */
  responseType?: string;
}

export const REQUEST_LIMITS = { bodyBytes: 64_000, nesting: 20 } as const;

export type RouteInput<R extends Route> = (R extends { params: z.ZodType }
  ? { params: z.input<R['params']> }
  : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown);

export type RouteResponse<R extends Route> = z.output<R['response']>;

export const emptySchema = z.object({});

export const bytesSchema = z.custom<Uint8Array>(
  (value) => value instanceof Uint8Array,
  'Expected bytes',
);

/** The body of every refusal. The app words `code`; `message` is for whoever reads the wire. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
