import type { Span } from '@dawnline/core/time/spans';
import type { DeletedSample } from '@kingstinct/react-native-healthkit';
import type { SampleFilter } from '@/health/healthkit/library';
import type { Contents } from '../contents';
import { historyBound, type Phone } from '../phone';
import type { Entry } from '../sample-log';
import type { SampleJson } from './file';

export interface Query {
  limit?: number;
  filter?: SampleFilter;
  anchor?: string;
  unit?: string;
}

interface Queries {
  /** Newest first. */
  list: (type: string, query: Query) => Entry<SampleJson>[];
  page: (
    type: string,
    query: Query,
  ) => { entries: Entry<SampleJson>[]; deletedSamples: DeletedSample[]; newAnchor: string };
}

/** iOS 27 is the first to let the user limit history. */
export function earliestAuthorized(phone: Phone): number | null {
  return phone.state.getState().isOlderSystem ? null : historyBound(phone);
}

function spanOf({ filter }: Query): Span {
  const { startDate, endDate } = filter?.date ?? {};
  return { start: startDate?.getTime() ?? -Infinity, end: endDate?.getTime() ?? Infinity };
}

function limitOf({ limit = 0 }: Query): number {
  return limit > 0 ? limit : Infinity;
}

export function queriesOn(phone: Phone, contents: Contents<SampleJson>): Queries {
  /** A refused type gives no samples and no error. */
  function visibleFrom(type: string): number {
    const { asked, granted, isLocked } = phone.state.getState();
    if (!asked.includes(type))
      throw new Error('Error Domain=com.apple.healthkit Code=5 "Authorization not determined"');
    if (isLocked)
      throw new Error(
        'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"',
      );
    return granted.includes(type) ? (earliestAuthorized(phone) ?? -Infinity) : Infinity;
  }

  return {
    list(type, query) {
      const from = visibleFrom(type);
      const log = contents.of(type);
      const find = query.filter?.date?.strictStartDate ? 'startingIn' : 'overlapping';
      const found = query.filter ? log[find](spanOf(query)) : log.oldestFirst;
      return found
        .slice(-limitOf(query))
        .filter(({ start }) => start >= from)
        .reverse();
    },

    page(type, query) {
      const cursor = query.anchor ? contents.readCursor(query.anchor) : { position: 0 };
      if (!cursor) throw new Error(`Invalid base64 string: ${query.anchor}`);
      const from = visibleFrom(type);
      const span = spanOf(query);
      const log = contents.of(type);
      const { written, deletedIds, position } = log.changesFrom(
        cursor.position,
        limitOf(query),
        (entry) =>
          entry.end >= span.start &&
          entry.start >= from &&
          entry.start < span.end &&
          log.holds(entry),
      );
      return {
        entries: written,
        deletedSamples: deletedIds.map((uuid) => ({ uuid })),
        newAnchor: contents.cursorAt(type, position),
      };
    },
  };
}
