import type { IncomingHttpHeaders } from 'node:http';
import type { SourceMetric } from '@dawnline/core/sources/providers';
import type { DateRange } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import type { z } from 'zod';
import type { ProviderFault } from './fault';
import type { MapContext } from './map-context';
import type { Reading } from './reading';

type Address = 'AUTHORIZE_URL' | 'TOKEN_URL' | 'API_URL';

/** A provider's settings, named as in the environment but without its prefix. */
export type Config<Extra extends string = never> = Record<
  'CLIENT_ID' | 'CLIENT_SECRET' | Address | Extra,
  string
>;

export interface Tokens {
  accessToken: string;
  refreshToken: string | null;
  /** A little before the access token expires. */
  refreshAt: Instant | null;
}

export interface Call {
  /** POST when there is a body, else GET. */
  method?: 'POST' | 'DELETE';
  url: string;
  query?: Record<string, string | number>;
  form?: Record<string, string | number>;
  json?: unknown;
  headers?: Record<string, string>;
  /** Send no bearer token. */
  anonymous?: boolean;
  /** Statuses that the caller handles, and that are therefore no fault. */
  accept?: number[];
}

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
  /** Undefined unless the text is JSON. */
  body: unknown;
}

/** One user's access to a provider. */
export interface Session<Extra extends string = never> {
  config: Config<Extra>;
  now: () => Instant;
  tokens: () => Tokens;
  /** Signs the call, refreshing the token if need be. Throws a `ProviderFault`. */
  call: (call: Call) => Promise<Reply>;
}

/** Metrics, and the scope or permission that they need. */
export interface Supply {
  metrics: SourceMetric[];
  scope?: string;
}

/** A list that the engine reads by date. */
export interface Feed<Extra extends string = never> extends Supply {
  /** The provider's words for what `fetch` asks for. */
  resources: string[];
  /** The bodies that hold every item of these local dates. More do no harm. */
  fetch(session: Session<Extra>, range: DateRange, context: MapContext): AsyncIterable<unknown>;
  /** Finds a body's items, without checking them. */
  items: z.ZodType<unknown[]>;
  map: (items: unknown[], context: MapContext) => Reading;
}

export interface WebhookEvent {
  accountId: string;
  event: unknown;
}

export interface Webhook {
  maxBytes?: number;
  /** What the operator may choose as its secret, where the provider does not give one. */
  secretSchema?: z.ZodString;
  /** Checked before the body is read. */
  admits?: (
    delivery: { headers: IncomingHttpHeaders; pathSecret: string },
    secret: string,
    config: Config,
  ) => boolean;
  verifies?: (
    delivery: { headers: IncomingHttpHeaders; raw: Buffer; body: unknown },
    secret: string,
  ) => boolean;
  /** A delivery can be about several users. */
  split: (body: unknown) => WebhookEvent[];
  /** Replaces an event that only points at data by that data's events. */
  follow?: (session: Session, event: unknown) => Promise<unknown[]>;
  /** One user's events, oldest first. */
  map: (events: unknown[], context: MapContext) => Reading;
}

/** For a provider that cannot be read, and sends everything to its webhook. */
export interface Pushes<Extra extends string = never> {
  supplies: Supply[];
  historyScope: string;
  permissions(session: Session<Extra>): Promise<string[]>;
  /** Gives a metric for each kind of data that the provider promised to send. */
  requestHistory(
    session: Session<Extra>,
    range: DateRange,
    scopes: string[],
  ): Promise<SourceMetric[]>;
}

interface OAuth<Extra extends string> {
  scope?: string;
  pkce: boolean;
  clientAuth: 'basic' | 'body';
  /** It has been known to refuse a refresh and take the same token later. */
  refusalsCanBeFalse?: boolean;
  /** Refresh only after a 401, which shows that the new token can be used at once. */
  refreshesLate?: boolean;
  /** Added to every token request. */
  tokenForm?: Record<string, string>;
  /** Finds the standard token reply inside the provider's own. */
  unwrap?: (body: unknown) => unknown;
  /** For token errors that OAuth 2 does not describe. Null leaves the reply to the standard. */
  faultOf?: (reply: Reply) => ProviderFault | null;
  identify(
    session: Session<Extra>,
    tokenReply: unknown,
  ): Promise<{ accountId: string; scopes: string[] }>;
  revoke(session: Session<Extra>, accountId: string): Promise<unknown>;
}

interface Pace {
  /** How far back the provider goes, where it has a limit. */
  historyDays?: number;
  /** Its lists drop old records, so an absence proves nothing. */
  historyAgesOut?: boolean;
  /** Dates read in one job. */
  windowDays: number;
  scheduleHours: number;
  /** Default least gap between reads that the app asks for. */
  minIntervalSeconds: number;
  /** Default app-wide limits, as `calls/seconds` with commas between them. */
  quota: string;
  /** Who has to wait after a 429. */
  throttles: 'app' | 'grant';
}

export interface Wearable<Extra extends string = never> {
  /** Null marks a setting that the operator must give. */
  defaults: Record<Address | Extra, string | null>;
  oauth: OAuth<Extra>;
  pace: Pace;
  feeds: Feed<Extra>[];
  pushes?: Pushes<Extra>;
  webhook?: Webhook;
  /** For data errors that the HTTP status does not tell. Null leaves the reply to its status. */
  faultOf?: (reply: Reply) => ProviderFault | null;
}
