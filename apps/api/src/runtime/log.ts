import { iso } from '@salon/domain/time/dates';
import { type DestinationStream, type Logger, pino } from 'pino';
import { driverError } from '../db/errors.ts';

const FLUSH_MS = 100;
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;

/** Errors carry other fields too (bound values, recipients, reply bodies), so only these are kept. */
function describeError(error: unknown): object {
  const { name, message, code, stack } = driverError(error);
  return { name, message, code, stack };
}

/**
 * Request lines are written together, since a write for each slows a busy server. Warnings and errors go at once.
 * What a stalled reader or a full disk cannot take is dropped, and counted in a later line.
 */
export function standardOutput(): DestinationStream {
  const { stdout } = process;
  let lines = '';
  let lostBytes = 0;
  for (const stream of [stdout, process.stderr]) stream.on('error', () => {});

  function flush(): void {
    const owed = lostBytes;
    const bytes = Buffer.byteLength(lines);
    const note =
      owed > 0
        ? `{"level":${pino.levels.values.warn},"lostBytes":${owed},"msg":"log lines were lost"}\n`
        : '';
    lostBytes = 0;
    const lose = (): void => {
      lostBytes += owed + bytes;
    };
    if (bytes === 0 || stdout.writableLength > MAX_UNREAD_BYTES) lose();
    else stdout.write(note + lines, (error) => error && lose());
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
