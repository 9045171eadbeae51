import type { Stream, StreamChanges } from '../source';
import type { WindowRead } from '../windows';
import { applyChanges, applyWindow, restoreRecords } from './apply';
import { noteMetrics } from './connections';
import { saveState, type ImportContext } from './context';
import type { HealthState } from './state';

export type StreamRead = [stream: Stream, read: WindowRead | StreamChanges];

/** Saves what was read together with the cursors past it, so neither is ever ahead of the other. */
export function commit(
  context: ImportContext,
  state: HealthState,
  reads: StreamRead[],
  { isHistory = false } = {},
): Promise<void> {
  const { source, deviceId, timeZone, now } = context;
  const { completeFrom } = state;
  const reader = { store: source.store, deviceId, timeZone: timeZone(), completeFrom };
  // A reported edit or deletion is not a result of truncation, so it applies at any age.
  const changesReader = { ...reader, completeFrom: 0 };
  return context.store.transaction(async (tx) => {
    for (const [stream, read] of reads) {
      if (isHistory && 'covered' in read) await restoreRecords(tx, reader, stream, read);
      const isNew =
        'covered' in read
          ? await applyWindow(tx, reader, stream, read)
          : await applyChanges(tx, changesReader, stream, read);
      if (isNew) state.lastChangeAt = now();
      noteMetrics(state, stream, read.samples, now());
    }
    await saveState(tx, context, state);
  });
}
