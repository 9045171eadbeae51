import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
// SQLSTATE classes 08, 53 and 57P (connection, resources, shutdown), and the socket's own codes.
const CONNECTION_CODES = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// The driver gives these no code.
const CONNECTION_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

function rootCause(error: Error): NodeJS.ErrnoException {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

export function isConnectionFailure(error: Error): boolean {
  const { code = '', message } = rootCause(error);
  return CONNECTION_CODES.test(code) || CONNECTION_MESSAGES.test(message);
}

/** A row was written for an account that has just been deleted. */
export function isMissingUser(error: Error): boolean {
  const cause = rootCause(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === FOREIGN_KEY_VIOLATION &&
    cause.constraint?.endsWith('_users_id_fk') === true
  );
}

export function isDuplicate(error: Error): boolean {
  return rootCause(error).code === UNIQUE_VIOLATION;
}
