export const idsOf = (rows) => rows.map(({ id }) => id);

/** A Map from each key to its rows, in their order. Node 20 has no `Map.groupBy`. */
export function groupedBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  return groups;
}
