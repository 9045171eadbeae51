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
  response: z.ZodType;
}

export type RouteInput<R extends Route> = (R extends { params: z.ZodType }
  ? { params: z.input<R['params']> }
  : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown);

export type RouteResponse<R extends Route> = z.output<R['response']>;

export const emptySchema = z.object({});

/** The body of every refusal. The app words `code`; `message` is for whoever reads the wire. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
