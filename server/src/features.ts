import { signInFeature } from './accounts/sign-in-feature';
import type { Feature } from './feature';
import { cleanUpFeature } from './jobs/clean-up';
import { rateLimitFeature } from './limits/rate-limit';
import { photosFeature } from './photos/feature';
import { syncFeature } from './sync/feature';

// prettier-ignore
export const FEATURES: readonly Feature[] = [
  signInFeature,
  syncFeature,
  photosFeature,
  rateLimitFeature,
  cleanUpFeature,
];
