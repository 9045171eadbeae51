import {
  WEARABLE_RETURN_PATH,
  linkFailureSchema,
  wearableRoutes,
  type LinkFailure,
} from '@dawnline/core/api/wearables';
import type { WearableProvider } from '@dawnline/core/sources/providers';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import type { Account } from '@/data/session/account';

export interface Consent {
  linkId: string;
  code: string;
}

type NoConsent = LinkFailure | 'cancelled';

/** Shows a service's consent page. The server makes its address, and holds the PKCE verifier. */
export async function askConsent(
  { api }: Account,
  provider: WearableProvider,
): Promise<Consent | NoConsent> {
  const redirectUri = makeRedirectUri({ path: WEARABLE_RETURN_PATH });
  const { linkId, state, authorizeUrl } = await api.call(wearableRoutes.beginWearableLink, {
    params: { provider },
    body: { returnUrl: redirectUri },
  });
  const request = new AuthRequest({ clientId: provider, redirectUri, state, usePKCE: false });
  const result = await request.promptAsync(
    { authorizationEndpoint: authorizeUrl },
    { url: authorizeUrl },
  );
  if (!('params' in result)) return 'cancelled';
  const { code, error } = result.params;
  return result.type === 'success' && code
    ? { linkId, code }
    : linkFailureSchema.catch('failed').parse(error);
}
