import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  LOGGED_AT,
  loggedEntry as entry,
  loggedHabit as habit,
} from '../../../test/support/log-records';
import { nameKey } from '../name-key';
import type { Envelope } from '../records/fields';
import { habitEntrySchema, habitSchema, type Habit, type HabitEntry } from '../records/habit';
import { supersedes } from '../sync/last-write';
import { habitsInMerge, mergeHabits } from './merge';
import { isActive } from './names';

const [MON, TUE, WED] = ['2026-03-02', '2026-03-03', '2026-03-04'] as const;
const drinks = { kind: 'quantity', unit: 'drinks' } as const;
const later = (minutes: number) => ({ updatedAt: LOGGED_AT + minutes * 60_000 });

/** Stores pushes by last write, then the merge's records, each of which must win. */
function account() {
  const habits = new Map<string, Habit>();
  const entries = new Map<string, HabitEntry>();
  const write = <T extends Envelope>(table: Map<string, T>, record: T) => {
    const wins = !table.has(record.id) || supersedes(record, table.get(record.id)!);
    if (wins) table.set(record.id, record);
    return wins;
  };
  return {
    push(pushedHabits: Habit[], habitEntries: HabitEntry[] = []) {
      const pushed = structuredClone({ habits: pushedHabits, habitEntries });
      const needed = habitsInMerge([...habits.values()], pushed);
      const read = [...entries.values()].filter(({ habitId }) => needed.includes(habitId));
      const merged = mergeHabits({ habits: [...habits.values()], habitEntries: read }, pushed);
      pushed.habits.forEach((record) => write(habits, record));
      pushed.habitEntries.forEach((record) => write(entries, record));
      for (const one of merged.habits) expect(write(habits, habitSchema.parse(one))).toBe(true);
      for (const one of merged.habitEntries) {
        expect(write(entries, habitEntrySchema.parse(one))).toBe(true);
      }
      return { ...merged, needed };
    },
    names: () => [...habits.values()].filter(isActive).map(({ name }) => name),
    logged: () =>
      [...entries.values()]
        .filter(({ deleted }) => !deleted)
        .map(({ id, amount }) => (amount === null ? id : `${id}=${amount}`))
        .sort(),
  };
}

function mergedAccount() {
  const user = account();
  user.push([habit('b', 'alcohol ', { createdAt: LOGGED_AT + 1 })], [entry('b', TUE)]);
  user.push([habit('a', 'Alcohol')], [entry('a', MON)]);
  return user;
}

it('merges the same habit made twice into the earlier one, with all its entries', () => {
  const user = mergedAccount();
  expect(user.names()).toEqual(['Alcohol']);
  expect(user.logged()).toEqual([`a:${MON}`, `a:${TUE}`]);
});

it('reads no entries and changes nothing for an ordinary tick', () => {
  const result = mergedAccount().push([], [entry('a', WED)]);
  expect(result).toEqual({ habits: [], habitEntries: [], needed: [] });
});

it('passes on ticks and unticks that arrive after the merge', () => {
  const user = mergedAccount();
  const untick = entry('b', TUE, { deleted: true, updatedAt: LOGGED_AT + 1 });
  user.push([], [entry('b', WED), untick]);
  expect(user.logged()).toEqual([`a:${MON}`, `a:${WED}`]);
});

it('does not bring back an unticked day when the first push is retried', () => {
  const user = mergedAccount();
  user.push([], [entry('a', TUE, { deleted: true, ...later(5) })]);
  user.push([habit('b', 'alcohol')], [entry('b', TUE)]);
  expect([user.names(), user.logged()]).toEqual([['Alcohol'], [`a:${MON}`]]);
});

it('applies a stale device’s rename or archiving of the merged habit to the survivor', () => {
  const user = mergedAccount();
  user.push([habit('b', 'Drinks', later(1))], [entry('b', WED)]);
  expect([user.names(), user.logged().length]).toEqual([['Drinks'], 3]);
  user.push([habit('b', 'Drinks', { archived: true, ...later(2) })]);
  expect(user.names()).toEqual([]);
});

