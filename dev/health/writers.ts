import type { StageSpan } from '@dawnline/core/records/sleep';
import type { WorkoutType } from '@dawnline/core/records/workout';
import type { Span } from '@dawnline/core/time/spans';
import type { Instant } from '@dawnline/core/time/zones';
import type { HealthFile } from './contents';

export interface Author {
  /** A bundle id or package name. */
  id: string;
  isWatch?: boolean;
  /** Many writers give none. */
  timeZone?: string;
}

export interface Exercise extends Span {
  type: WorkoutType;
  distanceKm?: number | null;
  kcal?: number;
}

/** Writes what one app recorded in a store's own shapes. The same call always gives the same ids. */
export interface FileWriter {
  sleep: (stages: StageSpan[]) => HealthFile;
  rmssd: (at: Instant, ms: number) => HealthFile;
  restingHr: (at: Instant, bpm: number) => HealthFile;
  heartRate: (at: Instant, bpm: number) => HealthFile;
  energy: (span: Span, kcal: number) => HealthFile;
  workout: (exercise: Exercise) => HealthFile;
}

export function iso(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function joinFiles(files: readonly HealthFile[]): HealthFile {
  const joined: Record<string, object[]> = {};
  for (const [kind, items] of files.flatMap((file) => Object.entries(file))) {
    for (const item of items) (joined[kind] ??= []).push(item);
  }
  return joined;
}
