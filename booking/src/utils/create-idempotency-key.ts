/** Avoids `crypto.randomUUID`, which a phone lacks when it opens the dev server over plain HTTP. */
export function createIdempotencyKey(): string {
  return crypto.getRandomValues(new Uint32Array(5)).join('-');
}
