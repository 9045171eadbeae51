import { openSettings } from 'expo-linking';
import { deviceHealthSource } from '@/health/device-source';
import { refreshInBackground } from '@/platform/background-refresh';
import { buildSettings } from '@/platform/build-settings';
import { deviceServices } from '@/platform/device-services';
import { photoFiles } from '@/platform/photo-files';
import { secrets } from '@/platform/secrets';
import { start } from '@/start';

const session = start({
  ...deviceServices(),
  apiUrl: buildSettings.apiUrl,
  secrets,
  health: deviceHealthSource,
  photoFiles,
  openSettings,
  billing: null,
});

void refreshInBackground(session);
