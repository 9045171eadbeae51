import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { connectHealthStore } from '@/health/feature';
import { standingOf } from '@/health/import/connections';
import { HEALTH_TOPIC, healthState, type HealthState } from '@/health/import/state';
import type { HealthStore } from '@/health/source';
import { errorMessage } from '@/i18n/error-message';
import { useSnackbar } from '@/ui/snackbar';
import type { SourceStatus } from './status-pill';

export interface HealthStoreView {
  store: HealthStore;
  name: string;
  watchName: string;
  isLoading: boolean;
  /** Null while not connected. */
  state: HealthState | null;
  status: SourceStatus;
  watchStatus: SourceStatus;
  isConnecting: boolean;
  connect: () => void;
  openSettings: () => void;
}

/** This device's health store, as the signed-in account stands with it. */
export function useHealthStore(): HealthStoreView {
  const { t } = useTranslation();
  const services = useServices();
  const { health } = services;
  const account = useAccount();
  const snackbar = useSnackbar();
  const isInForeground = useStore(services.foreground);

  const stored = useStoreQuery([HEALTH_TOPIC], [HEALTH_TOPIC], healthState.read);
  // Asked again on each return to the app, since the user may have just installed the store.
  const { data: availability = 'ready' } = useQuery({
    queryKey: ['healthAvailability'],
    queryFn: () => health.availability(),
    enabled: isInForeground,
    staleTime: 0,
  });
  const onError = (error: unknown): void => snackbar.show(errorMessage(error));
  const connect = useMutation({ mutationFn: () => connectHealthStore(account, services), onError });

  const state = stored.data ?? null;
  const hasFailed = state?.failure === 'unexpected';
  const standing = hasFailed ? 'error' : (state?.status ?? 'notConnected');
  return {
    store: health.store,
    name: t(`sources.${health.store}.name`),
    watchName: t(`sources.${health.store}.watch`),
    isLoading: stored.isPending,
    state,
    status: availability === 'ready' ? standing : availability,
    watchStatus: availability === 'ready' ? standingOf('watch', state).status : 'notConnected',
    isConnecting: connect.isPending,
    connect: () => connect.mutate(),
    openSettings: () => void health.openSettings().catch(onError),
  };
}
