import type { VitalSample } from '@dawnline/core/records/vital';
import type { BaseSample, DeletedSample } from '@kingstinct/react-native-healthkit';
import { batchOf, type Batch, type Sample } from '../samples';
import type { SampleStream, StreamChanges } from '../source';
import { IDENTIFIERS, type HealthKit, type SampleFilter } from './library';
import { beatsSample, readingSample, sleepSample, workoutSample } from './map';
import { copyWorkouts } from './workouts';

const NO_LIMIT = 0;
const PAGE_SIZE = 2000;

interface Query {
  limit: number;
  filter?: SampleFilter;
  anchor?: string;
}

interface AnchoredPage<Item> {
  samples: readonly Item[];
  deletedSamples: readonly DeletedSample[];
  newAnchor: string;
}

interface StreamQueries {
  hasAny(): Promise<boolean>;
  all(filter: SampleFilter): Promise<Batch>;
  changes(filter: SampleFilter, anchor?: string): Promise<StreamChanges>;
}

function streamQueries<Item extends BaseSample>(
  list: (query: Query) => Promise<readonly Item[]>,
  page: (query: Query) => Promise<AnchoredPage<Item>>,
  toSample: (item: Item) => Sample | null,
): StreamQueries {
  const toBatch = (items: readonly Item[]): Batch => batchOf(items, ({ uuid }) => uuid, toSample);
  return {
    hasAny: async () => (await list({ limit: 1 })).length > 0,
    all: async (filter) => toBatch(await list({ limit: NO_LIMIT, filter })),
    async changes(filter, anchor) {
      const items: Item[] = [];
      const deleted = new Set<string>();
      for (;;) {
        const { samples, deletedSamples, newAnchor } = await page({
          limit: PAGE_SIZE,
          filter,
          anchor,
        });
        if (samples.length + deletedSamples.length === 0) {
          const standing = items.filter(({ uuid }) => !deleted.has(uuid));
          return { ...toBatch(standing), deletedIds: [...deleted], cursor: newAnchor };
        }
        items.push(...samples);
        for (const { uuid } of deletedSamples) deleted.add(uuid);
        anchor = newAnchor;
      }
    },
  };
}

/** The library has a pair of calls for each family of sample. This gives them one shape. */
export function queriesOf(library: HealthKit): Record<SampleStream, StreamQueries> {
  // Without a unit, values come in whichever one the user prefers.
  const readings = (
    stream: 'rmssd' | 'sdnn' | 'restingHr',
    unit: 'ms' | 'count/min',
    type: VitalSample['type'],
  ): StreamQueries =>
    streamQueries(
      (query) => library.queryQuantitySamples(IDENTIFIERS[stream], { ...query, unit }),
      (query) => library.queryQuantitySamplesWithAnchor(IDENTIFIERS[stream], { ...query, unit }),
      (sample) => readingSample(type, sample),
    );

  return {
    sleep: streamQueries(
      (query) => library.queryCategorySamples(IDENTIFIERS.sleep, query),
      (query) => library.queryCategorySamplesWithAnchor(IDENTIFIERS.sleep, query),
      sleepSample,
    ),
    rmssd: readings('rmssd', 'ms', 'hrv_rmssd_ms'),
    sdnn: readings('sdnn', 'ms', 'hrv_sdnn_ms'),
    restingHr: readings('restingHr', 'count/min', 'resting_hr_bpm'),
    beats: streamQueries(
      library.queryHeartbeatSeriesSamples,
      library.queryHeartbeatSeriesSamplesWithAnchor,
      beatsSample,
    ),
    workouts: streamQueries(
      async (query) => copyWorkouts(library, await library.queryWorkoutSamples(query)),
      async (query) => {
        const { workouts, ...page } = await library.queryWorkoutSamplesWithAnchor(query);
        return { ...page, samples: await copyWorkouts(library, workouts) };
      },
      workoutSample,
    ),
  };
}
