import { DAY_MS } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import type {
  AuthorizationRequestStatus,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import { STREAMS, type Access, type HealthSource, type Stream, type SystemLinks } from '../source';
import { IDENTIFIERS, startingIn, type HealthKit, type SampleFilter } from './library';
import { queriesOf } from './queries';

// The library's enums cannot be imported without its native module.
const ALREADY_ASKED = 2 as AuthorizationRequestStatus.unnecessary;
const HOURLY = 2 as UpdateFrequency.hourly;

/** HealthKit's "protected data is inaccessible". The library passes on only the message. */
function isLocked(error: unknown): boolean {
  return error instanceof Error && /\bCode=6\b/.test(error.message);
}

function isUndecodableAnchor(error: unknown): boolean {
  return error instanceof Error && /Invalid base64 string|Error recreating/.test(error.message);
}

function from(instant: Instant): SampleFilter {
  return { date: { startDate: new Date(instant) } };
}

export function healthKitSource(library: HealthKit, links: SystemLinks): HealthSource {
  const queries = queriesOf(library);
  let subscriptions: { remove(): unknown }[] = [];

  /** Querying a type that was never asked for can crash the app. */
  async function wasAskedFor(stream: Stream): Promise<boolean> {
    if (!library.isObjectTypeAvailable(IDENTIFIERS[stream])) return false;
    // HealthKit takes heartbeat series only together with SDNN.
    const toRead =
      stream === 'beats' ? [IDENTIFIERS.beats, IDENTIFIERS.sdnn] : [IDENTIFIERS[stream]];
    return (await library.getRequestStatusForAuthorization({ toRead })) === ALREADY_ASKED;
  }

  async function hasSamples(stream: Stream): Promise<boolean> {
    if (stream !== 'energy') return queries[stream].hasAny();
    const found = await library.queryQuantitySamples(IDENTIFIERS.energy, {
      limit: 1,
      unit: 'kcal',
    });
    return found.length > 0;
  }

  return {
    store: 'healthKit',

    availability: async () => ((await library.isHealthDataAvailableAsync()) ? 'ready' : 'missing'),

    async requestAccess() {
      const toRead = Object.values(IDENTIFIERS).filter((id) => library.isObjectTypeAvailable(id));
      await library.requestAuthorization({ toRead });
    },

    /** iOS hides a refusal behind an empty result, so only a sample proves access. */
    async access() {
      const access: Access = {};
      for (const stream of STREAMS) {
        if (!(await wasAskedFor(stream)) || !(await hasSamples(stream))) continue;
        const limits = await library.getEarliestAuthorizedSampleDates([IDENTIFIERS[stream]]);
        access[stream] = limits[IDENTIFIERS[stream]]?.getTime() ?? 0;
      }
      return access;
    },

    read: (stream, span) => queries[stream].all(startingIn(span)),

    async readEnergy(span, sliceMin) {
      const slices = await library.queryStatisticsCollectionForQuantitySeparateBySource(
        IDENTIFIERS.energy,
        ['cumulativeSum'],
        new Date(span.start),
        { minute: sliceMin },
        { filter: startingIn(span), unit: 'kcal' },
      );
      return slices.flatMap(({ startDate, source, sumQuantity }) =>
        startDate && sumQuantity
          ? {
              start: startDate.getTime(),
              writer: source.bundleIdentifier,
              kcal: sumQuantity.quantity,
            }
          : [],
      );
    },

    // An anchor comes only with a query. A narrow one is quick, and at worst repeats samples later.
    currentCursor: async (stream, now) =>
      (await queries[stream].changes(from(now - DAY_MS))).cursor,

    async readChanges(stream, cursor, since) {
      try {
        return await queries[stream].changes(from(since), cursor);
      } catch (error) {
        if (isUndecodableAnchor(error)) return null;
        throw error;
      }
    },

    isPassing: isLocked,

    async observe(streams, onChange) {
      // Energy changes all day, and is not worth waking for.
      const ids = streams
        .filter((stream) => stream !== 'energy')
        .map((stream) => IDENTIFIERS[stream]);
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      if (ids.length > 0) await library.configureBackgroundTypes(ids, HOURLY);
      else await library.clearBackgroundTypes();
      subscriptions = ids.map((id) => library.subscribeToChanges(id, onChange));
    },

    async openSettings() {
      // Access is changed in the Health app, whose address Apple does not document.
      await links.openURL('x-apple-health://').catch(() => links.openSettings());
    },
  };
}
