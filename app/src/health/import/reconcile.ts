import type { RecordOf } from '@dawnline/core/records/collections';
import type { Draft } from '@dawnline/core/records/fields';
import { indexById } from '@dawnline/core/sync/changes';
import { dateInZone, offsetInZone, type Instant } from '@dawnline/core/time/zones';
import isEqual from 'lodash/isEqual.js';
import { recordsFrom, type KnownZones, type RecordContext } from '../records';
import type { Sample } from '../samples';
import type { HealthStore } from '../source';
import { figureCount } from '../workout-figures';
import { CUTOFF_MARGIN_MS } from './history-cutoff';

export type Stored = RecordOf<Sample['kind']>;
type Built = Draft<Stored>;

interface Identity {
  id: string;
  writer: string;
  start?: number | null;
  end?: number | null;
}

export interface Reader {
  store: HealthStore;
  deviceId: string;
  timeZone: string;
  /** Samples that start before this instant may be missing from the read. */
  completeFrom: Instant;
}

interface Revision {
  kind: Sample['kind'];
  before: Sample[];
  after: Sample[];
  /** The account's live records from this kind of store, around the same time. */
  stored: Stored[];
}

/** Finds the versions of a record. A night's id moves with its start, so nights go by overlap. */
function versionFinder<T extends Identity>(
  kind: Sample['kind'],
  records: T[],
): (of: Identity) => T[] {
  if (kind === 'sleep') {
    return ({ writer, start, end }) =>
      records.filter(
        (other) =>
          other.writer === writer &&
          Number(other.start) < Number(end) &&
          Number(start) < Number(other.end),
      );
  }
  const byId = new Map(records.map((record) => [record.id, [record]]));
  return ({ id }) => byId.get(id) ?? [];
}

/** The offsets at which a record was stored, if the device has left that zone since. */
function zonesFor(stored: Stored | undefined, timeZone: string): KnownZones {
  const here = { startZone: timeZone, endZone: timeZone };
  if (!stored) return here;
  const at = 'recordedAt' in stored ? stored.recordedAt : stored.start;
  const [startZone, endZone] =
    'offsetMin' in stored
      ? [stored.offsetMin, stored.offsetMin]
      : [stored.startOffsetMin, stored.endOffsetMin];
  if (at === null || startZone === null || endZone === null) return here;
  return startZone === offsetInZone(at, timeZone) ? here : { startZone, endZone };
}

/** Grows from version to version. A day's total rises, and a reading comes to span more time. */
function fullness(record: Built): number {
  if ('asleepMin' in record) return record.asleepMin;
  if ('value' in record) return record.recordedAt ?? record.value;
  return figureCount(record);
}

function isSingleReading(record: Built): boolean {
  return 'recordedAt' in record && record.recordedAt !== null;
}

function contextOf(
  storedVersions: (of: Identity) => Stored[],
  { store, timeZone }: Reader,
): RecordContext {
  return { store, assumedZones: (key) => zonesFor(storedVersions(key)[0], timeZone) };
}

/** The records of these samples that the account holds in no version. */
export function missingRecords(
  { kind, after, stored }: Omit<Revision, 'before'>,
  reader: Reader,
): Built[] {
  const storedVersions = versionFinder(kind, stored);
  return recordsFrom(after, contextOf(storedVersions, reader))[kind].filter(
    (record) => storedVersions(record).length === 0,
  );
}

/** What to write when a stretch of this device's samples changes from `before` to `after`. */
export function reconcile(
  { kind, before, after, stored }: Revision,
  reader: Reader,
): { saves: Built[]; removedIds: string[]; skippedIds: string[] } {
  const storedVersions = versionFinder(kind, stored);
  const context = contextOf(storedVersions, reader);
  const { skippedIds, ...rebuilt } = recordsFrom(after, context);
  const earlier = indexById<Built>(recordsFrom(before, context)[kind]);
  const current = indexById<Built>(rebuilt[kind]);
  const earlierVersions = versionFinder(kind, [...earlier.values()]);

  // A tablet's copy of the store can lag, and half a night must not replace the phone's whole one.
  const knowsMore = (rival: Stored, record: Built): boolean =>
    rival.updatedBy !== reader.deviceId &&
    [record, ...earlierVersions(rival)].every((own) => fullness(own) < fullness(rival));

  // A record at the history cutoff may be partial, so it replaces only a less full version.
  const lastPartialDate = dateInZone(reader.completeFrom + CUTOFF_MARGIN_MS, reader.timeZone);
  const mayTruncate = (rival: Stored, record: Built): boolean =>
    record.date <= lastPartialDate &&
    !isSingleReading(record) &&
    fullness(record) <= fullness(rival);

  const saves: Built[] = [];
  const removed = new Set(earlier.keys());
  const standing = new Set(current.keys());
  for (const record of current.values()) {
    if (isEqual(record, earlier.get(record.id))) continue;
    const rivals = storedVersions(record);
    const yields = rivals.some((rival) => knowsMore(rival, record) || mayTruncate(rival, record));
    if (!yields) saves.push(record);
    for (const { id } of rivals) (yields ? standing : removed).add(id);
  }
  return { saves, removedIds: [...removed].filter((id) => !standing.has(id)), skippedIds };
}
