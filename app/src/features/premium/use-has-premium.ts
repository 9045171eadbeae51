import { hasPremium } from '@dawnline/core/premium/gates';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '@/data/hooks/use-device';
import { useUser } from '@/data/hooks/use-session';
import { watchExpiry } from './watch-expiry';

/** Turns false at the moment of expiry, with or without a connection. */
export function useHasPremium(): boolean {
  const services = useServices();
  const user = useUser();
  const expiresAt = user.premiumExpiresAt;
  const subscribe = useCallback(
    (check: () => void) => watchExpiry(services, expiresAt, check),
    [services, expiresAt],
  );
  return useSyncExternalStore(subscribe, () => hasPremium(user, services.now()));
}
