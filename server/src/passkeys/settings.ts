import { z } from 'zod';
import { listSetting } from '../setting-types';

const appleAppId = z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'Expected TEAMID.bundle.id');

const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Expected 32 pairs of hex digits, joined by colons');

export const passkeySettings = {
  /** The iOS apps that may use this server's passkeys, each as TEAMID.bundle.id. */
  APPLE_APP_IDS: listSetting(appleAppId).prefault(''),
  /** The Android app that may use them. */
  ANDROID_PACKAGE: z.string().default('app.dawnline'),
  /** The SHA-256 fingerprints of that app's signing certificates. */
  ANDROID_CERT_FINGERPRINTS: listSetting(fingerprint).prefault(''),
};
