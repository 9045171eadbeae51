import { buildSettings } from '@/platform/build-settings';
import { deviceServices } from '@/platform/device-services';
import { secrets } from '@/platform/secrets';
import { start } from '@/start';

start({
  ...deviceServices(),
  apiUrl: buildSettings.apiUrl,
  secrets,
  billing: null,
});
