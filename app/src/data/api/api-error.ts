import { isStorageFull } from '../database/sqlite';

export class ApiError extends Error {
  /** The server's code, or `unreachable`, `timeout` or `unexpected`. */
  readonly code: string;
  /** Null when no reply came. */
  readonly status: number | null;

  constructor(code: string, status: number | null, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** Names any failure of a call or a save, for the app to word. */
export function failureCode(error: unknown): string {
  if (error instanceof ApiError) return error.code;
  return isStorageFull(error) ? 'storageFull' : 'unexpected';
}
