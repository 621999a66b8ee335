/** Returns an id that is unique on one device and safe as a path segment. It is not a secret. */
export function createRandomId(): string {
  const randomPart = Math.floor(Math.random() * Number.MAX_SAFE_INTEGER);
  return `${Date.now().toString(36)}-${randomPart.toString(36)}`;
}
