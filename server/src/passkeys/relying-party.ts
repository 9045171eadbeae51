import { ApiError } from '../http/api-error';
import type { ServerSettings } from '../settings';

export function passkeyDomain({ PUBLIC_URL }: ServerSettings): string {
  return new URL(PUBLIC_URL).hostname;
}

function androidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

/** Where a passkey may be used. iOS speaks as the domain, and Android as its signing certificate. */
export function expectedParty(settings: ServerSettings): {
  expectedRPID: string;
  expectedOrigin: string[];
} {
  const domain = passkeyDomain(settings);
  return {
    expectedRPID: domain,
    expectedOrigin: [
      `https://${domain}`,
      ...settings.ANDROID_CERT_FINGERPRINTS.map(androidOrigin),
      ...settings.CORS_ORIGINS,
    ],
  };
}

/** Puts back the fields that the API leaves out because they never vary. */
export function inFull<Credential extends { id: string }>(
  credential: Credential,
): Credential & { rawId: string; type: 'public-key'; clientExtensionResults: object } {
  return { ...credential, rawId: credential.id, type: 'public-key', clientExtensionResults: {} };
}

export function refusePasskey(cause: Error): never {
  throw new ApiError(400, 'passkeyRefused', `The passkey was not accepted: ${cause.message}`);
}
