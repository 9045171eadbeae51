import { wearableRoutes } from '@dawnline/core/api/wearables';
import { WEARABLE_PROVIDERS } from '@dawnline/core/sources/providers';
import { DAY_MS } from '@dawnline/core/time/days';
import { lte } from 'drizzle-orm';
import type { Feature } from '../feature';
import { implement } from '../http/endpoint';
import { revokeTask } from './access/revocation';
import { metricsOf } from './engine/connection';
import { grantsOf } from './engine/grants';
import { requestReads, stepTask, sweepJob, sweepTask } from './engine/scheduling';
import { addWebhookRoutes } from './engine/webhook-route';
import { beginLink } from './linking/begin';
import { addCallbackRoutes } from './linking/callback';
import { completeLink } from './linking/complete';
import { disconnectAll, disconnectWearable, dropLinks } from './linking/disconnect';
import { WEARABLES } from './registry';
import { setUpOf } from './settings';
import { wearableInbox, wearableLinks } from './tables';

const INBOX_LIFE_MS = 30 * DAY_MS;

const listWearables = implement(wearableRoutes.listWearables, async ({ services, user }) => {
  const grants = await grantsOf(services.database, user.id);
  const wearables = WEARABLE_PROVIDERS.map((provider) => ({
    provider,
    isSetUp: setUpOf(services.settings, provider) !== null,
    supplies: metricsOf(WEARABLES[provider]),
    accountId: grants.find((grant) => grant.provider === provider)?.accountId ?? null,
  }));
  return { wearables };
});

export const wearablesFeature: Feature = {
  routes: [listWearables, beginLink, completeLink, disconnectWearable],
  outsideRoutes(server, services) {
    addCallbackRoutes(server, services);
    addWebhookRoutes(server, services);
  },
  tasks: [stepTask, sweepTask, revokeTask],
  cron: [{ job: sweepJob, pattern: '* * * * *' }],
  onRefresh: requestReads,
  beforeAccountDeletion: disconnectAll,
  async cleanUp(services) {
    const now = services.now();
    await dropLinks(services, lte(wearableLinks.expiresAt, now));
    await services.database
      .delete(wearableInbox)
      .where(lte(wearableInbox.receivedAt, now - INBOX_LIFE_MS));
  },
};
