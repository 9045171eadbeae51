import fc from 'fast-check';
import set from 'lodash/set.js';

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(
    undefined,
    null,
    0,
    -1,
    0.5,
    1e15,
    1e308,
    -1e308,
    Infinity,
    '',
    'NaN',
    '\0',
    '__proto__',
    'x'.repeat(400),
  ),
  fc.constantFrom(
    '0001-01-01T00:00:00+23:59',
    '2099-12-31T00:00:00-18:00',
    '2026-02-30',
    '9999-12-31T23:59',
    'P9999Y',
    'Etc/Unknown',
  ),
);

function pathsIn(value: unknown, path: string[] = []): string[][] {
  const inner = typeof value === 'object' && value ? Object.entries(value) : [];
  return inner
    .slice(0, Array.isArray(value) ? 4 : 16)
    .flatMap(([key, child]) => [[...path, key], ...pathsIn(child, [...path, key])]);
}

/** Copies of sound data with a few values, at any depth, replaced by odd ones. */
export function damaged<T extends object>(sound: T): fc.Arbitrary<T> {
  const damage = fc.tuple(fc.constantFrom(...pathsIn(sound)), oddValue);
  return fc
    .array(damage, { minLength: 1, maxLength: 6 })
    .map((changes) =>
      changes.reduce(
        (copy, [path, value]) => set(copy, path, structuredClone(value)),
        structuredClone(sound),
      ),
    );
}
