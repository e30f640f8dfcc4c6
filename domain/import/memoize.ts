/** Caches `compute` by its argument. Dates, names and amounts repeat thousands of times in a diary. */
export function memoizeByText<Value>(compute: (text: string) => Value): (text?: string) => Value {
  const values = new Map<string, Value>();
  return (text = "") => {
    if (!values.has(text)) values.set(text, compute(text));
    return values.get(text) as Value;
  };
}
