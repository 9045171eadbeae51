import type { WearableProvider } from '@dawnline/core/sources/providers';
import { mapContext } from '@dawnline/server/wearables/provider/map-context';
import { combine, type Reading } from '@dawnline/server/wearables/provider/reading';
import type { Feed, Wearable } from '@dawnline/server/wearables/provider/wearable';
import { WEARABLES } from '@dawnline/server/wearables/registry';
import castArray from 'lodash/castArray.js';
import every from 'lodash/every.js';
import get from 'lodash/get.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import type { ReplayCase } from './case';

export type ProviderReply = ReplayCase['providers'][number];

function stemOf(word: string): string {
  return word
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace(/(ies|y|s)$/, '');
}

/** A report may say `/v3/exercises`, `workout` or `recharges`. */
function feedNamed({ feeds }: Wearable, resource: string): Feed | undefined {
  const given = stemOf(resource);
  const named = feeds.flatMap((feed) =>
    feed.resources.map((word) => ({ feed, stem: stemOf(word) })),
  );
  const closest =
    maxBy(
      named.filter(({ stem }) => given.includes(stem)),
      ({ stem }) => stem.length,
    ) ?? named.find(({ stem }) => stem.endsWith(given));
  return closest?.feed ?? feeds.find(({ metrics }) => metrics.map(stemOf).includes(given));
}

function eventsIn({ webhook, pushes }: Wearable, { resource, body }: ProviderReply): unknown[] {
  const split = (delivery: unknown): unknown[] =>
    webhook?.split(delivery).map(({ event }) => event) ?? [];
  if (!pushes) return split(body);
  // A pushing provider's records may be given without the delivery around them, or their user.
  const delivery =
    resource === 'webhook' || every(body as object, Array.isArray)
      ? (body as object)
      : { [resource.replace(/^sleep$/, 'sleeps')]: body };
  return split(
    mapValues(delivery, (records: object) =>
      castArray(records).map((record) => ({ userId: 'replayed', ...record })),
    ),
  );
}

function readingOf(
  provider: WearableProvider,
  replies: ProviderReply[],
  timeZone: string,
): Reading {
  const wearable = WEARABLES[provider];
  const context = mapContext(timeZone, combine([]));
  const events = replies.flatMap((reply) => eventsIn(wearable, reply));
  const read = replies.filter((reply) => eventsIn(wearable, reply).length === 0);
  const feedReadings = wearable.feeds.map((feed) => {
    const items = read
      .filter(({ resource }) => feedNamed(wearable, resource) === feed)
      .flatMap(({ body }) => feed.items.safeParse(body).data ?? castArray(body));
    // As with successive reads, an item's last version stands.
    const latest = new Map(items.map((item) => [get(item, 'id', item), item]));
    return feed.map([...latest.values()], context);
  });
  return combine([...feedReadings, wearable.webhook?.map(events, context) ?? {}]);
}

/** Runs whole replies, single items and webhook bodies through the server's mappers. */
export function readProviderReplies(replies: ProviderReply[], timeZone: string): Reading {
  return combine(
    uniq(replies.map(({ provider }) => provider)).map((provider) =>
      readingOf(
        provider,
        replies.filter((reply) => reply.provider === provider),
        timeZone,
      ),
    ),
  );
}

export function providerRecords({ providers, timeZone }: ReplayCase): Reading {
  const reading = readProviderReplies(providers, timeZone);
  if (reading.malformed > 0)
    console.error(`Provider items skipped as malformed: ${reading.malformed}`);
  return reading;
}
