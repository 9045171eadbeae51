import type { AccountFeature } from '@/data/session/account';
import type { Sharing } from './sharing';

/** A downloaded export is a copy of the account, so it leaves the device with the rest. */
export function discardExports(sharing: Sharing): AccountFeature {
  return { erase: () => Promise.resolve(sharing.discard()) };
}
