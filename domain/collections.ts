/** As `Map.groupBy`, which Node 20 and older Hermes releases lack. */
export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Caches the results of `compute` by its argument, without eviction. */
export function memoizeByText<Value>(compute: (text: string) => Value): (text?: string) => Value {
  const values = new Map<string, Value>();
  return (text = "") => {
    const cachedValue = values.get(text);
    if (cachedValue !== undefined) return cachedValue;
    const value = compute(text);
    values.set(text, value);
    return value;
  };
}
