import type { IncomingMessage } from 'node:http';

/** Each can hold a JSON body and a socket's buffer, so together about 40 MB. */
export const MAX_HALF_SENT = 128;

/** Keeps count of requests whose body has not all come. Past the limit, the one that has taken longest is cut off. */
export function watchHalfSent(): (request: IncomingMessage) => void {
  const halfSent = new Set<IncomingMessage>();

  function watch(request: IncomingMessage): void {
    if (request.complete) return;
    halfSent.add(request);
    const { socket } = request;
    const forget = (): void => {
      halfSent.delete(request);
      socket.off('close', forget);
    };
    request.once('end', forget);
    socket.once('close', forget);
    const [oldest] = halfSent;
    if (!oldest || halfSent.size <= MAX_HALF_SENT) return;
    halfSent.delete(oldest);
    if (!oldest.complete) oldest.socket.destroy();
  }

  // By then the bytes that came with the headers have been parsed, which for most requests is all of them.
  return (request) => void setImmediate(watch, request);
}
