import { clusterSpans, type Span } from '@dawnline/core/time/spans';
import { localDateAt } from '@dawnline/core/time/zones';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { recordsIn } from '@/data/store/record-queries';
import type { Transaction } from '@/data/store/store';
import { idPrefix } from '../records';
import { MAX_SESSION_MS, type Batch, type Sample } from '../samples';
import type { Stream } from '../source';
import type { WindowRead } from '../windows';
import { missingRecords, reconcile, type Reader, type Stored } from './reconcile';
import { noteSkipped, replaceSamples, samplesById, samplesStartingIn } from './sample-queries';

/** Far enough around these samples to hold every night that one of them is part of. */
function surroundings(samples: Sample[]): Span {
  return {
    start: (minBy(samples, ({ start }) => start)?.start ?? 0) - MAX_SESSION_MS,
    end: (maxBy(samples, ({ end }) => end)?.end ?? 0) + MAX_SESSION_MS,
  };
}

function idsOf(samples: Sample[]): string[] {
  return samples.map(({ id }) => id);
}

function kindOf(stream: Stream): Sample['kind'] {
  return stream === 'sleep' || stream === 'workouts' ? stream : 'vitals';
}

async function storedIn(
  tx: Transaction,
  { store }: Reader,
  kind: Sample['kind'],
  span: Span,
): Promise<Stored[]> {
  const dates = { from: localDateAt(span.start, 0), to: localDateAt(span.end, 0) };
  return (await recordsIn(tx, kind, dates)).filter(({ id }) => id.startsWith(idPrefix(store)));
}

/** Samples that are held already make no change, yet another device may have removed their records. */
export async function restoreRecords(
  tx: Transaction,
  reader: Reader,
  stream: Stream,
  { samples, covered }: WindowRead,
): Promise<void> {
  const span = { start: covered.start - MAX_SESSION_MS, end: covered.end };
  const readIds = new Set(idsOf(samples));
  const held = (await samplesStartingIn(tx, stream, span)).filter(({ id }) => readIds.has(id));
  if (held.length === 0) return;
  const kind = kindOf(stream);
  const stored = await storedIn(tx, reader, kind, surroundings(held));
  await tx.save({ [kind]: missingRecords({ kind, after: held, stored }, reader) });
}

/** Stores what differs from the samples held, and rebuilds the records it touches. True if any did. */
export async function applyChanges(
  tx: Transaction,
  reader: Reader,
  stream: Stream,
  changes: Batch & { deletedIds: string[] },
): Promise<boolean> {
  await noteSkipped(tx, changes.skippedIds);
  const named = idsOf(changes.samples).concat(changes.deletedIds);
  const outgoing = new Map((await samplesById(tx, stream, named)).map((held) => [held.id, held]));
  const incoming = new Set<Sample>();
  for (const sample of changes.samples) {
    if (isEqual(sample, outgoing.get(sample.id))) outgoing.delete(sample.id);
    else incoming.add(sample);
  }
  if (outgoing.size + incoming.size === 0) return false;

  const kind = kindOf(stream);
  for (const touched of clusterSpans([...outgoing.values(), ...incoming], 2 * MAX_SESSION_MS)) {
    const around = surroundings(touched);
    const before = await samplesStartingIn(tx, stream, around);
    const after = [
      ...before.filter(({ id }) => !outgoing.has(id)),
      ...touched.filter((sample) => incoming.has(sample)),
    ];
    const stored = await storedIn(tx, reader, kind, around);
    const { saves, removedIds, skippedIds } = reconcile({ kind, before, after, stored }, reader);
    await noteSkipped(tx, skippedIds);
    await tx.remove(kind, removedIds);
    await tx.save({ [kind]: saves });
  }
  await replaceSamples(tx, stream, [...outgoing.values()], [...incoming]);
  return true;
}

/**
 * The same for a complete read, where a sample's absence deletes it. That holds only from the first
 * sample returned, since withdrawn or limited access looks just like an empty store.
 */
export async function applyWindow(
  tx: Transaction,
  reader: Reader,
  stream: Stream,
  read: WindowRead,
): Promise<boolean> {
  const { samples, skippedIds, covered } = read;
  if (samples.length + skippedIds.length === 0) return false;
  const firstSampleStart = minBy(samples, ({ start }) => start)?.start ?? covered.end;
  // An energy total starts at midnight, which can precede the history cutoff.
  const start = Math.max(covered.start, firstSampleStart, reader.completeFrom);
  const held = await samplesStartingIn(tx, stream, { start, end: covered.end });
  const absent = new Set(idsOf(held));
  for (const id of idsOf(samples).concat(skippedIds)) absent.delete(id);
  return applyChanges(tx, reader, stream, { ...read, deletedIds: [...absent] });
}
