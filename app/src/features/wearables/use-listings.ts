import { wearableRoutes, type WearableListing } from '@dawnline/core/api/wearables';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOnline } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';

/** What the server offers. Connections show without it, and connecting needs the network anyway. */
export function useListings(): UseQueryResult<WearableListing[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['wearables'],
    queryFn: async () => (await api.call(wearableRoutes.listWearables)).wearables,
    enabled: useOnline(),
  });
}
