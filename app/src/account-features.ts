import type { AccountFeature } from './data/session/account';
import { briefingReminder } from './features/briefing/reminders';
import { followRenewals } from './features/premium/follow-renewals';
import { discardExports } from './features/settings/export/discard-exports';
import { healthFeature } from './health/feature';
import { photoSync } from './photos/photo-sync';
import type { Services } from './services';

/** The parts of the app that work for the signed-in account with no screen open. */
export function accountFeatures(services: Services): AccountFeature[] {
  return [
    healthFeature(services),
    photoSync(services.photoFiles),
    briefingReminder(services),
    followRenewals(services),
    discardExports(services.sharing),
  ];
}
