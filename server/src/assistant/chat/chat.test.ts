import { randomUUID } from 'node:crypto';
import { QUESTION_LIMITS, assistantRoutes } from '@dawnline/core/api/assistant';
import { settingDrafts } from '@dawnline/core/records/settings';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { demoHistory } from '../../../../dev/demo/history';
import { TODAY, askWithoutModel } from '../../../../test/support/asking-user';
import {
  startAssistantServer,
  type AssistantServer,
} from '../../../../test/support/assistant-server';

let server: AssistantServer;
beforeAll(async () => void (server = await startAssistantServer()));
beforeEach(() => server.reset());
afterAll(() => server.close());

const ask = (me, text: string, id = randomUUID()) =>
  me.call(assistantRoutes.askQuestion, { body: { id, text } });

async function answerTo(me, text: string, id = randomUUID()) {
  await ask(me, text, id);
  await server.runJobs();
  return (await me.pull()).messages.find((message) => message.id === `${id}:answer`);
}

it('replies at once, and stores one answer however often the question is sent', async () => {
  const me = await server.newUser();
  const id = randomUUID();
  const replies = await Promise.all([ask(me, 'hrv today', id), ask(me, 'hrv today', id)]);
  expect(replies).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);
  await server.runJobs();
  expect(await ask(me, 'hrv today', id)).toEqual({
    status: 'ready',
    text: expect.stringContaining('**60 ms**'),
    sourcesUsed: [`HRV · ${TODAY}`],
  });
  expect((await me.pull()).messages).toHaveLength(2);
  expect(server.model.requests).toHaveLength(2);
});

it('retries a failed answer in place', async () => {
  const me = await server.newUser();
  const id = randomUUID();
  await server.model.behave('down');
  expect((await answerTo(me, 'Any tips for today?', id)).status).toBe('failed');
  await server.model.behave('faithful');
  expect((await answerTo(me, 'Any tips for today?', id)).outcome).toBe('answered');
  expect((await me.pull()).messages).toHaveLength(2);
});

it('takes up an answer again when its worker was lost', async () => {
  const me = await server.newUser();
  const id = randomUUID();
  await ask(me, 'hrv today', id);
  await server.dropJobs();
  server.setTime('12:06');
  expect((await answerTo(me, 'hrv today', id)).status).toBe('ready');
});

it('takes today from the user’s zone', async () => {
  const me = await server.newUser();
  server.setTime('03:00');
  await me.pull({ timeZone: 'America/Los_Angeles' });
  expect((await answerTo(me, 'hrv today')).text).toContain('**59 ms** last night, 14 Mar');
});

it('passes on earlier questions and plans, but no answer, referral or question before consent', async () => {
  const me = await server.newUser({ settings: { aiConsentAt: null } });
  await answerTo(me, 'median sleep');
  await me.save({ settings: settingDrafts({ aiConsentAt: server.services.now() }) });
  await answerTo(me, 'average hrv this week');
  expect((await ask(me, 'I feel dizzy')).text).toContain('clinician');
  const { text, shown } = await answerTo(me, 'and the week before?');
  expect(text).toContain('**50 ms** over 2–8 Mar');
  expect(JSON.parse(shown[0].input).earlier).toEqual([
    {
      question: 'average hrv this week',
      plan: { kind: 'statistic', metric: 'hrv', stat: 'mean', period: { days: 7, endsDaysAgo: 0 } },
    },
  ]);
});

it('reads only the asker’s rows, and sends no identity or meal text', async () => {
  const records = demoHistory(90, 'UTC', server.services.now());
  const secret = { ...records.habits[0], id: 'theirs', name: 'Someone else’s habit' };
  await server.newUser({ records: { habits: [secret] } });
  const me = await server.newUser({ records });
  for (const question of ['does alcohol affect my hrv', 'calories yesterday', 'dinner yesterday']) {
    expect((await answerTo(me, question)).text).toBe(
      (await askWithoutModel(question, records)).text.replace('That is', 'That’s'),
    );
  }
  const sent = JSON.stringify(server.model.requests);
  expect(sent).toContain('Alcohol');
  for (const text of [secret.name, me.user.id, me.user.email, records.meals.at(-1).name]) {
    expect(sent).not.toContain(text);
  }
});

it('erases the words with the history, and a late answer does not bring them back', async () => {
  const me = await server.newUser();
  await answerTo(me, 'hrv today');
  await ask(me, 'hrv yesterday');
  await me.call(assistantRoutes.clearChat);
  await server.runJobs();
  const erased = { deleted: true, text: '', shown: [], chips: [], plan: null };
  const rows = await server.query('select * from chat_messages where user_id = $1', [me.user.id]);
  expect(rows).toMatchObject(Array(4).fill(erased));
});

it('refuses a free user, a long question and one too many, but still gives urgent advice', async () => {
  const free = await server.newUser({ premium: false, records: {} });
  await expect(ask(free, 'hrv today')).rejects.toMatchObject({ code: 'premiumRequired' });
  const me = await server.newUser({ records: {} });
  await expect(ask(me, 'a'.repeat(2001))).rejects.toMatchObject({ status: 400 });
  for (let asked = 0; asked < QUESTION_LIMITS.perDay; asked++) await ask(me, 'hrv today');
  await expect(ask(me, 'hrv today')).rejects.toMatchObject({ code: 'rateLimited' });
  expect((await ask(me, 'I have chest pain')).text).toContain('emergency number');
});
