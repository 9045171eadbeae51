import {
  instantSchema,
  offsetMinSchema,
  type Draft,
  type Envelope,
} from '@dawnline/core/records/fields';
import { sleepSessionSchema, type StageSpan } from '@dawnline/core/records/sleep';
import { vitalSampleSchema, type VitalSample } from '@dawnline/core/records/vital';
import { workoutSchema, type Workout, type WorkoutType } from '@dawnline/core/records/workout';
import type { Sleep, TimedSleep } from '@dawnline/core/sleep/detail';
import { efficiencyOf } from '@dawnline/core/sleep/stitch';
import { flattenStages, stageTotals, type StageTotals } from '@dawnline/core/sleep/timeline';
import type { WearableProvider } from '@dawnline/core/sources/providers';
import { MINUTE_MS, type LocalDate } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';
import { localDateAt, type Instant } from '@dawnline/core/time/zones';
import type { Vital } from '@dawnline/core/vitals/daily-values';
import type { z } from 'zod';
import type { WallClock, ZonedTime } from './fields';
import type { MapContext } from './map-context';

// Each builder throws a ZodError for values that our records cannot hold. `mapEach` expects that.

export function recordId(source: WearableProvider, kind: string, key: string | number): string {
  return `${source}:${kind}:${key}`;
}

function checked<T extends Envelope>(schema: z.ZodType<T>, draft: Draft<T>): Draft<T> {
  const stamped = schema.parse({ ...draft, updatedAt: 0, updatedBy: 'server', deleted: false });
  const { updatedAt, updatedBy, deleted, ...fields } = stamped;
  return fields as Draft<T>;
}

export function located(
  time: ZonedTime,
  context: MapContext,
): { date: LocalDate; offsetMin: number } {
  const at = instantSchema.parse(time.at);
  const offsetMin = offsetMinSchema.parse(time.offsetMin ?? context.offsetAt(at));
  return { date: localDateAt(at, offsetMin), offsetMin };
}

export function timeShownOn(clock: WallClock, context: MapContext): ZonedTime {
  const offsetMin = clock.offsetMin ?? context.offsetAt(clock.shown);
  return { at: clock.shown - offsetMin * MINUTE_MS, offsetMin };
}

/** Minutes as the provider states them. */
export interface StatedTotals {
  /** Time asleep, which exceeds the stages' sum when some of it is unstaged. */
  asleep: number | null;
  awake?: number | null;
  rem?: number | null;
  light?: number | null;
  deep?: number | null;
}

export function totalsOf(stated: StatedTotals): StageTotals {
  const { asleep, awake = null, rem = null, light = null, deep = null } = stated;
  const stagedMin = (rem ?? 0) + (light ?? 0) + (deep ?? 0);
  const asleepMin = Math.max(asleep ?? 0, stagedMin);
  const unstagedMin = Math.round((asleepMin - stagedMin) * 60) / 60 || null;
  // Stages that are all zero were not measured.
  const stages =
    stagedMin > 0
      ? { awakeMin: awake, remMin: rem, lightMin: light, deepMin: deep }
      : { awakeMin: awake || null, remMin: null, lightMin: null, deepMin: null };
  return { asleepMin, unstagedMin, ...stages };
}

function timelineWithin({ start, end }: Span, spans: StageSpan[]): StageSpan[] {
  return flattenStages(
    spans.map((span) => ({
      stage: span.stage,
      start: Math.max(span.start, start),
      end: Math.min(span.end, end),
    })),
  );
}

interface SleepFields {
  key: string | number;
  start: ZonedTime;
  end: ZonedTime;
  totals: StatedTotals;
  /** In any order. They are cut to the session. */
  stages?: StageSpan[];
  /** Where the provider leaves part of the span out of it. */
  efficiency?: number | null;
}

/** Null when it holds no sleep. Stated totals are finer than a timeline, so they come first. */
export function sleepDraft(
  source: WearableProvider,
  { key, start, end, totals, stages = [], efficiency }: SleepFields,
  context: MapContext,
): TimedSleep | null {
  const span = { start: start.at, end: end.at };
  const timeline = timelineWithin(span, stages);
  const minutes = [totalsOf(totals), stageTotals(timeline)].find(({ asleepMin }) => asleepMin > 0);
  if (!minutes) return null;
  const waking = located(end, context);
  const sleep = checked(sleepSessionSchema, {
    id: recordId(source, 'sleep', key),
    source,
    writer: '',
    date: waking.date,
    ...span,
    startOffsetMin: located(start, context).offsetMin,
    endOffsetMin: waking.offsetMin,
    ...minutes,
    efficiency: efficiency || efficiencyOf(minutes.asleepMin, span),
    stages: timeline.length > 0 ? timeline : null,
  });
  return { ...sleep, ...span };
}

export function untimedSleepDraft(
  source: WearableProvider,
  date: LocalDate,
  asleepMin: number,
): Sleep {
  return checked(sleepSessionSchema, {
    id: recordId(source, 'sleep', date),
    source,
    writer: '',
    date,
    start: null,
    end: null,
    startOffsetMin: null,
    endOffsetMin: null,
    ...totalsOf({ asleep: asleepMin }),
    efficiency: null,
    stages: null,
  });
}

export type VitalValues = Partial<Record<VitalSample['type'], number | null>>;

/** A provider's own values for a night or day. It has one of each type for a date. */
export function dailyVitals(
  source: WearableProvider,
  { date, time }: { date: LocalDate; time?: ZonedTime },
  values: VitalValues,
): Vital[] {
  return vitalSampleSchema.shape.type.options.flatMap((type) => {
    const value = values[type];
    if (!value) return [];
    return checked(vitalSampleSchema, {
      id: recordId(source, type, date),
      source,
      writer: '',
      type,
      method: 'daily',
      value,
      date,
      recordedAt: time?.at ?? null,
      offsetMin: time?.offsetMin ?? null,
    });
  });
}

interface WorkoutFields extends Pick<Workout, 'distanceKm' | 'avgHr' | 'maxHr' | 'kcal'> {
  externalId: string;
  type: WorkoutType;
  start: ZonedTime;
  durationMin: number;
  /** With pauses, where the provider tells. */
  end?: Instant | null;
  writer?: string;
  deviceModel?: string | null;
}

/** A sensor's spike costs that figure, and not the workout. */
function plausible<T>(schema: z.ZodType<T | null>, value: T | null): T | null {
  return schema.safeParse(value).data ?? null;
}

function rounded(value: number | null): number | null {
  return Math.round(value ?? 0) || null;
}

export function workoutDraft(
  source: WearableProvider,
  { start, end, writer = '', deviceModel, ...fields }: WorkoutFields,
  context: MapContext,
): Draft<Workout> {
  const { shape } = workoutSchema;
  return checked(workoutSchema, {
    ...fields,
    id: recordId(source, 'workout', fields.externalId),
    source,
    writer,
    ...located(start, context),
    start: start.at,
    end: Math.round(Math.max(end ?? 0, start.at + fields.durationMin * MINUTE_MS)),
    distanceKm: plausible(shape.distanceKm, fields.distanceKm),
    avgHr: plausible(shape.avgHr, rounded(fields.avgHr)),
    maxHr: plausible(shape.maxHr, rounded(fields.maxHr)),
    kcal: plausible(shape.kcal, rounded(fields.kcal)),
    deviceModel: plausible(shape.deviceModel, deviceModel || null),
  });
}
