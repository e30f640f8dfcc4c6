import { z } from "zod";

/** Both ends are inclusive. `unit` is the label that users see. */
export type NumberRange = { min: number; max: number; unit: string };

/** Rounds half away from zero on the decimal value, so 14.35 (stored as 14.3499…) gives 14.4. */
export function roundHalfUp(value: number, decimalPlaces = 0): number {
  const scale = 10 ** decimalPlaces;
  const scaledValue = Math.abs(value) * scale;
  // `toPrecision` is slow, and changes the result only for a value this close to a half.
  const isNearHalf = Math.abs((scaledValue % 1) - 0.5) <= scaledValue * 1e-11;
  const magnitude =
    Math.round(isNearHalf ? Number(scaledValue.toPrecision(12)) : scaledValue) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function isInRange(value: number, range: { min: number; max: number }): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: { min: number; max: number }): number {
  return Math.min(range.max, Math.max(range.min, value));
}

/** "2,400" or "13.5": grouped thousands, a true minus sign and no trailing zeros. */
export function formatNumber(value: number, maxDecimalPlaces = 0): string {
  const roundedValue = roundHalfUp(value, maxDecimalPlaces);
  const [integerPart = "", fractionPart] = String(Math.abs(roundedValue)).split(".");
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ",");
  const sign = roundedValue < 0 ? "−" : "";
  return fractionPart ? `${sign}${groupedPart}.${fractionPart}` : `${sign}${groupedPart}`;
}

/** "+250", "−0.4" or "0". */
export function formatSignedNumber(value: number, maxDecimalPlaces = 0): string {
  const sign = roundHalfUp(value, maxDecimalPlaces) > 0 ? "+" : "";
  return sign + formatNumber(value, maxDecimalPlaces);
}

export function describeRange({ min, max, unit }: NumberRange): string {
  return `Enter ${formatNumber(min, 2)} to ${formatNumber(max, 2)} ${unit}`.trim();
}

/** The schema of a stored number within `range`. */
export function createRangeSchema(range: NumberRange) {
  const message = describeRange(range);
  return z.number(message).min(range.min, message).max(range.max, message);
}
