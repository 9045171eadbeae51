import type { Changes, RecordOf } from '@dawnline/core/records/collections';
import type { Envelope } from '@dawnline/core/records/fields';
import { settingsFrom, type Settings } from '@dawnline/core/records/settings';
import type { SummaryRecords } from '@dawnline/core/summaries/derive';
import { inputRange, SUMMARY_COLLECTIONS } from '@dawnline/core/summaries/reach';
import { indexById } from '@dawnline/core/sync/changes';
import { isInRange, type DateRange } from '@dawnline/core/time/days';
import { sql } from 'drizzle-orm';
import type { Executor } from '../db/database';
import { readCollections, type RecordFilters } from './read-records';

interface SummaryInput {
  range: DateRange;
  settings: Settings;
  records: SummaryRecords;
}

function getInputDates(collection: keyof SummaryRecords, range: DateRange): DateRange {
  return collection === 'meals' ? range : inputRange(range);
}

function mergeLiveRecords<T extends Envelope>(stored: T[] = [], changed: T[] = []): T[] {
  return [...indexById([...stored, ...changed]).values()].filter(({ deleted }) => !deleted);
}

/** What each range's summaries will rest on once the changes are stored, which saves reading them back. */
export async function readSummaryInputs(
  tx: Executor,
  userId: string,
  changes: Changes,
  ranges: readonly DateRange[],
): Promise<SummaryInput[]> {
  const inputs: SummaryInput[] = [];
  for (const range of ranges) {
    const filters: RecordFilters = { settings: sql`not deleted` };
    for (const collection of SUMMARY_COLLECTIONS) {
      const { from, to } = getInputDates(collection, range);
      filters[collection] = sql`not deleted and date between ${from} and ${to}`;
    }
    const stored = await readCollections(tx, userId, filters);

    const records: SummaryRecords = {};
    for (const collection of SUMMARY_COLLECTIONS) {
      const dates = getInputDates(collection, range);
      const liveRecords = mergeLiveRecords<RecordOf<typeof collection>>(
        stored[collection],
        changes[collection],
      );
      Object.assign(records, {
        [collection]: liveRecords.filter(({ date }) => isInRange(date, dates)),
      });
    }
    const settings = settingsFrom(mergeLiveRecords(stored.settings, changes.settings));
    inputs.push({ range, settings, records });
  }
  return inputs;
}
