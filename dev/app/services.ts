import { openSettings } from 'expo-linking';
import noop from 'lodash/noop.js';
import { Platform } from 'react-native';
import { deviceHealthSource } from '@/health/device-source';
import { setAppearance } from '@/platform/appearance';
import { deviceServices } from '@/platform/device-services';
import { glanceSurfaces } from '@/platform/glance-surfaces';
import { photoFiles } from '@/platform/photo-files';
import { reminders } from '@/platform/reminders';
import { secrets } from '@/platform/secrets';
import { sharing } from '@/platform/sharing';
import type { Services } from '@/services';
import { apiUrl } from './addresses';
import { behindSystemScreens, browserHealthSource } from './health/browser-health';
import { DevPanel } from './panel/dev-panel';
import { browserPhotoFiles } from './stand-ins/browser-photo-files';
import { browserReminders } from './stand-ins/browser-reminders';
import { browserSecrets } from './stand-ins/browser-secrets';
import { browserSqlite } from './stand-ins/browser-sqlite';
import { browserSharing } from './stand-ins/browser-sharing';
import { recordedSurfaces } from './stand-ins/glance-surfaces';
import { sandboxBilling } from './stand-ins/sandbox-billing';

const inBrowser = Platform.OS === 'web';

function explainSettings(): Promise<void> {
  return Promise.resolve(alert('A phone would now open Dawnline’s page in its settings.'));
}

/** The real services wherever they can run, and stand-ins for the rest. */
export function devServices(): Services {
  const device = deviceServices();
  return {
    ...device,
    foreground: behindSystemScreens(device.foreground),
    health: inBrowser ? browserHealthSource(device) : deviceHealthSource,
    apiUrl,
    Overlay: DevPanel,
    ...(inBrowser && { sqlite: browserSqlite }),
    secrets: inBrowser ? browserSecrets : secrets,
    photoFiles: inBrowser ? browserPhotoFiles : photoFiles,
    reminders: inBrowser ? browserReminders : reminders,
    glanceSurfaces: [...recordedSurfaces(device), ...(inBrowser ? [] : glanceSurfaces(device))],
    openSettings: inBrowser ? explainSettings : openSettings,
    setAppearance: inBrowser ? noop : setAppearance,
    sharing: inBrowser ? browserSharing : sharing,
    // Read at each use, since the dev panel can take the store away.
    get billing() {
      return sandboxBilling(this.secrets);
    },
  };
}
