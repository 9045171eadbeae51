/** Thrown anywhere under a route, it becomes the refusal `{code, message}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

const CHALLENGE = { 'www-authenticate': 'Bearer' };

export function accountDeleted(): ApiError {
  return new ApiError(401, 'accountDeleted', 'This account has been deleted.', CHALLENGE);
}

export function unauthorized(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in first.', CHALLENGE);
}
