/** Replaces the item that has the id of `item`, or appends `item`. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

/** Appends each of `additions` whose id is not in `items`. */
export function appendMissing<Item extends { id: string }>(
  items: Item[],
  additions: Item[],
): Item[] {
  const ids = new Set(items.map(({ id }) => id));
  return [...items, ...additions.filter(({ id }) => !ids.has(id))];
}

export function omitKeys<Value>(
  record: Record<string, Value>,
  keys: string[],
): Record<string, Value> {
  const omittedKeys = new Set(keys);
  return Object.fromEntries(Object.entries(record).filter(([key]) => !omittedKeys.has(key)));
}

/** Like a spread, except that an `undefined` value means "unchanged", as it does in a PATCH. */
export function applyPatch<Target extends object>(
  target: Target,
  patch: Partial<NoInfer<Target>>,
): Target {
  const entries = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...target, ...Object.fromEntries(entries) };
}
