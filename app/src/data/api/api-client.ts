import {
  apiErrorSchema,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@dawnline/core/api/route';
import { compiled } from '@dawnline/core/records/compiled';
import attempt from 'lodash/attempt.js';
import type { z } from 'zod';
import { ApiError } from './api-error';

const TIMEOUT_MS = 15_000;
// For what the device cannot split into smaller requests: a file, or a reply that has begun.
const TRANSFER_TIMEOUT_MS = 60_000;

/** For a body that is JSON already. */
interface WrittenInput {
  json: string;
}

type InputOf<R extends Route> =
  unknown extends RouteInput<R> ? [] : [input: RouteInput<R> | WrittenInput];

interface AnyInput extends Partial<WrittenInput> {
  params?: Record<string, string | number>;
  body?: unknown;
}

interface Address {
  url: string;
  headers: Record<string, string>;
}

export interface Api {
  /** Every failure is an `ApiError`. */
  call: <R extends Route>(route: R, ...input: InputOf<R>) => Promise<RouteResponse<R>>;
  /** For the platform's own downloaders. */
  locate: (route: Route, params?: AnyInput['params']) => Address;
}

interface Credentials {
  token: string;
  /** Called when the server answers 401. */
  onRefused: (error: ApiError) => void;
}

/** A proxy or a Wi-Fi sign-in page can answer in the server's place, with anything at all. */
async function readJson<T>(response: Response, schema: z.ZodType<T>): Promise<T> {
  const text = await response.text();
  const parsed = compiled(schema).safeParse(attempt((): unknown => JSON.parse(text)));
  if (!parsed.success) throw new ApiError('unexpected', response.status, 'Unreadable reply');
  return parsed.data;
}

/** On Android, Expo's fetch resolves with a truncated body when the connection drops. */
async function readBytes(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentLength = Number(response.headers.get('content-length'));
  if (bytes.length < contentLength) {
    throw new Error(`Response body has ${bytes.length} of ${contentLength} bytes`);
  }
  return bytes;
}

async function readReply(route: Route, response: Response): Promise<unknown> {
  if (!response.ok) {
    const { code, message } = await readJson(response, apiErrorSchema);
    throw new ApiError(code, response.status, message);
  }
  return route.responseType ? readBytes(response) : readJson(response, route.response);
}

export function createApi(apiUrl: string, credentials?: Credentials): Api {
  const locate: Api['locate'] = ({ path, body, bodyType = 'application/json' }, params = {}) => ({
    url:
      apiUrl + path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
    headers: {
      ...(credentials && { authorization: `Bearer ${credentials.token}` }),
      ...(body && { 'content-type': bodyType }),
    },
  });

  async function call(route: Route, { params, body, json }: AnyInput = {}): Promise<unknown> {
    const { url, headers } = locate(route, params);
    const timeout = new AbortController();
    let timer = setTimeout(
      () => timeout.abort(),
      route.bodyType ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
    );
    try {
      const response = await fetch(url, {
        method: route.method,
        headers,
        body: route.bodyType ? (body as Uint8Array<ArrayBuffer>) : (json ?? JSON.stringify(body)),
        signal: timeout.signal,
      });
      clearTimeout(timer);
      timer = setTimeout(() => timeout.abort(), TRANSFER_TIMEOUT_MS);
      return await readReply(route, response);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw new ApiError(timeout.signal.aborted ? 'timeout' : 'unreachable', null, String(error));
      }
      if (error.status === 401 && error.code !== 'unexpected') credentials?.onRefused(error);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return { call: call as Api['call'], locate };
}
