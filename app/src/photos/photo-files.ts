/** One account's photos on this device, by key. */
export interface PhotoFolder {
  /** Takes over a temporary file. */
  adopt: (key: string, temporaryUri: string) => Promise<void>;
  write: (key: string, jpeg: Uint8Array) => Promise<void>;
  read: (key: string) => Promise<Uint8Array | null>;
  /** What an image view can show. */
  uri: (key: string) => Promise<string | null> | string | null;
  remove: (key: string) => Promise<void> | void;
  erase: () => Promise<void> | void;
}

export interface PhotoFiles {
  folderOf: (userId: string) => PhotoFolder;
  /** Deletes the copy that the camera or the picker made, which may hold a location. */
  discard: (temporaryUri: string) => void;
}
