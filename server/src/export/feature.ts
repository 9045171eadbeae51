import { exportRoutes } from '@dawnline/core/api/export';
import { HOUR_MS } from '@dawnline/core/time/days';
import type { Feature } from '../feature';
import { implement } from '../http/endpoint';
import { spendLimit, type RateLimit } from '../limits/rate-limit';
import { planExport } from './plan';
import { streamExport } from './stream-export';

const DOWNLOADS: RateLimit = { name: 'exportDownloads', max: 20, windowMs: HOUR_MS };

export const exportFeature: Feature = {
  routes: [
    implement(exportRoutes.planExport, ({ services, user }) => planExport(services, user)),
    implement(exportRoutes.downloadExport, async ({ services, user, params }) => {
      await spendLimit(services, DOWNLOADS, user.id);
      return streamExport(services, user, Number(params.part));
    }),
  ],
};
