import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useOnline } from '@/data/hooks/use-device';
import { useAccount, useSyncStatus } from '@/data/hooks/use-session';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { ScreenSkeleton } from '@/ui/skeleton';
import { ConnectStoreBanner } from '../sources/connect-store-banner';
import { RefusedChanges } from '../sync/refused-changes';
import { ReconnectBanner } from '../wearables/reconnect-banner';
import { ConnectionNotice } from './connection-notice';
import { FirstMorning } from './first-morning';
import { MorningFigures } from './morning-figures';
import { TodayHeader } from './today-header';
import { useMorning } from './use-morning';

export function TodayScreen(): ReactNode {
  const morning = useMorning();
  const isOnline = useOnline();
  const { lastSyncedAt, failure } = useSyncStatus();
  const { isPending, mutate } = useMutation({ mutationFn: useAccount().sync.refresh });
  const refresh = { refreshing: isPending, onRefresh: () => mutate() };

  // A new device is not known to be empty until it has heard from the server.
  const awaitsFirstSync = lastSyncedAt === null && isOnline && failure === null;
  const withoutData = awaitsFirstSync ? <ScreenSkeleton hero /> : <FirstMorning />;

  return (
    <Screen width="wide" header={<TodayHeader {...refresh} />} {...refresh}>
      <ConnectionNotice />
      <RefusedChanges />
      <ReconnectBanner />
      <ConnectStoreBanner />
      <Loaded query={morning}>
        {(data) => (data ? <MorningFigures {...data} /> : withoutData)}
      </Loaded>
    </Screen>
  );
}
