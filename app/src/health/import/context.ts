import { DAY_MS } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';
import { localDateAt } from '@dawnline/core/time/zones';
import type { DataServices } from '@/data/data-services';
import type { Account } from '@/data/session/account';
import type { Transaction } from '@/data/store/store';
import type { HealthSource, Stream } from '../source';
import { readWindow, type WindowRead } from '../windows';
import { connectionsOf } from './connections';
import { HEALTH_TOPIC, healthState, type HealthState } from './state';

/** What reading a health store into an account takes. */
export interface ImportContext
  extends Pick<Account, 'store' | 'deviceId'>, Pick<DataServices, 'now' | 'timeZone'> {
  source: HealthSource;
}

/** Null disconnects. */
export async function saveState(
  tx: Transaction,
  { deviceId }: ImportContext,
  state: HealthState | null,
): Promise<void> {
  await (state ? healthState.write(tx, state) : healthState.clear(tx));
  await tx.save({ connections: connectionsOf(state, deviceId) });
  tx.touch(HEALTH_TOPIC);
}

/** Reads a window, with the days that have an energy total kept where they were. */
export async function readAsStored(
  { source, store, timeZone }: ImportContext,
  stream: Stream,
  span: Span,
): Promise<WindowRead | null> {
  if (stream !== 'energy') return readWindow(source, stream, span, { timeZone: timeZone() });
  const days = await store.read((sql) =>
    sql.all<{ date: string; offsetMin: number | null }>(
      `select date, body ->> 'offsetMin' as offsetMin from records
       where metric = 'energy' and source = 'healthStore' and date between ? and ?`,
      localDateAt(span.start - 2 * DAY_MS, 0),
      localDateAt(span.end + 2 * DAY_MS, 0),
    ),
  );
  const storedOffsets = new Map(days.map(({ date, offsetMin }) => [date, offsetMin]));
  return readWindow(source, stream, span, { timeZone: timeZone(), storedOffsets });
}
