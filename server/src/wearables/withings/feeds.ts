import type { DateRange } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';
import { z } from 'zod';
import { ProviderFault, asFault } from '../provider/fault';
import { epochSeconds } from '../provider/fields';
import { withMargin } from '../provider/ranges';
import type { Feed, Session } from '../provider/wearable';
import { mapActivity } from './activity';
import { SUMMARY_FIELDS, mapSleep, nightsNeedingTimeline } from './sleep';
import { WORKOUT_FIELDS, mapWorkouts } from './workouts';

const listSchema = z.array(z.unknown()).nullish();
const pageSchema = z.object({
  body: z.object({
    series: listSchema,
    activities: listSchema,
    more: z.union([z.boolean(), z.number()]).nullish(),
    offset: z.number().catch(0),
  }),
});
const items = pageSchema.transform(({ body }) => body.series ?? body.activities ?? []);

async function* pages(
  { config, call }: Session,
  path: string,
  request: { action: string; data_fields: string },
  range: DateRange,
): AsyncIterable<unknown> {
  const { from, to } = withMargin(range);
  const form = { ...request, startdateymd: from, enddateymd: to };
  let offset = 0;
  do {
    const { body } = await call({
      url: config.API_URL + path,
      form: offset ? { ...form, offset } : form,
    });
    yield body;
    const page = pageSchema.parse(body).body;
    // Ending here would make the rest of the list look deleted.
    if (page.more && page.offset <= offset) throw new ProviderFault('unreachable');
    // The last page can carry an offset too.
    offset = page.more ? page.offset : 0;
  } while (offset);
}

/** A plan or account that may not have the timeline still has the night. */
async function* timeline({ config, call }: Session, { start, end }: Span): AsyncIterable<unknown> {
  const night = { startdate: epochSeconds(start), enddate: epochSeconds(end) };
  const form = { action: 'get', data_fields: 'rmssd', ...night };
  try {
    yield (await call({ url: `${config.API_URL}/v2/sleep`, form })).body;
  } catch (error) {
    if (asFault(error).reason !== 'partlyShared') throw error;
  }
}

const sleep: Feed = {
  resources: ['getsummary', 'get'],
  scope: 'user.activity',
  metrics: ['sleep', 'sleepStages', 'hrv', 'rhr'],
  async *fetch(session, range, context) {
    const request = { action: 'getsummary', data_fields: SUMMARY_FIELDS };
    for await (const page of pages(session, '/v2/sleep', request, range)) {
      yield page;
      for (const night of nightsNeedingTimeline(items.parse(page), range, context)) {
        yield* timeline(session, night);
      }
    }
  },
  items,
  map: mapSleep,
};

export const feeds: Feed[] = [
  sleep,
  {
    resources: ['getworkouts'],
    scope: 'user.activity',
    metrics: ['workouts'],
    fetch: (session, range) =>
      pages(session, '/v2/measure', { action: 'getworkouts', data_fields: WORKOUT_FIELDS }, range),
    items,
    map: mapWorkouts,
  },
  {
    resources: ['getactivity'],
    scope: 'user.activity',
    metrics: ['energy'],
    fetch: (session, range) =>
      pages(session, '/v2/measure', { action: 'getactivity', data_fields: 'calories' }, range),
    items,
    map: mapActivity,
  },
];
