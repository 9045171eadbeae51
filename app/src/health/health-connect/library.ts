import type { Span } from '@dawnline/core/time/spans';
import type * as Library from 'react-native-health-connect';
import type { NativeRecord } from './map';

/** What the reader uses of `react-native-health-connect`. */
export type HealthConnect = Pick<
  typeof Library,
  | 'aggregateGroupByDuration'
  | 'aggregateRecord'
  | 'getChanges'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'openHealthConnectSettings'
  | 'readRecords'
  | 'requestPermission'
>;

export type RecordOfType<Type extends Library.RecordType> = Library.RecordResult<Type> &
  NativeRecord;

export function between({ start, end }: Span): Library.ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };
}

export function errorCodeOf(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

export async function grantedTypes(library: HealthConnect): Promise<Set<string>> {
  const granted = await library.getGrantedPermissions();
  return new Set(
    granted.flatMap(({ accessType, recordType }) => (accessType === 'read' ? recordType : [])),
  );
}

/** Every page of the records that start in the span. */
export async function readAll<Type extends Library.RecordType>(
  library: HealthConnect,
  type: Type,
  span: Span,
  dataOriginFilter: string[] = [],
): Promise<RecordOfType<Type>[]> {
  const options = { timeRangeFilter: between(span), dataOriginFilter };
  let page = await library.readRecords(type, options);
  const records = [...page.records];
  // The last token is null on Android 14, and an empty string before it.
  while (page.pageToken) {
    page = await library.readRecords(type, { ...options, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records as RecordOfType<Type>[];
}
