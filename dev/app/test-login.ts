import type { SignedIn } from '@dawnline/core/api/accounts';
import { createApi } from '@/data/api/api-client';
import { afterSigningIn, keychainOn } from '@/data/session/keychain';
import type { Services } from '@/services';
import { testLoginRoute, type Persona } from '../logins/route';

interface Login {
  persona: Persona;
  email?: string;
  days?: number;
}

const YEAR_DAYS = 365;

/** The free and Premium users are the same on every device. A new user is new each time. */
export function testLogin(services: Services, { persona, email, days }: Login): Promise<SignedIn> {
  const name = persona === 'new' ? `new-${services.newId().slice(0, 6)}` : persona;
  return createApi(services.apiUrl).call(testLoginRoute, {
    body: {
      persona,
      email: email ?? `${name}@dawnline.example`,
      days: days ?? (persona === 'new' ? 0 : YEAR_DAYS),
      timeZone: services.timeZone(),
    },
  });
}

/** `#login=premium&email=…&days=…` on any address opens that screen signed in. */
export async function loginFromAddress(services: Services): Promise<void> {
  const { login, email, days } = Object.fromEntries(new URLSearchParams(location.hash.slice(1)));
  if (!login) return;
  const persona = testLoginRoute.body.shape.persona.parse(login);
  const signedIn = await testLogin(services, {
    persona,
    email,
    days: days ? Number(days) : undefined,
  });
  await keychainOn(services).update((entry) => afterSigningIn(entry, signedIn));
  history.replaceState(null, '', location.pathname + location.search);
}
