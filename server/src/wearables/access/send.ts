import type { Instant } from '@dawnline/core/time/zones';
import mapValues from 'lodash/mapValues.js';
import { ProviderFault } from '../provider/fault';
import { parseJson } from '../provider/json';
import type { Call, Reply } from '../provider/wearable';

export function withQuery(address: string, query: Call['query'] = {}): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
  return url.href;
}

/** Follows no redirect, since a call carries a token or our secret. */
export async function send(call: Call, timeoutMs: number): Promise<Reply> {
  const json = call.json === undefined ? undefined : JSON.stringify(call.json);
  const body = call.form ? new URLSearchParams(mapValues(call.form, String)) : json;
  try {
    const response = await fetch(withQuery(call.url, call.query), {
      method: call.method ?? (body ? 'POST' : 'GET'),
      headers: {
        accept: 'application/json',
        'user-agent': 'Dawnline/1.0',
        ...(json && { 'content-type': 'application/json' }),
        ...call.headers,
      },
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, text, body: parseJson(text) };
  } catch {
    throw new ProviderFault('unreachable');
  }
}

/** The header holds seconds or a date. */
export function retryAfterMs({ headers }: Reply, now: Instant): number | null {
  const stated = headers.get('retry-after') ?? '';
  const waitMs = /^\d+$/.test(stated) ? Number(stated) * 1000 : Date.parse(stated) - now;
  return waitMs > 0 ? waitMs : null;
}
