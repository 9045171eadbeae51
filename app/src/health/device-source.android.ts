import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { healthConnectSource } from './health-connect/reader';

export const deviceHealthSource = healthConnectSource(HealthConnect, Linking);
