import { assistantRoutes } from '@dawnline/core/api/assistant';
import { briefingBasis, isBriefingDue } from '@dawnline/core/briefing/timing';
import { hasPremium } from '@dawnline/core/premium/gates';
import { hasFailed, type Briefing } from '@dawnline/core/records/assistant';
import { localDateSchema } from '@dawnline/core/records/fields';
import type { User } from '@dawnline/core/records/user';
import { lastDays, type LocalDate } from '@dawnline/core/time/days';
import { dateInZone } from '@dawnline/core/time/zones';
import { z } from 'zod';
import { assistantOf, loadUserData } from '../assistant/from-services';
import type { Executor } from '../db/database';
import type { Feature } from '../feature';
import { implement } from '../http/endpoint';
import { enqueue } from '../jobs/queue';
import { defineTask, type Job } from '../jobs/task';
import type { ServerServices } from '../services';
import { readRecordsById, readUserSettings } from '../sync/read-records';
import { writeRecords } from '../sync/record-writer';
import { readSummaries } from '../sync/summaries';
import { composeBriefing, type BriefingContent } from './compose';

const NO_CONTENT: BriefingContent = {
  text: '',
  metricsUsed: [],
  chips: [],
  wordedByAi: false,
  shown: [],
};

const briefingJob: Job<{ userId: string; date: LocalDate }> = {
  name: 'make-briefing',
  payload: z.object({ userId: z.uuid(), date: localDateSchema }),
  maxAttempts: 2,
};

async function readBriefing(
  executor: Executor,
  userId: string,
  date: LocalDate,
): Promise<Briefing | undefined> {
  return (await readRecordsById(executor, userId, 'briefings', [date]))[0];
}

/** Starts today's briefing if it is due, unless the stored one already fits today's data. */
async function requestBriefing(services: ServerServices, user: User): Promise<void> {
  const { database } = services;
  const now = services.now();
  const settings = await readUserSettings(database, user.id);
  if (!isBriefingDue(settings, now, user.timeZone)) return;
  const date = dateInZone(now, user.timeZone);
  const [summary] = await readSummaries(database, user.id, lastDays(1, date), now);
  if (!summary) return;
  const full = hasPremium(user, now);
  const basis = briefingBasis(summary, settings, full);
  const isCurrent = (held?: Briefing): boolean => held?.basis === basis && !hasFailed(held, now);
  if (isCurrent(await readBriefing(database, user.id, date))) return;

  await writeRecords(services, user.id, async (writer) => {
    // Another device may have got here first.
    const held = await readBriefing(writer.tx, user.id, date);
    if (isCurrent(held)) return;
    // Restarts the clock of one that stalled.
    if (held?.status === 'pending')
      await writer.save({ briefings: [{ ...held, status: 'failed' }] });
    await writer.save({
      briefings: [{ ...NO_CONTENT, id: date, date, status: 'pending', full, basis }],
    });
    await enqueue(writer.tx, briefingJob, { userId: user.id, date }, { key: `${user.id}:${date}` });
  });
}

const briefingTask = defineTask(briefingJob, async (services, { userId, date }, { isLast }) => {
  const pending = await readBriefing(services.database, userId, date);
  if (pending?.status !== 'pending') return;

  const settle = (result: Partial<Briefing>): Promise<void> =>
    writeRecords(services, userId, async (writer) => {
      const held = await readBriefing(writer.tx, userId, date);
      // If it was requested again meanwhile, a newer job is making it.
      if (held?.updatedAt !== pending.updatedAt) return;
      await writer.save({ briefings: [{ ...held, ...result }] });
    });
  try {
    const data = await loadUserData(services, userId, date);
    const content = await composeBriefing(assistantOf(services), data, pending.full);
    await settle({ ...content, status: 'ready' });
  } catch (error) {
    if (isLast) await settle({ status: 'failed' });
    throw error;
  }
});

export const briefingFeature: Feature = {
  onRefresh: requestBriefing,
  tasks: [briefingTask],
  routes: [
    implement(assistantRoutes.requestBriefing, async ({ services, user }) => {
      await requestBriefing(services, user);
      return {};
    }),
  ],
};
