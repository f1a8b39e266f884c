import type { IncomingMessage } from 'node:http';
import { Refusal } from '@salon/contract/errors';
import * as v from 'valibot';

export const MAX_JSON_BYTES = 256 * 1024;
const MAX_JSON_DEPTH = 16;

const IdempotencyKey = v.optional(
  v.pipe(v.string(), v.regex(/^[ -~]{1,255}$/, '1 to 255 printable ASCII characters')),
);

/** Postgres can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function requireStorable(value: unknown, depth: number): void {
  if (typeof value === 'string' && UNSTORABLE.test(value)) {
    throw new Refusal('invalid_request', 'Text may not hold a NUL or a broken character');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth >= MAX_JSON_DEPTH)
    throw new Refusal('invalid_request', `JSON may nest ${MAX_JSON_DEPTH} levels at most`);
  for (const inner of Object.values(value)) requireStorable(inner, depth + 1);
}

export function parse<S extends v.GenericSchema>(schema: S, value: unknown, part: string): v.InferOutput<S> {
  requireStorable(value, 0);
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? part;
  throw new Refusal('invalid_request', `${field}: ${issue.message}`.slice(0, 300), { field });
}

export function parseIdempotencyKey(incoming: IncomingMessage): string | undefined {
  return parse(IdempotencyKey, incoming.headers['idempotency-key'], 'Idempotency-Key');
}

export async function* bodyBytes(incoming: IncomingMessage, maxBytes: number): AsyncGenerator<Buffer> {
  const tooLarge = (): Refusal => new Refusal('too_large', `The limit is ${maxBytes} bytes`, { maxBytes });
  if (Number(incoming.headers['content-length']) > maxBytes) throw tooLarge();
  let bytes = 0;
  try {
    // Stopping early must leave the socket open, or the refusal could not be sent.
    for await (const chunk of incoming.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (bytes > maxBytes) break;
      yield chunk;
    }
  } catch (error) {
    throw incoming.readableAborted ? new Refusal('invalid_request', 'The body was cut short') : error;
  }
  if (bytes > maxBytes) throw tooLarge();
}

/** No body at all reads as `{}`, for routes whose every field is optional. */
export async function readJson(incoming: IncomingMessage): Promise<unknown> {
  const chunks: Buffer[] = [];
  // A small body has usually arrived with its headers, and then needs no stream machinery.
  const length = incoming.readableLength;
  if (length > 0 && length <= MAX_JSON_BYTES && length === Number(incoming.headers['content-length']))
    chunks.push(incoming.read());
  else for await (const chunk of bodyBytes(incoming, MAX_JSON_BYTES)) chunks.push(chunk);
  let body: unknown;
  try {
    body = JSON.parse(Buffer.concat(chunks).toString() || '{}');
  } catch {
    throw new Refusal('invalid_request', 'The body is not valid JSON');
  }
  // valibot takes an array for an object with no fields.
  if (Array.isArray(body)) throw new Refusal('invalid_request', 'The body must be a JSON object');
  return body;
}
