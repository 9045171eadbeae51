import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { userDataOf } from '../../../dev/replay/assistant';
import { TODAY, askWithoutModel, steadyHistory } from '../../../test/support/asking-user';
import { untimedSleep, workoutCopy } from '../../../test/support/health-records';
import { loggedHabit, loggedMeal } from '../../../test/support/log-records';
import { startModelServer, type ModelServer } from '../../../test/support/model-server';
import { answerQuestion } from './answer-question';
import { connectModel, fitsContext } from './model/client';
import { planOf } from './plan';

const QUESTION = 'How did my HRV change this week?';
let server: ModelServer;
beforeAll(async () => void (server = await startModelServer()));
beforeEach(() => server.behave('faithful'));
afterAll(() => server.close());

function ask(question: string, options = {}) {
  const {
    records = steadyHistory(),
    settings,
    withheldSources = [],
    earlier,
    timeoutMs = 30_000,
  } = options;
  const model = connectModel({ url: server.url, name: 'small', key: 'k', timeoutMs }, () => {});
  return answerQuestion(
    { model, withheldSources },
    userDataOf(records, TODAY, settings),
    question,
    earlier,
  );
}

it.each(['faithful', 'thinksAloud'] as const)(
  'uses the words of a model that is %s',
  async (way) => {
    await server.behave(way);
    const { text, wordedByAi } = await ask(QUESTION);
    expect(text).toContain('Your HRV averaged **57 ms** over 9–15 Mar.');
    expect(wordedByAi).toBe(true);
  },
);

it('records exactly what was sent, in a form that every server enforces', async () => {
  const { shown } = await ask(QUESTION);
  expect(server.requests).toMatchObject(
    shown.map(({ instructions, input }) => ({
      authorization: 'Bearer k',
      body: {
        model: 'small',
        messages: [{ content: instructions }, { content: input }],
        max_tokens: 700,
        response_format: { json_schema: { schema: { additionalProperties: false } } },
      },
    })),
  );
  expect(shown).toHaveLength(2);
  expect(JSON.stringify(server.requests)).not.toMatch(/\$ref|"tools"/);
});

it.each([
  'inventsNumber',
  'inventsDate',
  'inventsWorkout',
  'flipsDirection',
  'diagnoses',
  'addsImage',
  'brokenJson',
  'hangs',
  'down',
] as const)('gives our own sentences when the model %s', async (behaviour) => {
  await server.behave(behaviour);
  const { text } = await askWithoutModel(QUESTION);
  const answer = await ask(QUESTION, behaviour === 'hangs' ? { timeoutMs: 200 } : {});
  expect(answer).toMatchObject({ text, wordedByAi: false, status: 'ready' });
  expect(answer.shown).not.toEqual([]);
});

it.each([
  'my 3 best nights',
  'average hrv by weekday',
  'biggest drop in sleep',
  'ratio of deep sleep to rem',
  'what share of my distance was running',
  'average pace',
  'min and max hrv',
])('rejects an invented figure in the answer to "%s"', async (question) => {
  await server.behave('inventsNumber');
  const { text } = await askWithoutModel(question);
  const answer = await ask(question);
  expect(answer).toMatchObject({ text, outcome: 'answered', wordedByAi: false });
  expect(answer.shown.at(-1)?.purpose).toBe('wording');
});

describe('a question about a meal', () => {
  async function getSentRequestsJson() {
    const meals = [loggedMeal({ date: TODAY, kcal: 640, name: 'Quiche', notes: 'With Sam' })];
    await ask('what did I have for lunch today', { records: { meals } });
    return JSON.stringify(server.requests);
  }

  it('sends its totals to the model', async () => {
    expect(await getSentRequestsJson()).toContain('640 kcal');
  });

  it('sends neither its name nor its notes', async () => {
    expect(await getSentRequestsJson()).not.toMatch(/Quiche|With Sam/);
  });
});

it('fails, for a retry, when only the absent model could have read the question', async () => {
  await server.behave('down');
  expect((await ask('Any thoughts on my form?')).status).toBe('failed');
});

it('lets the model add a referral, and never asks it about one of ours', async () => {
  const model = async () => ({ value: planOf('medical') });
  const added = await answerQuestion(
    { model, withheldSources: [] },
    userDataOf({}, TODAY),
    QUESTION,
  );
  expect(added.outcome).toBe('referred');
  expect((await ask('My HRV fell and I have chest pain')).text).toContain('emergency number');
  expect(server.requests).toEqual([]);
});

it('sends nothing before the user agrees', async () => {
  const answer = await ask(QUESTION, { settings: { aiConsentAt: null } });
  expect(answer).toMatchObject({ outcome: 'answered', shown: [] });
  expect(server.requests).toEqual([]);
});

