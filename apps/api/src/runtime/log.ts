import { iso } from '@salon/domain/time/dates';
import { type DestinationStream, type Logger, pino } from 'pino';
import { driverError } from '../db/errors.ts';

const FLUSH_MS = 100;

/** Errors carry other fields too (bound values, recipients, reply bodies), so only these are kept. */
function describeError(error: unknown): object {
  const { name, message, code, stack } = driverError(error);
  return { name, message, code, stack };
}

/** Request lines are written together, since a write for each slows a busy server. Warnings and errors go at once. */
function standardOutput(): DestinationStream {
  const output = pino.destination({ sync: true });
  let lines = '';
  function flush(): void {
    if (lines) output.write(lines);
    lines = '';
  }
  process.on('exit', flush);
  return {
    write(line): void {
      if (!lines) setTimeout(flush, FLUSH_MS).unref();
      lines += line;
      if (!line.startsWith(`{"level":${pino.levels.values.info},`)) flush();
    },
  };
}

/** JSON lines. Log an error as `{err}`, and never a token, code, address or comment. */
export function createLog(level: string, destination: DestinationStream = standardOutput()): Logger {
  return pino(
    { level, serializers: { err: describeError }, timestamp: () => `,"time":"${iso(Date.now())}"` },
    destination,
  );
}
