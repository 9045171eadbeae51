import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';
import { photoUri } from './photo-sync';

/** Null until the photo is here. A meal arrives before its photo, so this keeps asking. */
export function usePhoto(key: string | null): string | null {
  const { photoFiles } = useServices();
  const account = useAccount();
  const { data } = useQuery({
    queryKey: [account.userId, 'photo', key],
    queryFn: key ? () => photoUri(photoFiles, account, key) : skipToken,
    retry: true,
  });
  return data ?? null;
}
