import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  [detail: string]: unknown;
}

const SAFE_DETAILS = ['code', 'status', 'responseCode', 'syscall', 'table', 'column', 'constraint'];

/**
 * An error's kind, codes and place, without its message. Messages quote what failed: a query's
 * parameters, a refused recipient, the start of a provider's reply.
 */
export function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = '', message, cause } = error;
  const frames = stack.slice(stack.indexOf(message) + message.length).match(/(?<=^ {4}at ).+/gm);
  return {
    type: error.constructor.name,
    ...Object.fromEntries(Object.entries(error).filter(([key]) => SAFE_DETAILS.includes(key))),
    frames,
    ...(cause !== undefined && { cause: describeError(cause) }),
  };
}

/** Log a failure as `log.error({ err }, 'What failed')`. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: describeError,
    // The route's pattern, since an address can carry an OAuth code or a webhook secret.
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
  };
  return pino({ level, serializers }, destination);
}
