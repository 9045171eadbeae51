import { healthConnectSource } from '@/health/health-connect/reader';
import { healthKitSource } from '@/health/healthkit/reader';
import type { HealthSource, HealthStore, SystemLinks } from '@/health/source';
import type { Contents } from './contents';
import { healthConnectContents } from './health-connect/file';
import { healthConnectLibrary } from './health-connect/library';
import { healthKitContents } from './healthkit/file';
import { healthKitLibrary } from './healthkit/library';
import { natively, type Phone } from './phone';

export interface HealthStandIn {
  source: HealthSource;
  contents: Pick<Contents<object>, 'change' | 'edition' | 'ids' | 'span'>;
}

/** The app's real reader for a store, over a stand-in for the store's native library. */
export function healthStandIn(store: HealthStore, phone: Phone): HealthStandIn {
  const links: SystemLinks = {
    openURL: (url) => natively(() => phone.open(url === 'x-apple-health://' ? 'settings' : url)),
    openSettings: () => natively(() => phone.open('settings')),
  };
  if (store === 'healthKit') {
    const contents = healthKitContents(phone.now);
    return { contents, source: healthKitSource(healthKitLibrary(phone, contents), links) };
  }
  const contents = healthConnectContents(phone.now);
  return { contents, source: healthConnectSource(healthConnectLibrary(phone, contents), links) };
}
