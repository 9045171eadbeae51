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
    const file = new File(folder(), fileName);
    // A plain download ends when an iPhone locks, and on Android after 10 s without a byte.
    await File.createDownloadTask(url, file, {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    }).downloadAsync();
    return () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },
};
