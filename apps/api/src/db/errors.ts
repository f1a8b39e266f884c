import { DrizzleQueryError } from 'drizzle-orm';

export type DriverError = Error & { code?: string; constraint?: string };

/** The driver's own error. Drizzle's wrapper quotes the bound values, so it must never be logged or shown. */
export function driverError(error: unknown): DriverError {
  const inner = error instanceof DrizzleQueryError ? error.cause : error;
  return inner instanceof Error ? inner : new Error(String(inner));
}

export function isDeadlock(error: unknown): boolean {
  return driverError(error).code === '40P01';
}

/** A row was written for an account that was deleted a moment before. */
export function isForDeletedUser(error: unknown): boolean {
  const { code, constraint = '' } = driverError(error);
  return code === '23503' && constraint.endsWith('_users_id_fk');
}

/**
 * SQLSTATE classes for a lost connection, a deadlock's victim, exhausted resources, a server that is stopping and a
 * failing disk; then a read-only database, and the time limits on an idle transaction and on waiting for a lock.
 */
const TEMPORARY_STATE = /^((08|40|53|57|58)...|25006|25P03|55P03)$/;
const SOCKET_ERROR = /^E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH|NOSPC)$/;
/** node-postgres gives these failures no code. */
const LOST_CLIENT = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

export function isOutage(error: unknown): boolean {
  const { code = '', message } = driverError(error);
  return TEMPORARY_STATE.test(code) || SOCKET_ERROR.test(code) || LOST_CLIENT.test(message);
}

/** After a failed statement whose error was caught, COMMIT rolls back and reports no error. */
export function requireCommitted(reply: object): void {
  if (!('command' in reply) || reply.command !== 'COMMIT') throw new Error('The transaction was rolled back');
}
