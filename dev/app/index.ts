import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { start } from '@/start';
import { whenOnlyTab } from './only-tab';
import { devServices } from './services';
import { loginFromAddress } from './test-login';

if (Platform.OS !== 'web') {
  start(devServices());
} else if (maybeCompleteAuthSession().type !== 'success') {
  // An OAuth popup only hands its result to the tab that opened it.
  const services = devServices();
  whenOnlyTab(() => void loginFromAddress(services).finally(() => start(services)));
}
