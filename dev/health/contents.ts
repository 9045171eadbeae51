import { instantSchema } from '@dawnline/core/records/fields';
import type { Span } from '@dawnline/core/time/spans';
import { max, min } from 'simple-statistics';
import { z } from 'zod';
import { SampleLog, type Entry } from './sample-log';

/** Anything but an object becomes an empty item, which the reader skips and counts. */
const itemSchema = z.record(z.string(), z.unknown()).catch({});

/** Each kind of data with its items, as the library gives them but with dates as ISO text. */
export const healthFileSchema = z.record(z.string(), z.array(itemSchema).catch([]));
export type HealthFile = Record<string, readonly object[]>;

/** Times for filing an item. A malformed one is filed by whichever time it has, to be read and skipped. */
export function filedSpan(startText: unknown, endText: unknown, now: number): Span {
  const [start, end] = [Date.parse(String(startText)), Date.parse(String(endText))];
  return { start: start || end || now, end: end || start || now };
}

/** What a store holds, by type, and the cursors into its changes. */
export class Contents<Item> {
  private readonly logs = new Map<string, SampleLog<Item>>();
  private readonly listeners = new Set<(type: string) => void>();

  /** Cursors of any other `edition` have expired. */
  constructor(
    private readonly fileEntries: (file: HealthFile) => [type: string, entries: Entry<Item>[]][],
    public edition = 'first',
  ) {}

  of(type: string): SampleLog<Item> {
    const log = this.logs.get(type) ?? new SampleLog<Item>();
    this.logs.set(type, log);
    return log;
  }

  private entries(): Entry<Item>[] {
    return [...this.logs.values()].flatMap((log) => log.oldestFirst);
  }

  ids(): string[] {
    return this.entries().map(({ id }) => id);
  }

  /** From the first start to the last, among those that a record can have. Null with none. */
  span(): Span | null {
    const times = this.entries().flatMap(({ start }) => instantSchema.safeParse(start).data ?? []);
    return times.length > 0 ? { start: min(times), end: max(times) } : null;
  }

  /** Deletes, then writes. An item with a known id replaces the earlier one. */
  change(file: HealthFile, deletedIds: readonly string[] = []): void {
    const written = new Map(this.fileEntries(file));
    for (const type of new Set([...this.logs.keys(), ...written.keys()])) {
      const log = this.of(type);
      const before = log.position;
      log.change(written.get(type) ?? [], deletedIds);
      if (log.position > before) for (const listener of this.listeners) listener(type);
    }
  }

  subscribe(listener: (type: string) => void): () => boolean {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  cursorAt(type: string, position: number): string {
    return [type, position, this.edition].join('|');
  }

  readCursor(cursor: string): { type: string; position: number } | null {
    const [type = '', position, edition] = cursor.split('|');
    const isValid = edition === this.edition && Number(position) <= this.of(type).position;
    return isValid ? { type, position: Number(position) } : null;
  }
}
