/** Sorts rows by a key, keeping their order, and returns the look-up. */
export function groupBy<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
): (key: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return key => groups.get(key) ?? [];
}
