import { assistantRoutes } from '@dawnline/core/api/assistant';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { TODAY, WATCH, steadyHistory } from '../../../test/support/asking-user';
import { startAssistantServer, type AssistantServer } from '../../../test/support/assistant-server';

let server: AssistantServer;
beforeAll(async () => void (server = await startAssistantServer()));
beforeEach(() => server.reset());
afterAll(() => server.close());

async function briefingOf(me) {
  await me.pull({ refresh: true });
  await server.runJobs();
  return (await me.pull()).briefings[0];
}

it('waits for the briefing time in the user’s zone, then makes one for all devices', async () => {
  const me = await server.newUser();
  const sync = () => me.pull({ refresh: true, timeZone: 'America/New_York' });
  server.setTime('10:59');
  expect((await sync()).briefings).toBeUndefined();
  server.setTime('11:00');
  const [{ briefings }] = await Promise.all([sync(), sync()]);
  expect(briefings).toMatchObject([{ date: TODAY, status: 'pending' }]);
  await server.runJobs();
  expect((await sync()).briefings).toMatchObject([
    { status: 'ready', full: true, wordedByAi: true },
  ]);
  expect(server.model.requests).toHaveLength(1);
});

it('gives a free user the short version, with no model', async () => {
  const briefing = await briefingOf(await server.newUser({ premium: false }));
  expect(briefing.text).toMatch(
    /^You slept \*\*6 h 40 min\*\*.*above your baseline.*load has climbed fast/s,
  );
  expect(briefing).toMatchObject({ full: false, chips: [] });
  expect(server.model.requests).toEqual([]);
});

it('reports a load spike once in the full version', async () => {
  const { text } = await briefingOf(await server.newUser());
  expect(text.match(/rising sharply|climbed fast/g)).toEqual(['rising sharply']);
});

it('advises moderate effort during a load spike in the full version', async () => {
  const { text } = await briefingOf(await server.newUser());
  expect(text).toContain('Keep the effort moderate.');
});

it('says that the night is missing, and is made again when it arrives', async () => {
  const { sleep, vitals } = steadyHistory();
  const me = await server.newUser({ records: { sleep: sleep.slice(1), vitals: vitals.slice(2) } });
  expect((await briefingOf(me)).text).toBe('Last night’s sleep has not arrived yet.');
  await me.save({ sleep, vitals });
  const { text, metricsUsed } = await briefingOf(me);
  expect(text).toMatch(
    /^Your recovery score is .* from yesterday\. The biggest change was your resting heart rate, from \*\*51 bpm\*\* to \*\*50 bpm/,
  );
  expect(metricsUsed).toContain('Recovery score · 2026-03-14 to 2026-03-15');
});

it('gives no score while the baseline is building', async () => {
  const me = await server.newUser({ records: steadyHistory(WATCH, 5) });
  expect((await briefingOf(me)).text).toContain('still building (5/7)');
});

it('keeps a withheld source from the model, and a model’s mistake from the user', async () => {
  const ring = steadyHistory({ source: 'healthStore', writer: 'com.ouraring.oura' });
  const ours = await briefingOf(await server.newUser({ records: ring }));
  expect(server.model.requests).toEqual([]);
  await server.model.behave('inventsNumber');
  const checked = await briefingOf(await server.newUser());
  expect(checked.text).toBe(ours.text.replace('Oura', 'Apple Watch'));
  expect(checked.shown).toHaveLength(1);
});

it('is marked failed after its last attempt, and made on a retry', async () => {
  const me = await server.newUser();
  await me.pull({ refresh: true });
  await server.query('alter table habits rename to away');
  await server.runJobs();
  await server.runJobs({ early: true });
  await server.query('alter table away rename to habits');
  expect((await me.pull()).briefings).toMatchObject([{ status: 'failed' }]);
  await me.call(assistantRoutes.requestBriefing);
  await server.runJobs();
  expect((await me.pull()).briefings).toMatchObject([{ status: 'ready' }]);
});
