import { expect, it } from 'vitest';
import { askWithoutModel } from '../../../../test/support/asking-user';
import { loggedMeal } from '../../../../test/support/log-records';

const meals = (
  [
    ['13T08:00', 'breakfast', 300, 10],
    ['13T08:30', 'breakfast', 100, 10],
    ['13T19:00', 'dinner', 900, 50],
    ['14T10:00', 'snack', 150, 5],
    ['14T16:00', 'snack', 250, 5],
    ['14T21:30', 'dinner', 700, 40],
  ] as const
).map(([time, mealType, kcal, proteinG]) =>
  loggedMeal({
    id: time,
    date: `2026-03-${time.slice(0, 2)}`,
    eatenAt: Date.parse(`2026-03-${time}Z`),
    mealType,
    kcal,
    proteinG,
  }),
);

async function getFirstFigure(question: string) {
  const { text } = await askWithoutModel(question, { meals });
  return /^\D*\*\*(.+?)\*\*/.exec(text)?.[1];
}

it.each([
  ['average dinner calories', '800 kcal'],
  ['protein at dinner last night', '40 g'],
  ['snack calories yesterday', '400 kcal'],
  ['average snack calories per day', '200 kcal'],
  ['biggest meal this week', '900 kcal'],
  ['how many meals over 500 calories', '2'],
  ['when do I usually eat dinner', '20:15'],
  ['how many days did I eat after 9pm', '1'],
  ['what share of my protein came from dinner', '75%'],
  ['what percent of my calories came from protein', '20%'],
])('"%s" is %s', async (question, expected) => {
  expect(await getFirstFigure(question)).toBe(expected);
});

it('merges the breakfast entries of one date', async () => {
  expect(await getFirstFigure('average breakfast calories')).toBe('400 kcal');
});

it('counts each snack separately', async () => {
  expect(await getFirstFigure('how many snacks yesterday')).toBe('2');
});

it('counts a meal as skipped only on a date with another meal logged', async () => {
  expect(await getFirstFigure('how many days did I skip breakfast')).toBe('1');
});

it.each(['calories at lunch yesterday', 'how many meals today'])(
  'reports missing data, not zero: "%s"',
  async (question) => {
    expect(await askWithoutModel(question, { meals })).toMatchObject({
      outcome: 'unavailable',
      text: expect.stringMatching(/^You logged no /),
    });
  },
);

it('gives each macro as a share of calories in a macro split', async () => {
  const meal = loggedMeal({ date: '2026-03-14', kcal: 800, proteinG: 40, carbsG: 70, fatG: 40 });
  const { text } = await askWithoutModel('my macro split yesterday', { meals: [meal] });
  expect(text.replaceAll('**', '')).toContain('20% protein, 35% carbs and 45% fat');
});
