import { Platform } from 'react-native';
import { deviceServices } from '@/platform/device-services';
import { secrets } from '@/platform/secrets';
import type { Services } from '@/services';
import { apiUrl } from './addresses';
import { browserSecrets } from './stand-ins/browser-secrets';

const inBrowser = Platform.OS === 'web';

/** The real services wherever they can run, and stand-ins for the rest. */
export function devServices(): Services {
  return {
    ...deviceServices(),
    apiUrl,
    secrets: inBrowser ? browserSecrets : secrets,
    billing: null,
  };
}
