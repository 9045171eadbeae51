import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionFailure, isMissingUser } from '../db/failures';
import { ApiError, accountDeleted } from './api-error';

function refusalFor(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = request.routeOptions.bodyLimit;
    return new ApiError(413, 'tooLarge', `The body may hold at most ${limit} bytes.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalidRequest', error.message);
  }
  if (isMissingUser(error)) return accountDeleted();
  request.log.error({ err: error }, 'A request failed');
  return isConnectionFailure(error)
    ? new ApiError(503, 'unavailable', 'The database cannot be reached. Try again shortly.')
    : new ApiError(500, 'internal', 'Something went wrong on the server.');
}

export function sendRefusal(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, headers, code, message } = refusalFor(error, request);
  reply.code(status).headers(headers).type('application/json').send({ code, message });
}
