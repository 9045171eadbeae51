import type { Span } from '@dawnline/core/time/spans';
import type { Instant } from '@dawnline/core/time/zones';
import type { Batch } from './samples';

export type HealthStore = 'healthKit' | 'healthConnect';

/** The kinds of data, each with its own permission and its own place in the import. */
export const STREAMS = [
  'sleep',
  'rmssd',
  'beats',
  'sdnn',
  'restingHr',
  'workouts',
  'energy',
] as const;
export type Stream = (typeof STREAMS)[number];

/** Energy is written about once a minute, so it is read as totals and not sample by sample. */
export type SampleStream = Exclude<Stream, 'energy'>;

/** The streams that can be read, each with the start of its readable history (0 if none is told). */
export type Access = Partial<Record<Stream, Instant>>;

export type Availability = 'ready' | 'missing' | 'outdated';

export interface StreamChanges extends Batch {
  deletedIds: string[];
  cursor: string;
}

export interface EnergyTotal {
  /** Of its slice. */
  start: Instant;
  writer: string;
  kcal: number;
}

/** The part of React Native's `Linking` that leads out to a store's own screens. */
export interface SystemLinks {
  openURL(url: string): Promise<unknown>;
  openSettings(): Promise<void>;
}

/** The phone's health store. */
export interface HealthSource {
  store: HealthStore;
  availability(): Promise<Availability>;
  /** Shows the system's permission sheet, if the system is still willing to. */
  requestAccess(): Promise<void>;
  access(): Promise<Access>;
  /**
   * The start of the oldest readable sample in `streams`, or null if there is none. Implemented
   * only by a store that truncates reads without reporting the cutoff in `access`.
   */
  getOldestSampleStart?(streams: Stream[], now: Instant): Promise<Instant | null>;
  /** Every sample that starts in the span. Null when the store refuses history that old. */
  read(stream: SampleStream, span: Span): Promise<Batch | null>;
  /** Each writer's active energy in equal slices of the span. Null as for `read`. */
  readEnergy(span: Span, sliceMin: number): Promise<EnergyTotal[] | null>;
  /** A cursor from which `readChanges` misses nothing written after this call. */
  currentCursor(stream: SampleStream, now: Instant): Promise<string>;
  /** All that changed since the cursor in samples from `since` on. Null if the cursor has expired. */
  readChanges(stream: SampleStream, cursor: string, since: Instant): Promise<StreamChanges | null>;
  /** Whether a failed call only needs repeating later, as when the phone was locked. */
  isPassing(error: unknown): boolean;
  /** Has the store wake the app when these streams change, where it can. None stops it. */
  observe(streams: Stream[], onChange: () => void): Promise<void>;
  /** Opens the place where the user changes access, or gets the store if it is not ready. */
  openSettings(): Promise<void>;
}
