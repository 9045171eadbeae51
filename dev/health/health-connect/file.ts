import type { Instant } from '@dawnline/core/time/zones';
import { Contents, filedSpan } from '../contents';

/** A record as the native side sends it. */
export interface RecordJson {
  time?: string;
  startTime?: string;
  endTime?: string;
  metadata?: { id?: string; dataOrigin?: string };
  samples?: { time: string; beatsPerMinute: number }[];
  distance?: { inKilometers: number };
  energy?: { inKilocalories: number };
}

export function isFrom(origins: readonly string[] | undefined, record: RecordJson): boolean {
  return !origins?.length || origins.includes(record.metadata?.dataOrigin ?? '');
}

export function healthConnectContents(now: () => Instant): Contents<RecordJson> {
  return new Contents<RecordJson>((file) =>
    Object.entries(file).map(([type, records]) => [
      type,
      (records as RecordJson[]).map((record, index) => {
        const id = record.metadata?.id?.length ? record.metadata.id : `${type}-${index}`;
        const { start, end } = filedSpan(
          record.time ?? record.startTime,
          record.time ?? record.endTime,
          now(),
        );
        return { id, start, end, item: { ...record, metadata: { ...record.metadata, id } } };
      }),
    ]),
  );
}
