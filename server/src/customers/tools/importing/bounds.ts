// A file within its limit of bytes can still be millions of tiny parts, each an object once parsed.
// So parts are counted first, in a way that builds nothing.

/** How often a global pattern matches, counted no further than just past `limit`. */
export function countUpTo(text: string, pattern: RegExp, limit: number): number {
  const search = new RegExp(pattern);
  let count = 0;
  while (count <= limit && search.test(text)) {
    count++;
  }
  return count;
}

export const hasOver = (text: string, pattern: RegExp, limit: number): boolean =>
  countUpTo(text, pattern, limit) > limit;

/** Longer than any field, even as quoted-printable, so a value that was cut is still skipped as too long. */
export const clipped = (value: string): string => value.slice(0, 5000);

/** More than a customer may have, for the same reason. */
export const MAX_TAGS_READ = 100;
