import { assistantRoutes } from '@dawnline/core/api/assistant';
import { briefingBasis, isBriefingDue } from '@dawnline/core/briefing/timing';
import { hasFailed, type Briefing } from '@dawnline/core/records/assistant';
import { lastDays } from '@dawnline/core/time/days';
import { useQuery } from '@tanstack/react-query';
import { ApiError } from '@/data/api/api-error';
import { useOnline, useServices, useToday } from '@/data/hooks/use-device';
import { useRecord, useSummaries } from '@/data/hooks/use-records';
import { useAccount, useSettings, useSyncStatus } from '@/data/hooks/use-session';
import { sendEditsFirst } from '@/features/assistant/use-ask';
import { useHasPremium } from '@/features/premium/use-has-premium';

export type BriefingState =
  | { status: 'ready'; briefing: Briefing }
  | { status: 'failed'; retry: () => void }
  | { status: 'early' | 'offline' | 'pending' };

/** Today's briefing. It asks for a new one once a sync has brought a late night, or Premium. */
export function useBriefing(): BriefingState {
  const account = useAccount();
  const { now, timeZone } = useServices();
  const { isSyncing, lastSyncedAt, serverTime, failure } = useSyncStatus();
  const settings = useSettings();
  const today = useToday();
  const isOnline = useOnline() && failure !== 'unreachable';
  const hasPremium = useHasPremium();
  const stored = useRecord('briefings', today);
  const summary = useSummaries(lastDays(1, today)).data?.[0];

  const basis = summary && briefingBasis(summary, settings, hasPremium);
  const briefing = stored.data?.basis === basis ? stored.data : null;
  const time = Math.max(now(), lastSyncedAt ?? 0);
  const isExpected = Boolean(briefing) || isBriefingDue(settings, time, timeZone());
  const isSynced = isOnline && !isSyncing && failure === null;
  const request = useQuery({
    queryKey: [account.userId, 'briefingRequest', today, basis],
    queryFn: async () => {
      // The last sync may be from before the briefing time, with the night still in the health store.
      await account.sync.refresh();
      const { failure: cause } = account.sync.status.getState();
      if (cause) throw new ApiError(cause, null, 'The sync before the briefing failed');
      await sendEditsFirst(account);
      await account.api.call(assistantRoutes.requestBriefing);
      await account.sync.run();
      return null;
    },
    enabled: isExpected && isSynced && stored.isSuccess && !briefing && !!basis,
    staleTime: Infinity,
    gcTime: 0,
  });

  if (briefing?.status === 'ready') return { status: 'ready', briefing };
  if (stored.isPending || !summary) return { status: 'pending' };
  if (!isExpected) return { status: 'early' };
  if (!isOnline) return { status: 'offline' };
  const isStuck = briefing
    ? hasFailed(briefing, serverTime)
    : !request.isPending || failure !== null;
  return isStuck && !request.isFetching && !stored.isFetching
    ? { status: 'failed', retry: () => void request.refetch() }
    : { status: 'pending' };
}
