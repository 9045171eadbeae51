import { requestHistory } from '@dawnline/server/wearables/garmin/history';
import { ProviderFault } from '@dawnline/server/wearables/provider/fault';
import { workoutTypeNamed } from '@dawnline/server/wearables/provider/sport-names';
import type {
  Call,
  Config,
  Feed,
  Reply,
  Session,
} from '@dawnline/server/wearables/provider/wearable';
import { WEARABLES } from '@dawnline/server/wearables/registry';
import times from 'lodash/times.js';
import { expect, it } from 'vitest';
import { contextWith } from '../support/map-context';

const MARCH = { from: '2026-03-01', to: '2026-03-14' };

function replyOf(status: number, body: unknown, headers = {}): Reply {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return { status, text, body: text === body ? undefined : body, headers: new Headers(headers) };
}

function answering(...replies: Reply[]) {
  const calls: Call[] = [];
  const call: Session['call'] = async (request) => {
    const reply = replies[calls.push(request) - 1]!;
    if (reply.body instanceof ProviderFault) throw reply.body;
    return reply;
  };
  const session = {
    config: { API_URL: '' } as Config,
    now: () => Date.parse(MARCH.to),
    call,
  } as Session;
  return { calls, session };
}

async function callsOf(feed: Feed, ...bodies: unknown[]): Promise<Call[]> {
  const { calls, session } = answering(...bodies.map((body) => replyOf(200, body)));
  for await (const body of feed.fetch(session, MARCH, contextWith())) feed.items.parse(body);
  return calls;
}

function wahooPage(day: string, total = 900) {
  return { workouts: times(100, () => ({ starts: `2026-${day}T10:00:00.000Z` })), total };
}

// github.com/hdkiller/coach, docs/issues 173
it('pages through Wahoo past the first hundred, and stops beyond the range', async () => {
  const pages = ['09-01', '03-05', '01-01'].map((day) => wahooPage(day));
  const calls = await callsOf(WEARABLES.wahoo.feeds[0]!, ...pages);
  expect(calls.map(({ query }) => query!.page)).toEqual([1, 2, 3]);
});

it('does not take a Wahoo list that changed between pages as complete', async () => {
  const read = callsOf(WEARABLES.wahoo.feeds[0]!, wahooPage('03-05'), wahooPage('01-01', 899));
  await expect(read).rejects.toMatchObject({ reason: 'unreachable' });
});

it('pages through Suunto until a page is short', async () => {
  const pages = [50, 3].map((count) => ({ error: null, payload: times(count, () => ({})) }));
  const calls = await callsOf(WEARABLES.suunto.feeds[1]!, ...pages);
  expect(calls.map(({ query }) => query!.offset)).toEqual([0, 50]);
});

it('does not take a Withings list as complete when it names no next page', async () => {
  const read = callsOf(WEARABLES.withings.feeds[1]!, { body: { series: [], more: true } });
  await expect(read).rejects.toMatchObject({ reason: 'unreachable' });
});

it('reads on past a Withings timeline that is not allowed, but not past one that is throttled', async () => {
  const startdate = Date.parse(MARCH.to) / 1000;
  const night = { id: 1, startdate, enddate: startdate + 28_000, data: {} };
  const readWith = (fault: ProviderFault) =>
    callsOf(WEARABLES.withings.feeds[0]!, { body: { series: [night] } }, fault);
  expect(await readWith(new ProviderFault('partlyShared'))).toHaveLength(2);
  await expect(readWith(new ProviderFault('throttled'))).rejects.toMatchObject({
    reason: 'throttled',
  });
});

// github.com/davidmosiah/polar-mcp/issues/4
it('sends Polar no date that it could refuse', async () => {
  const calls = await Promise.all(
    WEARABLES.polar.feeds.map((feed, index) =>
      callsOf(feed, index < 2 ? { nights: [], recharges: [] } : []),
    ),
  );
  expect(calls.flat().map(({ query }) => query)).toEqual(Array(4).fill(undefined));
});

// github.com/platypus45/domestique/issues/2
it('asks intervals.icu for no detail of a Strava activity', async () => {
  expect(
    await callsOf(WEARABLES.intervals.feeds[1]!, [{ id: '88', source: 'STRAVA' }]),
  ).toHaveLength(1);
});

it('asks Garmin again from the earliest start that it names', async () => {
  const tooOld = replyOf(400, {
    errorMessage: 'start 2026-03-01T00:00:00Z before min start time of 2026-03-08T09:30:00.5Z',
  });
  const { calls, session } = answering(tooOld, replyOf(202, ''));
  expect(await requestHistory(session, MARCH, ['ACTIVITY_EXPORT'])).toEqual(['workouts']);
  expect(calls[1]!.query!.summaryStartTimeInSeconds).toBe(Date.parse('2026-03-08T09:31Z') / 1000);
});

const POLAR_DAY_SPENT = {
  'RateLimit-Usage': '9, 5100',
  'RateLimit-Limit': '520, 5100',
  'RateLimit-Reset': '60, 7200',
};

it.each([
  ['oura', replyOf(403, { detail: 'Subscription has expired' }), { reason: 'membershipLapsed' }],
  ['polar', replyOf(403, ''), { reason: 'consentsMissing' }],
  ['polar', replyOf(429, '', POLAR_DAY_SPENT), { reason: 'throttled', waitMs: 7_200_000 }],
  ['wahoo', replyOf(422, {}), { reason: 'misconfigured' }],
  ['withings', replyOf(200, { status: 343 }), { reason: 'accessRevoked' }],
  ['withings', replyOf(200, { status: 2555 }), { reason: 'partlyShared' }],
] as const)('reads an error of %s (%#)', (provider, reply, fault) => {
  expect(WEARABLES[provider].faultOf!(reply)).toMatchObject(fault);
});

it.each(
  Object.entries({
    TRAIL_RUNNING: 'run',
    VirtualRun: 'treadmill',
    EBikeRide: 'ride',
    INDOOR_CYCLING: 'indoorRide',
    MOTORCYCLING: 'other',
    HORSEBACK_RIDING: 'other',
    INDOOR_ROWING: 'row',
    NordicSki: 'ski',
    WATERSPORTS_WATERSKI: 'other',
    STAIR_CLIMBING: 'cardio',
    StandUpPaddling: 'paddle',
  }),
)('takes the sport %s as %s', (name, type) => {
  expect(workoutTypeNamed(name)).toBe(type);
});
