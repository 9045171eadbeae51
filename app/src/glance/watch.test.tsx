import { readFileSync } from 'node:fs';
import { emptySummary } from '@dawnline/core/summaries/daily-summary';
import { signedOutSnapshot, snapshotOf } from './take-snapshot';
import { watchSurface } from './watch';

const swift = readFileSync(require.resolve('../../targets/_shared/Glance.swift'), 'utf8');

/** Matches what Swift's JSONDecoder needs in order to make a value of this type. */
function decodableAs(type: string): unknown {
  if (type === 'String') return expect.any(String);
  if (type === 'Double') return expect.any(Number);
  if (type.startsWith('[')) return expect.arrayContaining([decodableAs(type.slice(1, -1))]);
  const [, body] = new RegExp(`struct ${type}: Decodable.*\\{([^}]+)`).exec(swift)!;
  const fields = body
    .trim()
    .split('\n')
    .map((line) => /let (\w+): (\S+)/.exec(line)!);
  return expect.objectContaining(
    Object.fromEntries(fields.map(([, name, fieldType]) => [name, decodableAs(fieldType)])),
  );
}

test.each([
  ['a morning', snapshotOf({ ...emptySummary('2026-03-10', 0), recovery: 78, hrv: 64 }, 'UTC')],
  ['a sign-out', signedOutSnapshot()],
])('the watch’s Swift can decode %s', (_, snapshot) => {
  const updateApplicationContext = jest.fn();
  watchSurface({ updateApplicationContext, watchEvents: { on: jest.fn() } })(snapshot);

  const [, key] = /static let key = "(\w+)"/.exec(swift)!;
  const [context] = updateApplicationContext.mock.lastCall;
  expect(JSON.parse(context[key])).toEqual(decodableAs('GlanceSnapshot'));
});
