import { z } from 'zod';
import { bytesSchema, emptySchema, type Route } from './route';

export const PHOTO_LIMITS = {
  /** The longer side of a stored photo. */
  sidePx: 1600,
  uploadBytes: 10_000_000,
  uploadSidePx: 10_000,
  uploadPixels: 25_000_000,
} as const;

const photo = {
  path: '/v1/photos/:key',
  access: 'user',
  params: z.object({ key: z.uuid() }),
} as const;

export const photoRoutes = {
  uploadPhoto: {
    ...photo,
    method: 'PUT',
    summary: 'Store a meal’s photo. A key keeps its first photo, so a retry is harmless',
    body: bytesSchema,
    bodyType: 'image/jpeg',
    maxBodyBytes: PHOTO_LIMITS.uploadBytes,
    response: emptySchema,
  },
  downloadPhoto: {
    ...photo,
    method: 'GET',
    summary: 'Read one of the user’s own photos',
    response: bytesSchema,
    responseType: 'image/jpeg',
  },
} as const satisfies Record<string, Route>;