it('drops old turns, or the whole call, to stay within 4,096 tokens', async () => {
  const long = 'so '.repeat(660) + 'hrv today';
  const earlier = Array(3).fill({ question: long, plan: planOf('overview') });
  const [request] = (await ask(long, { earlier })).shown;
  expect(fitsContext(request)).toBe(true);
  expect(JSON.parse(request.input).earlier.length).toBeLessThan(3);
  expect((await ask('睡'.repeat(2000))).shown).toEqual([]);
});

it('fits a question of the maximum length and 20 habits in the context window', async () => {
  const habits = Array.from({ length: 20 }, (_, index) =>
    loggedHabit(`${index}`, `Evening habit ${index}`),
  );
  const question = 'How was my sleep? '.repeat(111);
  const { shown } = await ask(question, { records: { habits } });
  expect(shown[0]?.purpose).toBe('plan');
});

describe('a withheld source', () => {
  const oura = { source: 'oura', writer: '' };
  const relayed = steadyHistory({ source: 'intervals', writer: '' });
  const watch = steadyHistory();
  const withOuraSleep = { ...watch, sleep: steadyHistory(oura).sleep };
  const oldOuraNight = {
    sleep: [...watch.sleep.slice(0, 30), untimedSleep('2026-02-13', 333, oura)],
  };
  const oldOuraRun = { ...watch, workouts: [workoutCopy('2026-02-20T08:00', 77, oura)] };

  it.each([
    ['from its own service', QUESTION, { records: steadyHistory(oura) }],
    [
      'through the health store',
      QUESTION,
      { records: steadyHistory({ source: 'healthStore', writer: 'com.ouraring.oura' }) },
    ],
    [
      'perhaps through intervals.icu',
      QUESTION,
      { records: { ...relayed, connections: [{ provider: 'oura' }] } },
    ],
    ['by the operator’s choice', QUESTION, { withheldSources: ['watch'] }],
    ['inside a score', 'average recovery', { records: withOuraSleep }],
    ['inside the overview', 'should I train today', { records: withOuraSleep }],
    [
      'inside a filter',
      'average hrv on days when I slept over 7 hours',
      { records: withOuraSleep },
    ],
    ['inside a baseline', 'how did I sleep', { records: oldOuraNight }],
    [
      'inside an average',
      'how many days this week was my load above average',
      { records: oldOuraRun },
    ],
    ['on the day before the period', 'hrv after runs since 21 Feb', { records: oldOuraRun }],
    ['inside the chronic load', 'chronic load today', { records: oldOuraRun }],
    ['inside the load ratio', 'acwr yesterday', { records: oldOuraRun }],
    ['inside a ranking', 'my 2 worst nights', { records: withOuraSleep }],
    ['behind a selected day', 'hrv on my best night', { records: withOuraSleep }],
    [
      'behind a daily baseline',
      'how many nights this week was my sleep above baseline',
      { records: oldOuraNight },
    ],
    ['inside a day’s total', 'hrv on days I trained under 30 minutes', { records: oldOuraRun }],
    ['inside a workout count', 'days with at least 2 workouts', { records: oldOuraRun }],
    [
      'inside the denominator of a share',
      'what share of my training time was cycling',
      { records: oldOuraRun },
    ],
    ['inside a group', 'which weekday do I train most', { records: oldOuraRun }],
    [
      'inside a compared condition',
      'is my hrv higher when I sleep over 7 hours',
      { records: withOuraSleep },
    ],
    ['inside a ratio', 'ratio of deep sleep to rem', { records: withOuraSleep }],
    ['inside a change', 'biggest drop in sleep', { records: withOuraSleep }],
    [
      'inside a count of missing dates',
      'how many nights are missing sleep data',
      { records: withOuraSleep },
    ],
    ['in one part of a compound question', 'hrv, rhr and sleep today', { records: withOuraSleep }],
  ])('%s is answered exactly, and its figures are never sent', async (_, question, options) => {
    const answer = await ask(question, options);
    const { text } = await askWithoutModel(question, options.records);
    expect(answer).toMatchObject({ text, outcome: 'answered', wordedByAi: false });
    expect(server.requests.map(({ body }) => JSON.parse(body.messages[1].content))).toEqual([
      { today: TODAY, habits: [], earlier: [], question },
    ]);
  });

  it.each([
    [
      'once the user allows it',
      { records: steadyHistory(oura), settings: { withheldSources: [] } },
    ],
    ['for another source’s metric', { records: withOuraSleep }],
    ['for intervals.icu alone', { records: relayed }],
  ])('is no obstacle %s', async (_, options) => {
    expect((await ask(QUESTION, options)).wordedByAi).toBe(true);
  });
});
