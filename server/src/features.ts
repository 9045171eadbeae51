import { signInFeature } from './accounts/sign-in-feature';
import { chatFeature } from './assistant/chat/feature';
import { briefingFeature } from './briefing/feature';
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
  chatFeature,
  briefingFeature,
  rateLimitFeature,
  cleanUpFeature,
];
