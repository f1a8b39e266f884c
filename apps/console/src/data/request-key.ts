/** `crypto.randomUUID` is missing on a device that reaches the server over plain HTTP. */
export function newRequestKey(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
