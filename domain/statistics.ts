export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** `NaN` when `values` is empty. */
export function calculateMean(values: number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** `NaN` when `values` is empty. */
export function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
