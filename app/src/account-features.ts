import type { AccountFeature } from './data/session/account';
import { photoSync } from './photos/photo-sync';
import type { Services } from './services';

/** The parts of the app that work for the signed-in account with no screen open. */
export function accountFeatures(services: Services): AccountFeature[] {
  return [photoSync(services.photoFiles)];
}
