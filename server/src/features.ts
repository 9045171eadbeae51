import { signInFeature } from './accounts/sign-in-feature';
import { chatFeature } from './assistant/chat/feature';
import { briefingFeature } from './briefing/feature';
import { deletionFeature } from './deletion/feature';
import { exportFeature } from './export/feature';
import type { Feature } from './feature';
import { abandonedJobsFeature } from './jobs/abandoned-jobs';
import { cleanUpFeature } from './jobs/clean-up';
import { rateLimitFeature } from './limits/rate-limit';
import { passkeysFeature } from './passkeys/feature';
import { photosFeature } from './photos/feature';
import { premiumFeature } from './premium/feature';
import { syncFeature } from './sync/feature';
import { wearablesFeature } from './wearables/feature';

// prettier-ignore
export const FEATURES: readonly Feature[] = [
  signInFeature,
  passkeysFeature,
  premiumFeature,
  exportFeature,
  deletionFeature,
  syncFeature,
  photosFeature,
  wearablesFeature,
  chatFeature,
  briefingFeature,
  rateLimitFeature,
  abandonedJobsFeature,
  cleanUpFeature,
];
