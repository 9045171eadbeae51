import { useMutation } from '@tanstack/react-query';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useServices } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';
import { keepPhoto } from '@/photos/keep-photo';

export interface PhotoIntake {
  fromCamera: (uri: string) => void;
  fromLibrary: () => void;
  isPreparing: boolean;
  error: Error | null;
}

/** The system's picker hands over one photo, and needs no permission to do so. */
async function pickFromLibrary(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri;
}

export function usePhotoIntake(onKept: (key: string) => void): PhotoIntake {
  const services = useServices();
  const account = useAccount();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (picked: string | Promise<string | undefined>) => {
      const uri = await picked;
      if (uri) onKept(await keepPhoto(services, account, uri));
    },
  });
  return {
    fromCamera: mutate,
    fromLibrary: () => mutate(pickFromLibrary()),
    isPreparing: isPending,
    error,
  };
}
