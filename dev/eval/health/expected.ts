import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Score } from '../score';

/** Each file that a folder's expected.json names, with its text. None where they are absent. */
export function expectedFiles<Expected>(
  folder: string,
): { name: string; text: string; expected: Expected }[] {
  const index = join(folder, 'expected.json');
  if (!existsSync(index)) return [];
  return Object.entries(JSON.parse(readFileSync(index, 'utf8')) as Record<string, Expected>)
    .filter(([name]) => existsSync(join(folder, name)))
    .map(([name, expected]) => ({
      name,
      expected,
      text: readFileSync(join(folder, name), 'utf8'),
    }));
}

type Figure = number | null | undefined;

/** A line about a figure that is off, or none. A figure that is not expected is not compared. */
export function difference(
  what: string,
  ours: Figure,
  expected: Figure,
  tolerance: number,
): string[] {
  if (expected === undefined) return [];
  const agrees =
    ours == null || expected === null
      ? (ours ?? null) === expected
      : Math.abs(ours - expected) <= tolerance;
  return agrees ? [] : [`${what}: ${ours ?? 'none'}, expected ${expected ?? 'none'}`];
}

/** Each row is one item's differences. No rows, no score. */
export function matchScore(name: string, noun: string, rows: string[][]): Score[] {
  if (rows.length === 0) return [];
  const matching = rows.filter((row) => row.length === 0).length;
  return [
    {
      name,
      result: `${matching} of ${rows.length} ${noun} match`,
      passed: matching === rows.length,
      details: rows.flat(),
    },
  ];
}
