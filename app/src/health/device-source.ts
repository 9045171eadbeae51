import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { healthConnectSource } from './health-connect/reader';

/** Android’s store. On iOS the bundler takes the file beside this one. */
export const deviceHealthSource = healthConnectSource(HealthConnect, Linking);
