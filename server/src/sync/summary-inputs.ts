import type { Changes, RecordOf } from '@dawnline/core/records/collections';
import type { Envelope } from '@dawnline/core/records/fields';
import { settingsFrom, type Settings } from '@dawnline/core/records/settings';
import type { SummaryRecords } from '@dawnline/core/summaries/derive';
import { inputRange, SUMMARY_COLLECTIONS } from '@dawnline/core/summaries/reach';
import { indexById } from '@dawnline/core/sync/changes';
import { isInRange, type DateRange } from '@dawnline/core/time/days';
import type { Executor } from '../db/database';
import { readRecords } from './read-records';

interface SummaryInput {
  range: DateRange;
  settings: Settings;
  records: SummaryRecords;
}

function liveAfter<T extends Envelope>(stored: T[], changed: T[] = []): T[] {
  return [...indexById([...stored, ...changed]).values()].filter(({ deleted }) => !deleted);
}

/** What each range's summaries will rest on once the changes are stored, which saves reading them back. */
export async function summaryInputsAfter(
  tx: Executor,
  userId: string,
  changes: Changes,
  ranges: readonly DateRange[],
): Promise<SummaryInput[]> {
  if (ranges.length === 0) return [];
  const settings = settingsFrom(
    liveAfter(await readRecords(tx, userId, 'settings'), changes.settings),
  );
  const inputs: SummaryInput[] = [];
  for (const range of ranges) {
    const records: SummaryRecords = {};
    for (const collection of SUMMARY_COLLECTIONS) {
      const reach = collection === 'meals' ? range : inputRange(range);
      const stored = await readRecords(tx, userId, collection, reach);
      const live = liveAfter<RecordOf<typeof collection>>(stored, changes[collection]);
      Object.assign(records, { [collection]: live.filter(({ date }) => isInRange(date, reach)) });
    }
    inputs.push({ range, settings, records });
  }
  return inputs;
}
