import { exportRoutes, type ExportPart, type ExportPlan } from '@dawnline/core/api/export';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { ApiError } from '@/data/api/api-error';
import { useOnline, useServices } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';

interface SyncedPlan extends ExportPlan {
  /** This device's changes that the server still lacks. */
  unsent: number;
}

/** The server makes the export, so this device's changes are sent to it first. */
export function useExportPlan(): UseQueryResult<SyncedPlan> {
  const { api, sync, countUnsent } = useAccount();
  return useQuery({
    queryKey: ['exportPlan'],
    queryFn: async () => {
      await sync.run();
      return { ...(await api.call(exportRoutes.planExport)), unsent: await countUnsent() };
    },
    enabled: useOnline(),
    gcTime: 0,
  });
}

interface Exporting {
  /** From 0 to 1 during a download, else null. */
  progress: number | null;
  ready?: { fileName: string; share: () => void };
  error: Error | null;
  start: (part: ExportPart) => void;
  cancel: () => void;
}

/** The size is an estimate, so the bar waits here for the last byte. */
const NEARLY_DONE = 0.99;

/** The platform's downloader gives a refusal's status only within its message. */
function failDownload(cause: unknown): never {
  const message = String(cause);
  throw new ApiError(/\b429\b/.test(message) ? 'rateLimited' : 'downloadFailed', null, message);
}

export function useExport(): Exporting {
  const { sharing } = useServices();
  const { api } = useAccount();
  const [progress, setProgress] = useState(0);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const sheet = useMutation({ mutationFn: (open: () => Promise<void>) => open() });
  const download = useMutation({
    mutationFn: async ({ part, fileName, estimatedBytes }: ExportPart) => {
      running.current = new AbortController();
      const open = await sharing
        .download({
          ...api.locate(exportRoutes.downloadExport, { part }),
          fileName,
          signal: running.current.signal,
          onProgress: (bytes) => setProgress(Math.min(NEARLY_DONE, bytes / estimatedBytes)),
        })
        .catch(failDownload);
      return { fileName, share: () => sheet.mutate(open) };
    },
  });

  return {
    progress: download.isPending ? progress : null,
    ready: download.data,
    error: download.error ?? sheet.error,
    start: (part) => {
      setProgress(0);
      sheet.reset();
      download.mutate(part, { onSuccess: ({ share }) => share() });
    },
    cancel: () => {
      download.reset();
      running.current?.abort();
    },
  };
}
