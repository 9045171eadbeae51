import { passkeyRoutes, type Passkey } from '@dawnline/core/api/passkeys';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Api } from '@/data/api/api-client';
import { useOnline } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';

interface PasskeyList {
  passkeys: Passkey[];
}

const QUERY_KEY = ['passkeys'];

export function usePasskeys(): UseQueryResult<PasskeyList> {
  const { api } = useAccount();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.call(passkeyRoutes.listPasskeys),
    enabled: useOnline(),
  });
}

export function usePasskeyChange(
  change: (api: Api) => Promise<PasskeyList>,
): UseMutationResult<PasskeyList, Error, void> {
  const { api } = useAccount();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: () => change(api),
    onSuccess: (list) => queries.setQueryData(QUERY_KEY, list),
  });
}
