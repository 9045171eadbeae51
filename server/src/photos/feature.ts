import { photoRoutes } from '@dawnline/core/api/photos';
import { DAY_MS } from '@dawnline/core/time/days';
import type { Feature } from '../feature';
import { ApiError } from '../http/api-error';
import { implement } from '../http/endpoint';
import { spendLimit, type RateLimit } from '../limits/rate-limit';
import { cleanPhoto } from './clean-photo';
import { readPhoto } from './read-photo';
import { removeUnusedPhotos } from './remove-unused';
import { photos } from './tables';

const UPLOADS: RateLimit = { name: 'photoUploads', max: 500, windowMs: DAY_MS };

export const photosFeature: Feature = {
  routes: [
    implement(photoRoutes.uploadPhoto, async ({ services, user, params, body }) => {
      await spendLimit(services, UPLOADS, user.id);
      const photo = { userId: user.id, key: params.key, jpeg: await cleanPhoto(body) };
      await services.database.insert(photos).values(photo).onConflictDoNothing();
      return {};
    }),
    implement(photoRoutes.downloadPhoto, async ({ services, user, params }) => {
      const jpeg = await readPhoto(services, user.id, params.key);
      if (!jpeg) throw new ApiError(404, 'notFound', 'There is no such photo.');
      return jpeg;
    }),
  ],
  cleanUp: removeUnusedPhotos,
};
