import type { SourceMetric } from '@dawnline/core/sources/providers';
import { DAY_MS, HOUR_MS, MINUTE_MS, type DateRange } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import { ProviderFault } from '../provider/fault';
import { epochSeconds } from '../provider/fields';
import { utcSpan } from '../provider/ranges';
import type { Reply, Session, Supply } from '../provider/wearable';

export const SUMMARY_TYPES: Record<string, Required<Supply>> = {
  sleeps: { scope: 'HEALTH_EXPORT', metrics: ['sleep', 'sleepStages'] },
  hrv: { scope: 'HEALTH_EXPORT', metrics: ['hrv'] },
  dailies: { scope: 'HEALTH_EXPORT', metrics: ['rhr', 'energy'] },
  activities: { scope: 'ACTIVITY_EXPORT', metrics: ['workouts'] },
};

export const HISTORY_DAYS = 30;
const ACCEPTED = 202;

/**
 * Too far back, not permitted or asked for before. Garmin can also answer a range that is too old
 * with 401, and the token was checked a moment ago, so none of these ends the grant.
 */
const DECLINED = [400, 401, 403, 409, 412];

function ask({ config, call, now }: Session, type: string, start: Instant): Promise<Reply> {
  return call({
    url: `${config.API_URL}/backfill/${type}`,
    query: {
      summaryStartTimeInSeconds: epochSeconds(start),
      summaryEndTimeInSeconds: epochSeconds(now()),
    },
    accept: DECLINED,
  });
}

async function askAsFarAsAllowed(session: Session, type: string, start: Instant): Promise<Reply> {
  const reply = await ask(session, type, start);
  const earliest = Date.parse(/min start time\D*([\dT:.-]+Z)/.exec(reply.text)?.[1] ?? '');
  // The earliest start can move with the clock.
  return earliest ? ask(session, type, earliest + MINUTE_MS) : reply;
}

export async function requestHistory(
  session: Session,
  range: DateRange,
  scopes: string[],
): Promise<SourceMetric[]> {
  const earliest = session.now() - HISTORY_DAYS * DAY_MS + HOUR_MS;
  const start = Math.max(utcSpan(range).start, earliest);
  const promised: SourceMetric[] = [];
  let isPortalIncomplete = false;
  for (const [type, { scope, metrics }] of Object.entries(SUMMARY_TYPES)) {
    if (!scopes.includes(scope)) continue;
    const { status, text } = await askAsFarAsAllowed(session, type, start);
    if (status === ACCEPTED) promised.push(...metrics.slice(0, 1));
    isPortalIncomplete ||= /not enabled/i.test(text);
  }
  if (isPortalIncomplete) throw new ProviderFault('misconfigured');
  return promised;
}
