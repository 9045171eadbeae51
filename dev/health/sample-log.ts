import type { Span } from '@dawnline/core/time/spans';
import sortedIndexBy from 'lodash/sortedIndexBy.js';

export interface Entry<Item> extends Span {
  id: string;
  item: Item;
}

export interface ChangePage<Item> {
  written: Entry<Item>[];
  deletedIds: string[];
  position: number;
  hasMore: boolean;
}

/** One type's samples in a store, found by time or by the order in which they changed. */
export class SampleLog<Item> {
  private readonly entries = new Map<string, Entry<Item>>();
  /** A write, or the id of a deletion. */
  private readonly changes: (Entry<Item> | string)[] = [];
  private byStart: Entry<Item>[] = [];
  private longest = 0;

  get position(): number {
    return this.changes.length;
  }

  get oldestFirst(): readonly Entry<Item>[] {
    return this.byStart;
  }

  change(written: Entry<Item>[], deletedIds: readonly string[] = []): void {
    for (const id of deletedIds) if (this.entries.delete(id)) this.changes.push(id);
    for (const entry of written) {
      this.entries.set(entry.id, entry);
      this.changes.push(entry);
      this.longest = Math.max(this.longest, entry.end - entry.start);
    }
    this.byStart = [...this.entries.values()].sort((a, b) => a.start - b.start);
  }

  holds(entry: Entry<Item>): boolean {
    return this.entries.get(entry.id) === entry;
  }

  startingIn({ start, end }: Span, limit = Infinity): Entry<Item>[] {
    const indexOf = (at: number): number =>
      sortedIndexBy<{ start: number }>(this.byStart, { start: at }, 'start');
    const startIndex = indexOf(start);
    return this.byStart.slice(startIndex, Math.min(indexOf(end), startIndex + limit));
  }

  overlapping({ start, end }: Span): Entry<Item>[] {
    return this.startingIn({ start: start - this.longest, end }).filter(
      (entry) => entry.end >= start,
    );
  }

  changesFrom(
    position: number,
    limit: number,
    isWanted: (entry: Entry<Item>) => boolean,
  ): ChangePage<Item> {
    const written: Entry<Item>[] = [];
    const deletedIds: string[] = [];
    while (position < this.changes.length && written.length + deletedIds.length < limit) {
      const change = this.changes[position++];
      if (typeof change === 'string') deletedIds.push(change);
      else if (change && isWanted(change)) written.push(change);
    }
    return { written, deletedIds, position, hasMore: position < this.changes.length };
  }
}
