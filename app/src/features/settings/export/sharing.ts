export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

/** Takes a zip file from the server to the system's share sheet. */
export interface Sharing {
  /** Replaces the previous download, and gives what opens the share sheet for this one. */
  download: (download: Download) => Promise<() => Promise<void>>;
  discard: () => void;
}
