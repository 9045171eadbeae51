import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { healthKitSource } from './healthkit/reader';

export const deviceHealthSource = healthKitSource(HealthKit, Linking);
