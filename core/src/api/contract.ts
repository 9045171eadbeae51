import { accountRoutes } from './accounts';
import { addEmailRoutes } from './add-email';
import { assistantRoutes } from './assistant';
import { exportRoutes } from './export';
import { passkeyRoutes } from './passkeys';
import { photoRoutes } from './photos';
import { purchaseRoutes } from './purchases';
import type { Route } from './route';
import { syncRoutes } from './sync';
import { wearableRoutes } from './wearables';

/** Every call that the app makes. */
export const contract = {
  ...accountRoutes,
  ...addEmailRoutes,
  ...assistantRoutes,
  ...exportRoutes,
  ...passkeyRoutes,
  ...photoRoutes,
  ...purchaseRoutes,
  ...syncRoutes,
  ...wearableRoutes,
} as const satisfies Record<string, Route>;
