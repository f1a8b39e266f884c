import { type DestinationStream, type Logger, pino } from 'pino';
import { driverError } from '../db/errors.ts';

/** Errors carry other fields too (bound values, recipients, reply bodies), so only these are kept. */
function describeError(error: unknown): object {
  const { name, message, code, stack } = driverError(error);
  return { name, message, code, stack };
}

/** JSON lines. Log an error as `{err}`, and never a token, code, address or comment. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime },
    destination,
  );
}
