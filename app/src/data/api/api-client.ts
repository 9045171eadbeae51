import {
  apiErrorSchema,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@dawnline/core/api/route';
import attempt from 'lodash/attempt.js';
import type { z } from 'zod';
import { ApiError } from './api-error';

const TIMEOUT_MS = 15_000;
// A file cannot be split into smaller requests as a batch of records can.
const FILE_TIMEOUT_MS = 60_000;

interface ApiRequest extends Pick<RequestInit, 'method' | 'body'> {
  path: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

type InputOf<R extends Route> = unknown extends RouteInput<R> ? [] : [input: RouteInput<R>];

/** Every failure is an `ApiError`. */
export interface Api {
  call: <R extends Route>(route: R, ...input: InputOf<R>) => Promise<RouteResponse<R>>;
  /** For a call with its own time-out or way of reading. The time-out covers `read` too. */
  request: <T>(request: ApiRequest, read: (response: Response) => Promise<T>) => Promise<T>;
  /** For the platform's own downloaders. */
  locate: (path: string) => { url: string; headers: Record<string, string> };
}

interface Credentials {
  token: string;
  /** Called when the server answers 401. */
  onRefused: (error: ApiError) => void;
}

/** A proxy or a Wi-Fi sign-in page can answer in the server's place, with anything at all. */
function parseReply<T>(schema: z.ZodType<T>, text: string, status: number): T {
  const parsed = schema.safeParse(attempt((): unknown => JSON.parse(text)));
  if (!parsed.success) throw new ApiError('unexpected', status, `Unreadable reply (${status})`);
  return parsed.data;
}

export function createApi(apiUrl: string, credentials?: Credentials): Api {
  const locate: Api['locate'] = (path) => ({
    url: apiUrl + path,
    headers: { ...(credentials && { authorization: `Bearer ${credentials.token}` }) },
  });

  const request: Api['request'] = async ({ path, timeoutMs = TIMEOUT_MS, ...init }, read) => {
    const { url, headers } = locate(path);
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      const response = await fetch(url, {
        ...init,
        headers: { ...headers, ...init.headers },
        signal: timeout.signal,
      });
      if (response.ok) return await read(response);
      const { code, message } = parseReply(apiErrorSchema, await response.text(), response.status);
      const refusal = new ApiError(code, response.status, message);
      if (response.status === 401) credentials?.onRefused(refusal);
      throw refusal;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      throw new ApiError(timeout.signal.aborted ? 'timeout' : 'unreachable', null, String(error));
    } finally {
      clearTimeout(timer);
    }
  };

  function call(
    { method, path, bodyType, response: schema, responseType }: Route,
    { params = {}, body }: { params?: Record<string, string>; body?: unknown } = {},
  ): Promise<unknown> {
    return request(
      {
        method,
        timeoutMs: (bodyType ?? responseType) ? FILE_TIMEOUT_MS : TIMEOUT_MS,
        path: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
        ...(body !== undefined && {
          body: bodyType ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
          headers: { 'content-type': bodyType ?? 'application/json' },
        }),
      },
      async (response) =>
        responseType
          ? new Uint8Array(await response.arrayBuffer())
          : parseReply(schema, await response.text(), response.status),
    );
  }

  return { call: call as Api['call'], request, locate };
}
