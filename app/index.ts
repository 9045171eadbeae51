import { openSettings } from 'expo-linking';
import { buildSettings } from '@/platform/build-settings';
import { deviceServices } from '@/platform/device-services';
import { photoFiles } from '@/platform/photo-files';
import { secrets } from '@/platform/secrets';
import { start } from '@/start';

start({
  ...deviceServices(),
  apiUrl: buildSettings.apiUrl,
  secrets,
  photoFiles,
  openSettings,
  billing: null,
});
