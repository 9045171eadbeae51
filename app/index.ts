import { openSettings } from 'expo-linking';
import { deviceHealthSource } from '@/health/device-source';
import { setAppearance } from '@/platform/appearance';
import { refreshInBackground } from '@/platform/background-refresh';
import { buildSettings } from '@/platform/build-settings';
import { deviceServices } from '@/platform/device-services';
import { glanceSurfaces } from '@/platform/glance-surfaces';
import { photoFiles } from '@/platform/photo-files';
import { reminders } from '@/platform/reminders';
import { secrets } from '@/platform/secrets';
import { sharing } from '@/platform/sharing';
import { start } from '@/start';

const device = deviceServices();

const { refresh } = start({
  ...device,
  apiUrl: buildSettings.apiUrl,
  secrets,
  health: deviceHealthSource,
  photoFiles,
  reminders,
  glanceSurfaces: glanceSurfaces(device),
  openSettings,
  setAppearance,
  billing: null,
  sharing,
});

void refreshInBackground(refresh);
