import type { AccountFeature } from './data/session/account';
import type { Services } from './services';

/** The parts of the app that work for the signed-in account with no screen open. */
export function accountFeatures(_services: Services): AccountFeature[] {
  return [];
}
