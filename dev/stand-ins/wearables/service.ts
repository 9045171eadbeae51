import type { IncomingHttpHeaders } from 'node:http';
import type { Instant } from '@dawnline/core/time/zones';
import type { Account } from './accounts';
import type { History } from './days';

export const KEYS = {
  CLIENT_ID: 'dawnline-local',
  CLIENT_SECRET: 'a-client-secret-that-guards-nothing',
  SUBSCRIPTION_KEY: 'a-subscription-key-that-guards-nothing',
  WEBHOOK_SECRET: 'a-webhook-secret-that-guards-nothing',
};

export const THROTTLE_SECONDS = 45;

export interface Answer {
  status?: number;
  headers?: Record<string, string | number>;
  body?: unknown;
}

/** The query and the form, together. */
export type Fields = Partial<Record<string, string>>;

export interface Request {
  account: Account;
  history: History;
  fields: Fields;
  headers: IncomingHttpHeaders;
  now: Instant;
  apiUrl: string;
}

export interface Endpoint {
  route: `${'GET' | 'POST' | 'DELETE'} /${string}`;
  scope?: string;
  answer: (request: Request) => Answer | Promise<Answer>;
}

/** A call that names its account by something other than a bearer token. */
export interface OpenEndpoint {
  route: Endpoint['route'];
  answer: (fields: Fields, accountOf: (idOrToken?: string) => Account | undefined) => Answer;
}

interface Refusals {
  unauthorized: Answer;
  scope: Answer;
  throttled: Answer;
  client: Answer;
  code: Answer;
  refresh: Answer;
}

/** How one service differs from plain OAuth 2 and HTTP. */
export interface PlayedService {
  /** The path behind each address setting. */
  paths: Record<'AUTHORIZE_URL' | 'TOKEN_URL' | 'API_URL', string> & Record<string, string>;
  /** What the consent page lets the user untick, with its wording. */
  choices: Record<string, string>;
  clientAuth: 'basic' | 'body';
  needsPkce?: boolean;
  /** Absent where a token lasts until it is revoked. */
  rotation?: { lifeSeconds: number; oldPairEnds: 'atOnce' | 'onFirstUse' };
  tokenReply: (standard: object, account: Account) => Answer;
  /** Another action that shares the token address. */
  besideTokens?: (...call: Parameters<OpenEndpoint['answer']>) => Answer | null;
  refusals?: Partial<Refusals>;
  endpoints: Endpoint[];
  openEndpoints?: OpenEndpoint[];
}

export function refusalsOf({ refusals }: PlayedService): Refusals {
  return {
    unauthorized: { status: 401, body: { error: 'Unauthorized' } },
    scope: { status: 403, body: { status: 403, error: 'Access denied' } },
    throttled: { status: 429, headers: { 'retry-after': THROTTLE_SECONDS } },
    client: { status: 401, body: { error: 'invalid_client' } },
    code: { status: 400, body: { error: 'invalid_grant' } },
    refresh: { status: 400, body: { error: 'invalid_grant' } },
    ...refusals,
  };
}

export function revoke({ account }: Pick<Request, 'account'>): Answer {
  account.pairs = [];
  delete account.pushedThrough;
  return { status: 204 };
}
