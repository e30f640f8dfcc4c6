/** The smallest of 1, 2 or 5 times a power of ten that covers `span` in `maxStepCount` steps. */
export function chooseTickStep(span: number, maxStepCount: number): number {
  const minStep = span / maxStepCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
}
