import type { SourceMetric } from '@dawnline/core/sources/providers';
import type { DateRange } from '@dawnline/core/time/days';
import difference from 'lodash/difference.js';
import type { ServerServices } from '../../services';
import { ProviderFault, asFault } from '../provider/fault';
import type { MapContext } from '../provider/map-context';
import { combine, type Reading } from '../provider/reading';
import type { Feed, Pushes, Session } from '../provider/wearable';
import { isGranted } from './connection';
import { sessionUnder, type Lease } from './lease';
import { isNewest, nextWindow } from './planning';
import { reconcile } from './reconcile';
import { contextFor } from './stored-records';
import type { Read } from './transitions';

/** What was read before a failure is stored all the same, and its window stays unread. */
type Outcome = Read & { failure?: unknown };

async function readFeed(
  session: Session,
  feed: Feed,
  window: DateRange,
  context: MapContext,
): Promise<Reading> {
  const pages: unknown[][] = [];
  for await (const body of feed.fetch(session, window, context)) pages.push(feed.items.parse(body));
  return feed.map(pages.flat(), context);
}

async function readFeeds(
  session: Session,
  { grant, situation }: Lease,
  window: DateRange,
  context: MapContext,
): Promise<Outcome> {
  const { feeds, pace } = situation.wearable;
  const readings: Reading[] = [];
  const refused: SourceMetric[] = [];
  for (const feed of feeds.filter((each) => isGranted(each, grant.state.scopes))) {
    try {
      const reading = await readFeed(session, feed, window, context);
      readings.push(
        pace.historyAgesOut ? reading : reconcile(reading, feed.metrics, window, context.stored),
      );
    } catch (failure) {
      if (asFault(failure).reason !== 'partlyShared')
        return { window, reading: combine(readings), failure };
      refused.push(...feed.metrics);
    }
  }
  const reading = combine(readings);
  // The newest dates tell what is shared. A refusal of only older ones must not leave them unread.
  const isFluke =
    !isNewest(window, situation) && difference(refused, grant.state.refused).length > 0;
  return isFluke
    ? { window, reading, failure: new ProviderFault('unreachable') }
    : { window, reading, refused };
}

async function askForPushes(
  session: Session,
  pushes: Pushes,
  window: DateRange | null,
): Promise<Outcome> {
  const scopes = await pushes.permissions(session);
  const mayAsk = window && scopes.includes(pushes.historyScope);
  const promised = mayAsk ? await pushes.requestHistory(session, window, scopes) : [];
  return { window, reading: combine([]), scopes, promised };
}

export async function readWindow(services: ServerServices, lease: Lease): Promise<Outcome> {
  const { wearable } = lease.situation;
  const session = sessionUnder(services, lease);
  const window = nextWindow(lease.grant.state, wearable);
  if (wearable.pushes) return askForPushes(session, wearable.pushes, window);
  if (!window) return { window, reading: combine([]) };
  return readFeeds(session, lease, window, await contextFor(services.database, lease, window));
}
