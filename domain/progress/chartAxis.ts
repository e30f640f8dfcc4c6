/** The smallest of 1, 2 or 5 times a power of ten that covers `span` in `maxStepCount` steps. */
export function chooseTickStep(span: number, maxStepCount: number): number {
  const minStep = span / maxStepCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
}

/** Round values, ascending, from at or below the least of `values` to at or above the greatest. */
export function listEnclosingTicks(
  values: number[],
  { minSpan, maxStepCount }: { minSpan: number; maxStepCount: number },
): number[] {
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  const step = chooseTickStep(Math.max(minSpan, maxValue - minValue), maxStepCount);
  const firstMultiple = Math.floor((minValue - padding) / step);
  const tickCount = Math.ceil((maxValue + padding) / step) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step);
}
