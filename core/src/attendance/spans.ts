/** From `start` up to `end`, in milliseconds. */
export interface Span {
  start: number;
  end: number;
}

/** What is left of `spans` outside `cuts`, in order. */
export function without(spans: readonly Span[], cuts: readonly Span[]): readonly Span[] {
  let left = spans;
  for (const cut of cuts) {
    const next: Span[] = [];
    for (const {start, end} of left) {
      if (start < cut.start) {
        next.push({start, end: Math.min(end, cut.start)});
      }
      if (end > cut.end) {
        next.push({start: Math.max(start, cut.end), end});
      }
    }
    left = next;
  }
  return left;
}

/** The time that `spans` cover after `from`. */
export function lengthOf(spans: readonly Span[], from: number = -Infinity): number {
  let total = 0;
  for (const {start, end} of spans) {
    total += Math.max(0, end - Math.max(start, from));
  }
  return total;
}
