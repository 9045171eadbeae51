import { recordSchemas } from '@dawnline/core/records/collections';
import { WEARABLE_PROVIDERS, type WearableProvider } from '@dawnline/core/sources/providers';
import type { Reading } from '@dawnline/server/wearables/provider/reading';
import type { Call, Session } from '@dawnline/server/wearables/provider/wearable';
import { WEARABLES } from '@dawnline/server/wearables/registry';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import { expect, it } from 'vitest';
import { loadAccounts } from '../../dev/stand-ins/wearables/accounts';
import { historyOf } from '../../dev/stand-ins/wearables/days';
import { KEYS } from '../../dev/stand-ins/wearables/service';
import { SUMMARY_TYPES } from '../../dev/stand-ins/wearables/services/garmin-summaries';
import { SERVICES } from '../../dev/stand-ins/wearables/wearables';
import { damaged } from '../support/damaged';
import { contextWith } from '../support/map-context';

const DATES = { from: '2026-03-12', to: '2026-03-14' };
const NOW = Date.parse(`${DATES.to}T22:00Z`);

function expectStorable(reading: Reading) {
  const stamp = { updatedAt: 1, updatedBy: 'server', deleted: false };
  const refusals = (['sleep', 'vitals', 'workouts'] as const).flatMap((collection) =>
    reading[collection].flatMap(
      (draft) => recordSchemas[collection].safeParse({ ...draft, ...stamp }).error ?? [],
    ),
  );
  expect(refusals).toEqual([]);
}

/** Each mapper, with three days of sound items from the stand-in service. */
async function soundItemsOf(provider: WearableProvider) {
  const { feeds, pushes, webhook } = WEARABLES[provider];
  const account = { ...loadAccounts(undefined).open(provider, '1'), days: 3 };
  const history = historyOf(account, NOW);
  if (pushes) {
    const items = SUMMARY_TYPES.flatMap(({ name, list }) =>
      list(history, {})
        .slice(-1)
        .map((record) => ({ type: name, record })),
    );
    return [{ map: webhook!.map, items }];
  }
  const call = async ({ url, query, form }: Call) => {
    const { answer } = SERVICES[provider].endpoints.find(({ route }) => route.endsWith(url))!;
    const fields = mapValues({ ...query, ...form }, String);
    const headers = { 'ocp-apim-subscription-key': KEYS.SUBSCRIPTION_KEY };
    return answer({ account, history, fields, headers, now: NOW, apiUrl: '' });
  };
  const session = { config: { API_URL: '' }, call } as Session;
  return Promise.all(
    feeds.map(async (feed) => {
      const items: unknown[] = [];
      for await (const body of feed.fetch(session, DATES, contextWith()))
        items.push(...feed.items.parse(body));
      return { map: feed.map, items: items.slice(0, 4) };
    }),
  );
}

const DELIVERIES: Partial<
  Record<WearableProvider, (first: unknown[], second: unknown[]) => object[]>
> = {
  garmin: (events) =>
    (events as { type: string; record: object }[]).map(({ type, record }) => ({
      [type]: [{ userId: 'u', ...record }],
    })),
  suunto: (samples, [workout]) => [
    { type: 'SUUNTO_247_SLEEP_CREATED', username: 'u', samples },
    { type: 'WORKOUT_CREATED', username: 'u', workout },
  ],
  wahoo: ([, workout]) => [
    {
      event_type: 'workout_summary',
      user: { id: 1 },
      workout_summary: { updated_at: '', workout },
    },
  ],
  intervals: (records, [activity]) => [
    {
      events: ['WELLNESS_UPDATED', 'ACTIVITY_UPDATED', 'APP_SCOPE_CHANGED'].map((type) => ({
        athlete_id: 'i1',
        type,
        records,
        activity,
        scope: '',
      })),
    },
  ],
};

it.each(WEARABLE_PROVIDERS)(
  'maps damaged %s data to storable records or to none',
  async (provider) => {
    const mappers = await soundItemsOf(provider);
    for (const { map, items } of mappers) {
      fc.assert(
        fc.property(damaged(items), (odd) => expectStorable(map(odd, contextWith()))),
        { numRuns: 100 },
      );
    }

    const deliveries = DELIVERIES[provider]?.(mappers[0]!.items, mappers[1]?.items ?? []);
    if (!deliveries) return;
    const { split, map } = WEARABLES[provider].webhook!;
    const mapDelivery = (body: object) =>
      map(
        split(body).map(({ event }) => event),
        contextWith(),
      );
    fc.assert(
      fc.property(fc.oneof(...deliveries.map(damaged)), (body) =>
        expectStorable(mapDelivery(body)),
      ),
      { numRuns: 300 },
    );
  },
);
