import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Sql } from '../database/database';
import { useAccount } from './use-session';

/** Reads the device database, and again after each write to one of `topics`. */
export function useStoreQuery<T>(
  key: QueryKey,
  topics: readonly string[],
  read: (sql: Sql) => Promise<T>,
  options?: Pick<UseQueryOptions<T>, 'enabled' | 'structuralSharing' | 'placeholderData'>,
): UseQueryResult<T> {
  const { userId, store } = useAccount();
  return useQuery({
    queryKey: [userId, ...key],
    queryFn: () => store.read(read),
    meta: { topics },
    staleTime: Infinity,
    ...options,
  });
}
