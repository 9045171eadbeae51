import { openStore } from '@/data/store/store';
import type { ImportContext } from '@/health/import/context';
import { createImporter, type Importer } from '@/health/import/importer';
import type { HealthStore } from '@/health/source';
import { connectSqlite } from '../device/node-sqlite';
import { willingPhone, type Phone } from './phone';
import { healthStandIn, type HealthStandIn } from './stand-in';

export interface ReadingDevice extends HealthStandIn, ImportContext {
  phone: Phone;
  importer: Importer;
  /** Reads what is new, and all of the history that is left. */
  read: () => Promise<void>;
}

/** A phone in Node: the real reader, importer and database, over a stand-in store. */
export async function readingDevice(
  kind: HealthStore,
  given: Pick<ImportContext, 'now' | 'timeZone'> &
    Partial<Pick<ImportContext, 'store' | 'deviceId'>>,
): Promise<ReadingDevice> {
  const { now, timeZone, deviceId = 'phone' } = given;
  const phone = willingPhone(now);
  const store = given.store ?? (await openStore(connectSqlite(), { deviceId, now }));
  const context = { ...healthStandIn(kind, phone), store, deviceId, now, timeZone };
  const importer = createImporter(context);
  return { ...context, phone, importer, read: () => importer.readNew().then(importer.readHistory) };
}
