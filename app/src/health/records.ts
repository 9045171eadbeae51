import { rankBy } from '@dawnline/core/ranking';
import type { HealthDrafts } from '@dawnline/core/records/collections';
import { MAX_STAGE_SPANS, type StageSpan } from '@dawnline/core/records/sleep';
import { stitchSleep, type StitchedSleep } from '@dawnline/core/sleep/stitch';
import { HOUR_MS, MINUTE_MS } from '@dawnline/core/time/days';
import { clusterSpans, lengthOf, type Span } from '@dawnline/core/time/spans';
import { localDateAt } from '@dawnline/core/time/zones';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import { MAX_SESSION_MS, offsetAt, type Sample, type SampleOf, type Zone } from './samples';
import type { HealthStore } from './source';
import { figureCount } from './workout-figures';

export type KnownZones = Record<'startZone' | 'endZone', NonNullable<Zone>>;

export interface RecordKey extends Span {
  id: string;
  writer: string;
}

export interface RecordContext {
  store: HealthStore;
  /** For samples that name no zone. */
  assumedZones: (key: RecordKey) => KnownZones;
}

/** A longer HRV reading stands for a stretch of time, and is placed at its middle. */
const SPOT_READING_MS = 5 * MINUTE_MS;

const MAX_WAKING_MS = 6 * HOUR_MS;

/** Samples that begin together share a record. The longer, newer or fuller is the later version. */
const inFixedOrder = rankBy<Sample>(
  ({ start }) => start,
  ({ end }) => -end,
  (sample) => (sample.kind === 'vitals' ? -(sample.writtenAt ?? 0) : 0),
  (sample) => (sample.kind === 'workouts' ? -figureCount(sample) : 0),
  ({ id }) => id,
);

export function idPrefix(store: HealthStore): string {
  return store === 'healthKit' ? 'hk:' : 'hc:';
}

/** Made of who and when, so every device and every install arrives at the same id. */
function recordId(store: HealthStore, writer: string, ...when: (string | number)[]): string {
  return `${idPrefix(store)}${writer}:${when.join(':')}`;
}

function isStorable({ sleep }: { sleep: StitchedSleep }): boolean {
  return lengthOf(sleep) <= MAX_SESSION_MS && sleep.stages.length <= MAX_STAGE_SPANS;
}

/** A writer that marks whole days as awake would otherwise chain its nights into one. */
function withoutLongWaking<Piece extends StageSpan>(pieces: Piece[]): Piece[] {
  const [awake, asleep] = partition(pieces, ({ stage }) => stage === 'awake');
  const brief = clusterSpans(awake).filter((stretch) =>
    stretch.every(({ end }) => end - (stretch[0]?.start ?? end) <= MAX_WAKING_MS),
  );
  return asleep.concat(brief.flat());
}

function sessionsOf(
  writer: string,
  samples: SampleOf<'sleep'>[],
  context: RecordContext,
): { sessions: HealthDrafts['sleep']; skippedIds: string[] } {
  const allPieces: (StageSpan & { sample: Sample })[] = [];
  for (const sample of samples) {
    for (const { stage, start, end } of sample.stages)
      allPieces.push({ stage, start, end, sample });
  }
  const [storable, endless] = partition(stitchSleep(withoutLongWaking(allPieces)), isStorable);
  const sessions = storable.map(({ sleep, pieces }): HealthDrafts['sleep'][number] => {
    const id = recordId(context.store, writer, sleep.start);
    const assumed = context.assumedZones({ id, writer, start: sleep.start, end: sleep.end });
    const endOffsetMin = offsetAt(
      sleep.end,
      maxBy(pieces, ({ end }) => end)?.sample.endZone ?? assumed.endZone,
    );
    return {
      ...sleep,
      id,
      source: pieces.some(({ sample }) => sample.source === 'watch') ? 'watch' : 'healthStore',
      writer,
      date: localDateAt(sleep.end, endOffsetMin),
      startOffsetMin: offsetAt(sleep.start, pieces[0]?.sample.startZone ?? assumed.startZone),
      endOffsetMin,
    };
  });
  const skippedIds = endless.flatMap(({ pieces }) => pieces.map(({ sample }) => sample.id));
  return { sessions, skippedIds: [...new Set(skippedIds)] };
}

function vitalOf(
  sample: SampleOf<'vitals'>,
  context: RecordContext,
): HealthDrafts['vitals'][number] {
  const { source, writer, type, method, value, start, end } = sample;
  const isDaily = method === 'daily';
  const id = isDaily
    ? idPrefix(context.store) + sample.id
    : recordId(context.store, writer, type, method, start);
  const isSpot = type !== 'resting_hr_bpm' && lengthOf(sample) <= SPOT_READING_MS;
  const at = isSpot ? start : Math.round((start + end) / 2);
  const offsetMin = offsetAt(
    at,
    sample.startZone ?? context.assumedZones({ id, writer, start, end }).startZone,
  );
  const date = localDateAt(at, offsetMin);
  return {
    id,
    source,
    writer,
    type,
    method,
    value,
    date,
    recordedAt: isDaily ? null : at,
    offsetMin,
  };
}

function workoutOf(
  sample: SampleOf<'workouts'>,
  context: RecordContext,
): HealthDrafts['workouts'][number] {
  const { kind, id: externalId, startZone, endZone, ...workout } = sample;
  const id = recordId(context.store, workout.writer, workout.start, workout.end);
  const offsetMin = offsetAt(
    workout.start,
    startZone ?? context.assumedZones({ ...workout, id }).startZone,
  );
  const date = localDateAt(workout.start, offsetMin);
  return { ...workout, id, externalId, date, offsetMin, deviceModel: null };
}

/** The records that these samples make, in whatever order, and the samples that make none to store. */
export function recordsFrom(
  samples: readonly Sample[],
  context: RecordContext,
): HealthDrafts & { skippedIds: string[] } {
  const ordered = [...samples].sort(inFixedOrder);
  const sleep = groupBy(
    ordered.filter((sample) => sample.kind === 'sleep'),
    'writer',
  );
  const nights = Object.entries(sleep).map(([writer, own]) => sessionsOf(writer, own, context));
  const vitals = ordered.filter((sample) => sample.kind === 'vitals');
  const workouts = ordered.filter((sample) => sample.kind === 'workouts');
  return {
    skippedIds: nights.flatMap(({ skippedIds }) => skippedIds),
    sleep: nights.flatMap(({ sessions }) => sessions),
    vitals: uniqBy(
      vitals.filter(({ value }) => value > 0).map((vital) => vitalOf(vital, context)),
      'id',
    ),
    workouts: uniqBy(
      workouts.map((workout) => workoutOf(workout, context)),
      'id',
    ),
  };
}
