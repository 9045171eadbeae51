import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '@/features/settings/export/sharing';

function folder(): Directory {
  return new Directory(Paths.cache, 'export');
}

function discard(): void {
  if (folder().exists) folder().delete();
}

// The file outlives the share sheet, since on Android the chosen app reads it afterwards.
export const sharing: Sharing = {
  discard,
  download: async ({ url, headers, fileName, signal, onProgress }) => {
    discard();
    folder().create();
    const { uri } = await File.downloadFileAsync(url, new File(folder(), fileName), {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return () => shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },
};
