import { accountRoutes } from '@dawnline/core/api/accounts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '@/data/hooks/use-session';

export function useSendCode(): UseMutationResult<unknown, Error, { email: string }> {
  const { publicApi } = useSession();
  return useMutation({
    mutationFn: (body) => publicApi.call(accountRoutes.requestEmailCode, { body }),
  });
}
