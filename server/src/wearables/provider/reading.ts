import type { HealthDrafts } from '@dawnline/core/records/collections';
import type { Notice } from '@dawnline/core/records/connection';
import { ZodError, type z } from 'zod';

/** What a mapper makes of a provider's items. */
export interface Reading extends HealthDrafts {
  /** Ids of records that the provider says are gone. */
  removed: string[];
  /** Ids of items that are there but yield no record. Their absence deletes nothing. */
  spared: string[];
  /** How many items could not be understood. */
  malformed: number;
  notice?: Notice;
  /** A change to the grant itself: its end, or its new scopes. */
  access?: 'ended' | string[];
}

/** Joins readings in order, so that the last word on each id stands. */
export function combine(parts: readonly Partial<Reading>[]): Reading {
  const removed = new Set<string>();
  for (const { sleep = [], vitals = [], workouts = [], ...part } of parts) {
    for (const id of part.removed ?? []) removed.add(id);
    for (const { id } of [...sleep, ...vitals, ...workouts]) removed.delete(id);
  }
  const latest = <T extends { id: string }>(records: T[]): T[] =>
    [...new Map(records.map((record) => [record.id, record])).values()].filter(
      ({ id }) => !removed.has(id),
    );
  return {
    sleep: latest(parts.flatMap(({ sleep }) => sleep ?? [])),
    vitals: latest(parts.flatMap(({ vitals }) => vitals ?? [])),
    workouts: latest(parts.flatMap(({ workouts }) => workouts ?? [])),
    removed: [...removed],
    spared: parts.flatMap(({ spared }) => spared ?? []),
    malformed: parts.reduce((count, { malformed = 0 }) => count + malformed, 0),
    notice: parts.findLast(({ notice }) => notice)?.notice,
    access: parts.findLast(({ access }) => access)?.access,
  };
}

/** Maps item by item. One that fits neither its schema nor our records is counted and left out. */
export function mapEach<Item>(
  items: readonly unknown[],
  schema: z.ZodType<Item>,
  map: (item: Item) => Partial<Reading>,
): Reading {
  return combine(
    items.map((item) => {
      try {
        return map(schema.parse(item));
      } catch (error) {
        if (error instanceof ZodError) return { malformed: 1 };
        throw error;
      }
    }),
  );
}

export function wellFormed<Item>(items: readonly unknown[], schema: z.ZodType<Item>): Item[] {
  return items.flatMap((item) => {
    const parsed = schema.safeParse(item);
    return parsed.success ? [parsed.data] : [];
  });
}