it('follows a chain of merges', () => {
  const user = mergedAccount();
  user.push([habit('first', 'ALCOHOL', { createdAt: LOGGED_AT - 1 })]);
  user.push([], [entry('b', WED)]);
  expect(user.logged()).toEqual([MON, TUE, WED].map((date) => `first:${date}`));
});

it('numbers the later habit when kind or unit differ, and merges its like into it', () => {
  const user = account();
  user.push([habit('a', 'Alcohol'), habit('b', 'Alcohol', drinks)]);
  user.push([habit('c', 'Alcohol', { ...drinks, unit: 'ml' })]);
  user.push(
    [habit('d', 'alcohol', { ...drinks, unit: 'Drinks' })],
    [entry('d', MON, { amount: 2 })],
  );
  expect(user.names()).toEqual(['Alcohol', 'Alcohol (2)', 'Alcohol (3)']);
  expect(user.logged()).toEqual([`b:${MON}=2`]);
});

it('shortens a long name to fit its number without splitting an emoji', () => {
  const name = `x${'🍷'.repeat(29)}`;
  const user = account();
  user.push([habit('a', name), habit('b', name, drinks)]);
  expect(user.names()[1]).toBe(`x${'🍷'.repeat(27)} (2)`);
});

it.each([
  ['rename', habit('a', 'Beer')],
  ['restore', habit('a', 'Alcohol', { archived: true })],
])('merges when a %s meets a habit that another device made', (_, old) => {
  const user = account();
  user.push([old, habit('b', 'Alcohol')], [entry('a', MON), entry('b', TUE)]);
  expect(user.logged()).toEqual([`a:${MON}`, `b:${TUE}`]);
  user.push([habit('a', 'Alcohol', later(1))]);
  expect([user.names(), user.logged()]).toEqual([['Alcohol'], [`a:${MON}`, `a:${TUE}`]]);
});

it('lets two habits swap names in one push', () => {
  const user = account();
  user.push([habit('a', 'Tea'), habit('b', 'Coffee')]);
  user.push([habit('a', 'Coffee', later(1)), habit('b', 'Tea', later(1))]);
  expect(user.names()).toEqual(['Coffee', 'Tea']);
});

it('takes no device’s word for a merge', () => {
  const user = account();
  const loop = [habit('a', 'Tea', { mergedInto: 'b' }), habit('b', 'Nap', { mergedInto: 'a' })];
  user.push(loop, [entry('a', MON)]);
  expect([user.names(), user.logged()]).toEqual([['Tea', 'Nap'], [`a:${MON}`]]);
});

it('ends with one habit and each day’s last edit, in whatever order devices reconnect', () => {
  const ids = ['a', 'b', 'c', 'd'];
  const edit = fc.record({
    id: fc.constantFrom(...ids),
    date: fc.constantFrom(MON, TUE, WED),
    deleted: fc.boolean(),
  });
  const arrivals = fc.array(edit, { maxLength: 12 }).chain((edits) => {
    const records = [
      ...ids.map((id, i) => habit(id, i % 2 ? 'alcohol' : 'Alcohol', drinks)),
      ...edits.map(({ id, date, deleted }, i) =>
        entry(id, date, { deleted, amount: i, ...later(i) }),
      ),
    ];
    return fc.tuple(
      fc.constant(edits),
      fc.shuffledSubarray(records, { minLength: records.length }),
    );
  });
  fc.assert(
    fc.property(arrivals, ([edits, records]) => {
      const user = account();
      for (const record of records) {
        if ('name' in record) user.push([record]);
        else user.push([], [record]);
      }
      const expected = [MON, TUE, WED].flatMap((date) => {
        const last = edits.findLastIndex((one) => one.date === date);
        return edits[last]?.deleted === false ? [`a:${date}=${last}`] : [];
      });
      expect([user.names().map(nameKey), user.logged()]).toEqual([['ALCOHOL'], expected]);
    }),
    { numRuns: 300 },
  );
});
