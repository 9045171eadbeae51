import { MINUTE_MS } from '@dawnline/core/time/days';
import type { Span } from '@dawnline/core/time/spans';
import difference from 'lodash/difference.js';
import range from 'lodash/range.js';
import type { Permission, ReadRecordsOptions } from 'react-native-health-connect';
import type { HealthConnect } from '@/health/health-connect/library';
import type { Contents } from '../contents';
import { HISTORY_PERMISSION, askOwner, historyBound, natively, type Phone } from '../phone';
import type { Entry } from '../sample-log';
import { aggregateOf } from './aggregates';
import { isFrom, type RecordJson } from './file';

const PAGE_SIZE = 1000;
const SDK_STATUS = { missing: 1, outdated: 2, ready: 3 };
const REFUSALS_BEFORE_SILENCE = 2;

function rejection(code: string): Error {
  return Object.assign(new Error(`Health Connect refused the call: ${code}`), { code });
}

/** Stands in for `react-native-health-connect`, acting as its native side does where the types differ. */
export function healthConnectLibrary(phone: Phone, contents: Contents<RecordJson>): HealthConnect {
  const state = phone.state.getState;
  let isInitialized = false;

  // The library's types follow from the record type, which JSON cannot promise: hence `never`.
  const withClient = (call: () => unknown): Promise<never> =>
    natively(() => {
      if (!isInitialized) throw rejection('CLIENT_NOT_INITIALIZED');
      return call() as never;
    });

  function checkReadable(type: string): void {
    if (state().isLocked) throw rejection('UNDERLYING_ERROR');
    if (!state().granted.includes(type)) throw rejection('PERMISSION_ERROR');
  }

  /** Reads, aggregates and upserted changes omit the records that start before this instant. */
  function getHistoryCutoff(): number {
    return historyBound(phone) ?? -Infinity;
  }

  function isAfterCutoff({ start }: Span): boolean {
    return start >= getHistoryCutoff();
  }

  function readableSpan(type: string, filter: ReadRecordsOptions['timeRangeFilter']): Span {
    checkReadable(type);
    const start = 'startTime' in filter ? Date.parse(filter.startTime) : -Infinity;
    const end = 'endTime' in filter ? Date.parse(filter.endTime) : Infinity;
    if (!(start < end)) throw rejection('ARGUMENT_VALIDATION_ERROR');
    // Google's guide documents an error. Android 14's source raises none; older systems may.
    if (state().isOlderSystem && start < getHistoryCutoff()) throw rejection('PERMISSION_ERROR');
    return { start, end };
  }

  /** The first `limit` readable records that start in `span`, in ascending order. */
  function findRecords(
    type: string,
    span: Span,
    limit: number,
    origins: string[] = [],
  ): Entry<RecordJson>[] {
    const log = contents.of(type);
    const truncatedSpan = { ...span, start: Math.max(span.start, getHistoryCutoff()) };
    if (origins.length === 0) return log.startingIn(truncatedSpan, limit);
    return log
      .startingIn(truncatedSpan)
      .filter(({ item }) => isFrom(origins, item))
      .slice(0, limit);
  }

  function aggregate(type: string, span: Span, origins?: string[]): { dataOrigins: string[] } {
    const entries = contents
      .of(type)
      .overlapping(span)
      .filter(isAfterCutoff)
      .filter(({ item }) => isFrom(origins, item));
    return aggregateOf(type, entries, span);
  }

  const reportedPermissions = (): Permission[] =>
    difference(state().granted, [HISTORY_PERMISSION]).map(
      (recordType) => ({ accessType: 'read', recordType }) as Permission,
    );

  return {
    getSdkStatus: () => natively(() => SDK_STATUS[state().availability]),
    initialize: () =>
      natively(() => {
        if (state().availability !== 'ready') throw rejection('SERVICE_UNAVAILABLE');
        return (isInitialized = true);
      }),
    openHealthConnectSettings: () => phone.open('settings'),

    getGrantedPermissions: () => withClient(reportedPermissions),
    requestPermission: (wanted) =>
      withClient(async () => {
        const types = difference<string>(
          wanted.map(({ recordType }) => recordType),
          state().granted,
        );
        if (types.length > 0 && state().refusals < REFUSALS_BEFORE_SILENCE)
          await askOwner(phone, types);
        return reportedPermissions();
      }),

    readRecords: (type, { timeRangeFilter, dataOriginFilter, pageToken, pageSize = PAGE_SIZE }) =>
      withClient(() => {
        const span = readableSpan(type, timeRangeFilter);
        const next = Number(pageToken ?? 0) + pageSize;
        const found = findRecords(type, span, next + 1, dataOriginFilter);
        const lastToken = state().isOlderSystem ? '' : null;
        return {
          records: found.slice(next - pageSize, next).map(({ item }) => item),
          pageToken: next < found.length ? String(next) : lastToken,
        };
      }),

    aggregateRecord: ({ recordType, timeRangeFilter, dataOriginFilter }) =>
      withClient(() =>
        aggregate(recordType, readableSpan(recordType, timeRangeFilter), dataOriginFilter),
      ),

    aggregateGroupByDuration: ({
      recordType,
      timeRangeFilter,
      timeRangeSlicer,
      dataOriginFilter,
    }) =>
      withClient(() => {
        const span = readableSpan(recordType, timeRangeFilter);
        const sliceMs = timeRangeSlicer.length * MINUTE_MS;
        return range(span.start, span.end, sliceMs)
          .map((start) => ({
            startTime: new Date(start).toISOString(),
            endTime: new Date(start + sliceMs).toISOString(),
            result: aggregate(recordType, { start, end: start + sliceMs }, dataOriginFilter),
          }))
          .filter(({ result }) => result.dataOrigins.length > 0);
      }),

    getChanges: ({ changesToken, recordTypes: [asked = ''] = [] }) =>
      withClient(() => {
        const cursor = contents.readCursor(
          changesToken ?? contents.cursorAt(asked, contents.of(asked).position),
        );
        if (!cursor) {
          return {
            upsertionChanges: [],
            deletionChanges: [],
            nextChangesToken: '',
            hasMore: false,
            changesTokenExpired: true,
          };
        }
        const { type: recordType, position } = cursor;
        checkReadable(recordType);
        const page = contents.of(recordType).changesFrom(position, PAGE_SIZE, isAfterCutoff);
        return {
          upsertionChanges: page.written.map(({ item }) => ({ record: { ...item, recordType } })),
          deletionChanges: page.deletedIds.map((recordId) => ({ recordId })),
          nextChangesToken: contents.cursorAt(recordType, page.position),
          hasMore: page.hasMore,
          changesTokenExpired: false,
        };
      }),
  };
}
